import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Provider } from 'react-redux';

import { ReplayProvider } from '../../src/components/timing/ReplayProvider';
import { TimingPane } from '../../src/components/timing/TimingPane';
import { ServicesContext } from '../../src/context/ServicesContext';
import { insertProgram } from '../../src/services/database/repositories/programRepository';
import { openProgram } from '../../src/state/editorThunks';
import { buildElement, buildProgram, buildStroke } from '../builders/programBuilders';
import { createTestStore } from '../harness/createTestStore';
import { press } from '../harness/renderApp';

const FRAME_MS = 16;

test('the highlight moves on every frame of a replay without a React render', async () => {
  const { services, database, store } = await createTestStore();
  // At 60 BPM, bar 1 runs from 4 s to 8 s of the click track, and the row and bar number stay the same throughout.
  const elements = [buildElement({ startBeat: 0, lengthBeats: 4 })];
  const program = buildProgram({ timingMode: 'beat', tempoBpm: 60, strokes: [buildStroke()], elements });
  insertProgram(database, program);
  store.dispatch(openProgram(program.id));
  const onRender = jest.fn();
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <Profiler id="replay" onRender={onRender}>
          <ReplayProvider>
            <TimingPane showsRink />
          </ReplayProvider>
        </Profiler>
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

  await press('Play');
  await act(() => services.audioPlayer.seek(4000));
  await playFrames(30);
  onRender.mockClear();

  const positions = await playFrames(120);

  expect(new Set(positions).size).toBeGreaterThan(100);
  expect(onRender).not.toHaveBeenCalled();
});
