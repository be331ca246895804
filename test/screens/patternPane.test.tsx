import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Image, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '../../App';
import { MAX_NUMBERED_MARKER_COUNT } from '../../src/domain/pattern/markerDensity';
import { MAX_STROKE_COUNT } from '../../src/domain/program/limits';
import { insertProgram, readProgram } from '../../src/services/database/repositories/programRepository';
import { buildMarker, buildStraightLine, createArc, listMarkerPositions } from '../builders/patternBuilders';
import { buildElement, buildProgram } from '../builders/programBuilders';
import { createTestStore } from '../harness/createTestStore';
import { press, renderEditor } from '../harness/renderApp';
import { getCanvasPosition, layOutCanvas, queryStrokes, touchRink } from '../harness/rinkCanvas';

const line = buildStraightLine(10, 50);
const ACROSS_THE_RINK = [
  [30, 5],
  [30, 25],
];

const buildMarkedProgram = () =>
  buildProgram({ strokes: [line], elements: [buildElement({ marker: buildMarker(line, 0.75) })] });

async function openPattern(program) {
  const { services, database } = await renderEditor(program);
  await layOutCanvas();
  return { services, readSavedProgram: () => readProgram(database, program.id) };
}

/** Delivers one event, for a test that looks at a gesture in progress. */
function sendGestureEvent(handlerName, event) {
  return act(async () => getByGestureTestId('rink').handlers[handlerName](event));
}

describe('gestures', () => {
  test.each(['Draw', 'Nudge'])('%s causes no React render per sample', async (tool) => {
    const { services, database } = await createTestStore();
    const program = buildMarkedProgram();
    insertProgram(database, program);
    const onRender = jest.fn();
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={services} />
      </Profiler>,
    );
    await press(`Open ${program.name}`);
    await layOutCanvas();
    await press(tool);
    const [startPosition, ...positions] = createArc([30, 20], 5, -90, 180, 120).map(getCanvasPosition);
    await sendGestureEvent('onBegin', startPosition);
    onRender.mockClear();

    for (const position of positions) await sendGestureEvent('onUpdate', position);

    expect(onRender).not.toHaveBeenCalled();
    await sendGestureEvent('onFinalize', { state: State.END });
    expect(readProgram(database, program.id).strokes).not.toEqual(program.strokes);
  });

  test('a second finger leaves no stroke', async () => {
    await openPattern(buildProgram());

    await sendGestureEvent('onBegin', getCanvasPosition([20, 15]));
    await sendGestureEvent('onUpdate', getCanvasPosition([25, 15]));
    await sendGestureEvent('onTouchesDown', { numberOfTouches: 2 });
    await sendGestureEvent('onUpdate', getCanvasPosition([35, 15]));
    await sendGestureEvent('onFinalize', { state: State.END });

    expect(queryStrokes()).toHaveLength(0);
  });

  test('an erase that the system cancels erases nothing', async () => {
    await openPattern(buildProgram({ strokes: [line] }));
    await press('Erase');

    await touchRink(ACROSS_THE_RINK, State.CANCELLED);

    expect(queryStrokes()).toHaveLength(1);
  });

  test('a touched stroke fades until the eraser is released', async () => {
    await openPattern(buildProgram({ strokes: [line] }));
    await press('Erase');

    await sendGestureEvent('onBegin', getCanvasPosition([30, 15]));

    expect(queryStrokes()[0].props.strokeOpacity).toBeLessThan(0.5);
  });

  test('a nudge is dropped if its stroke is undone before the release', async () => {
    const { readSavedProgram } = await openPattern(buildProgram());
    await touchRink(ACROSS_THE_RINK);
    await press('Nudge');
    await sendGestureEvent('onBegin', getCanvasPosition([30, 15]));
    await sendGestureEvent('onUpdate', getCanvasPosition([34, 15]));

    await press('Undo');
    await sendGestureEvent('onFinalize', { state: State.END });

    expect(readSavedProgram().strokes).toEqual([]);
  });

  test('a stroke beyond the limit is refused with a message', async () => {
    await openPattern(
      buildProgram({ strokes: Array.from({ length: MAX_STROKE_COUNT }, () => buildStraightLine(10, 11)) }),
    );

    await touchRink(ACROSS_THE_RINK);
    await act(async () => jest.advanceTimersByTime(100));

    expect(screen.getByText('A pattern holds up to 1,000 lines. Erase some to make room')).toBeOnTheScreen();
  });
});

