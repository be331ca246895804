import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ReplayProvider } from '../../src/components/timing/ReplayProvider';
import { TimingPane } from '../../src/components/timing/TimingPane';
import { ServicesContext } from '../../src/context/ServicesContext';
import { insertProgram } from '../../src/services/database/repositories/programRepository';
import { editProgram, openProgram } from '../../src/state/editorThunks';
import { buildElement, buildProgram, buildStroke } from '../builders/programBuilders';
import { createTestStore } from '../harness/createTestStore';
import { PHONE_WINDOW, press, setWindowSize } from '../harness/renderApp';

const FRAME_MS = 16;
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

async function renderTimingPane() {
  const { services, database, store } = await createTestStore();
  // At 60 BPM, bar 1 runs from 4 s to 8 s of the click track, and the row and bar number stay the same throughout.
  const elements = [buildElement({ startBeat: 0, lengthBeats: 4 })];
  const program = buildProgram({ timingMode: 'beat', tempoBpm: 60, strokes: [buildStroke()], elements });
  insertProgram(database, program);
  store.dispatch(openProgram(program.id));
  setWindowSize(PHONE_WINDOW);
  const onRender = jest.fn();
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaInsetsContext value={NO_INSETS}>
          <Profiler id="replay" onRender={onRender}>
            <ReplayProvider>
              <TimingPane onOpenPattern={jest.fn()} onOpenElements={jest.fn()} />
            </ReplayProvider>
          </Profiler>
        </SafeAreaInsetsContext>
      </Provider>
    </ServicesContext>,
  );
  fireEvent(screen.getByTestId('replay-rink'), 'layout', { nativeEvent: { layout: { width: 360, height: 180 } } });

  /** Returns the highlight's x position in each frame. */
  async function playFrames(frameCount: number): Promise<number[]> {
    const positions: number[] = [];
    for (let index = 0; index < frameCount; index += 1) {
      services.audioPlayer.positionMs += FRAME_MS;
      await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
      const highlight = screen.queryByTestId('replay-highlight-man');
      if (highlight) positions.push(getAnimatedStyle(highlight).transform[0].translateX);
    }
    return positions;
  }

  async function playIntoFirstBar(): Promise<void> {
    await press('Play');
    await act(() => services.audioPlayer.seek(4000));
    await playFrames(30);
  }

  function addStroke(): void {
    act(() => store.dispatch(editProgram((current) => ({ ...current, strokes: [...current.strokes, buildStroke()] }))));
  }

  return { onRender, playFrames, playIntoFirstBar, addStroke };
}

test('the highlight moves on every frame of a replay without a React render', async () => {
  const { onRender, playFrames, playIntoFirstBar } = await renderTimingPane();
  await playIntoFirstBar();
  onRender.mockClear();

  const positions = await playFrames(120);

  expect(new Set(positions).size).toBeGreaterThan(100);
  expect(onRender).not.toHaveBeenCalled();
});

test('an edit of the strokes during a pause computes no route', async () => {
  const { playIntoFirstBar, addStroke } = await renderTimingPane();
  await playIntoFirstBar();
  await press('Pause');

  addStroke();

  expect(screen.queryByTestId('replay-highlight-man')).toBeNull();
});

test('the highlight returns when the replay resumes after an edit of the strokes', async () => {
  const { playIntoFirstBar, addStroke } = await renderTimingPane();
  await playIntoFirstBar();
  await press('Pause');
  addStroke();

  await press('Play');

  expect(screen.getByTestId('replay-highlight-man')).toBeOnTheScreen();
});
