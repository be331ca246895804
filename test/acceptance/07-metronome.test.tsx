import { decodeWav, findClicks } from '../domain/metronome/decodeWav';
import { advanceTimers, getDialTempo, typeTempo } from '../harness/metronomeActions';
import { press, renderApp, setAppState } from '../harness/renderApp';

async function setTempoTo300() {
  const { services } = await renderApp();
  await press('Metronome', 'tab');
  await typeTempo('300');
  return services;
}

test('a tempo of 300 stops at 250', async () => {
  await setTempoTo300();

  expect(getDialTempo()).toBe(250);
});

test('starting it loops a file of 250 clicks a minute', async () => {
  const { audioPlayer, fileStore } = await setTempoTo300();

  await press('Start');

  const { track } = audioPlayer.getStatus();
  const { samples, sampleRateHz } = decodeWav(fileStore.files.get(track.uri));
  expect(track.isLooping).toBe(true);
  expect(findClicks(samples.subarray(0, 60 * sampleRateHz))).toHaveLength(250);
});

test('the clicks continue on a locked screen with no further command from the app', async () => {
  const { audioPlayer } = await setTempoTo300();
  await press('Start');

  await setAppState('background');
  await advanceTimers(10_000);

  expect(audioPlayer.calls).toEqual(['load', 'play']);
  expect(audioPlayer.getStatus().isPlaying).toBe(true);
});
