import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { BeatIndicator } from '../../src/components/metronome/BeatIndicator';
import { ServicesContext } from '../../src/context/ServicesContext';
import { createFakeAudioPlayer } from '../fakes/fakeAudioPlayer';
import { advanceTimers } from '../harness/metronomeActions';

const WALTZ = { tempoBpm: 60, signature: '3/4' };

/** Renders the indicator over a 60-second loop that plays from `positionMs` on the fake clock. */
async function renderIndicator(positionMs) {
  const audioPlayer = createFakeAudioPlayer();
  audioPlayer.nextDurationMs = 60_000;
  await audioPlayer.load({ owner: 'metronome', uri: 'file:///cache/clicks.wav', title: 'Metronome', isLooping: true });
  audioPlayer.play();
  const startTimeMs = Date.now();
  audioPlayer.getPositionMs = jest.fn(() => (positionMs + Date.now() - startTimeMs) % 60_000);
  const onRender = jest.fn();
  render(
    <ServicesContext value={{ audioPlayer }}>
      <Profiler id="indicator" onRender={onRender}>
        <BeatIndicator signature="3/4" audibleRhythm={WALTZ} height={48} />
      </Profiler>
    </ServicesContext>,
  );
  return { audioPlayer, onRender };
}

function listLitBeats() {
  const getLight = (beat) => screen.getByTestId(`beat-light-${beat}`, { includeHiddenElements: true });
  return [1, 2, 3].filter((beat) => getAnimatedStyle(getLight(beat)).opacity === 1);
}

test("lights the beat at the player's position", async () => {
  await renderIndicator(4200);

  await advanceTimers(100);

  expect(listLitBeats()).toEqual([2]);
});

test('wraps with the loop between two polls', async () => {
  await renderIndicator(59_900);

  await advanceTimers(200);

  expect(listLitBeats()).toEqual([1]);
});

test('causes no React render while playing', async () => {
  const { onRender } = await renderIndicator(0);
  onRender.mockClear();

  await advanceTimers(3000);

  expect(onRender).not.toHaveBeenCalled();
});

test('reads the native position four times a second', async () => {
  const { audioPlayer } = await renderIndicator(0);
  audioPlayer.getPositionMs.mockClear();

  await advanceTimers(3000);

  expect(audioPlayer.getPositionMs).toHaveBeenCalledTimes(12);
});