describe('markers', () => {
  test('a tray entry is placed by tapping it and then the rink', async () => {
    const { readSavedProgram } = await openPattern(buildProgram({ strokes: [line], elements: [buildElement()] }));

    await press('Place 1, 2A');
    await touchRink([[20, 16]]);

    expect(listMarkerPositions(readSavedProgram())).toEqual([[20, 15]]);
  });

  test('an entry can be placed and moved with buttons alone', async () => {
    const { readSavedProgram } = await openPattern(buildProgram({ strokes: [line], elements: [buildElement()] }));

    await press('Place 1, 2A');
    await press('Place on the line for me');
    await press('Move on along the line');

    expect(listMarkerPositions(readSavedProgram())).toEqual([[32, 15]]);
  });

  test('tapping a marker selects it and is no edit', async () => {
    await openPattern(buildMarkedProgram());

    await touchRink([[41, 16]]);

    expect(screen.getByRole('button', { name: 'Marker 1, 2A' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('a crowded rink renders a bounded number of markers', async () => {
    const elements = Array.from({ length: 300 }, (_, index) =>
      buildElement({ marker: buildMarker(line, index / 300) }),
    );

    await openPattern(buildProgram({ strokes: [line], elements }));

    expect(screen.getAllByLabelText(/^Marker /).length).toBeLessThanOrEqual(MAX_NUMBERED_MARKER_COUNT);
  });

  test('Autoplace offers to place all again once the tray is empty', async () => {
    const { readSavedProgram } = await openPattern(buildMarkedProgram());

    await press('Autoplace');
    await press('Place all again');

    expect(listMarkerPositions(readSavedProgram())).toEqual([[30, 15]]);
  });

  test('Autoplace asks for a pattern first', async () => {
    await openPattern(buildProgram({ elements: [buildElement()] }));

    await press('Autoplace');

    expect(await screen.findByText('Draw a pattern first')).toBeOnTheScreen();
  });
});

describe('background', () => {
  beforeEach(() => jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(800, 1600)));

  test('an upright picture turns to lie along the rink', async () => {
    await openPattern(buildProgram({ backgroundPath: 'media/1' }));

    const { transform } = StyleSheet.flatten(screen.getByTestId('rink-background').props.style);
    expect(transform).toContainEqual({ rotate: '-90deg' });
  });

  test('a replaced picture shows although the earlier one is measured last', async () => {
    const sizeCallbacks = [];
    Image.getSize.mockImplementation((_uri, onSuccess) => sizeCallbacks.push(onSuccess));
    const { services } = await openPattern(buildProgram({ backgroundPath: 'media/earlier' }));
    services.pickers.nextResult = services.fileStore.createPickedFile('diagram.jpg');
    await press('Background picture');
    await press('Replace picture');

    act(() => sizeCallbacks.reverse().forEach((onSuccess) => onSuccess(800, 400)));

    expect(screen.getByTestId('rink-background')).toBeOnTheScreen();
  });

  test('a picked picture is stored by its relative path', async () => {
    const { services, readSavedProgram } = await openPattern(buildProgram());
    services.pickers.nextResult = services.fileStore.createPickedFile('diagram.jpg');

    await press('Background picture');

    expect(readSavedProgram().backgroundPath).toBe('media/1');
  });

  test('the opacity control saves its value', async () => {
    const { readSavedProgram } = await openPattern(buildProgram({ backgroundPath: 'media/1' }));
    await press('Background picture');

    fireEvent(screen.getByLabelText('Picture opacity'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(readSavedProgram().backgroundOpacity).toBe(0.6);
  });

  test('the picture can be removed', async () => {
    const { readSavedProgram } = await openPattern(buildProgram({ backgroundPath: 'media/1' }));

    await press('Background picture');
    await press('Remove picture');

    expect(readSavedProgram().backgroundPath).toBeNull();
  });

  test('a denial is explained with a link to the settings', async () => {
    const { services } = await openPattern(buildProgram());
    services.pickers.nextResult = new Error('permission denied');

    await press('Background picture');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

test('a singles program has no partner control', async () => {
  await openPattern(buildProgram());

  expect(screen.queryByRole('button', { name: /^Partner/ })).toBeNull();
});
