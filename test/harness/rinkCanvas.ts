import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** With the canvas's margins, this size shows the rink unrotated at ten screen points to the metre. */
const CANVAS_SIZE = { width: 624, height: 356 };

/** Returns the canvas position of `[x, y]` in rink metres. */
export const getCanvasPosition = ([x, y]) => ({ x: 12 + 10 * x, y: 28 + 10 * y });

/** Jest lays nothing out, and the rink appears once its canvas has a size. */
export async function layOutCanvas() {
  const canvas = await screen.findByTestId('rink-canvas');
  fireEvent(canvas, 'layout', { nativeEvent: { layout: CANVAS_SIZE } });
  await act(async () => jest.advanceTimersByTime(100));
}

/** Touches the rink through `samples`, each `[x, y]` in metres. One sample is a tap. */
export async function touchRink(samples, endState = State.END) {
  const positions = samples.map(getCanvasPosition);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('rink'), [
      { state: State.BEGAN, ...positions[0] },
      ...positions.map((position) => ({ state: State.ACTIVE, ...position })),
      { state: endState, ...positions.at(-1) },
    ]),
  );
}

/** Returns the strokes on the rink that belong to `partner`, or to anyone. */
export function queryStrokes(partner = '') {
  const testId = new RegExp(`^stroke-${partner}`);
  return screen
    .getByTestId('rink-canvas')
    .findAll((node) => typeof node.type === 'string' && testId.test(node.props.testID));
}
