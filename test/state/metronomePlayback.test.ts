import { createMetronomePlayback } from '../../src/state/metronomePlayback';
import { createFakeAudioPlayer } from '../fakes/fakeAudioPlayer';
import { createFakeFileStore } from '../fakes/fakeFiles';

const MARCH = { tempoBpm: 120, signature: '4/4' };
const SLOW_MARCH = { tempoBpm: 60, signature: '4/4' };
const REPLAY_TRACK = { owner: 'replay', uri: 'file:///documents/media/1', title: 'Short', isLooping: false };

let audioPlayer;
let fileStore;
let playback;

beforeEach(() => {
  audioPlayer = createFakeAudioPlayer();
  fileStore = createFakeFileStore();
  playback = createMetronomePlayback({ audioPlayer, fileStore });
});

test('plays a looping track named after the rhythm', async () => {
  await playback.start(MARCH);

  expect(audioPlayer.getStatus()).toMatchObject({
    isPlaying: true,
    track: { owner: 'metronome', isLooping: true, title: 'Metronome · 120 BPM · 4/4' },
  });
});

test('stays silent when stopped during the load', async () => {
  const starting = playback.start(MARCH);
  playback.stop();
  await starting;

  expect(audioPlayer.calls).not.toContain('play');
});

test('plays once after start, stop and start during one load', async () => {
  const firstStart = playback.start(MARCH);
  playback.stop();
  await Promise.all([firstStart, playback.start(MARCH)]);

  expect(audioPlayer.calls.filter((call) => call === 'play')).toHaveLength(1);
});

test('does not start a replay track that was loaded during its own load', async () => {
  await Promise.all([playback.start(MARCH), audioPlayer.load(REPLAY_TRACK)]);

  expect(audioPlayer.getStatus().isPlaying).toBe(false);
});

test('leaves replay playing when stopped', async () => {
  await audioPlayer.load(REPLAY_TRACK);
  audioPlayer.play();

  playback.stop();

  expect(audioPlayer.getStatus().isPlaying).toBe(true);
});

test('continues the bar from the same part of the beat in a new tempo', async () => {
  await playback.start(MARCH);
  audioPlayer.positionMs = 5250;

  await playback.changeRhythm(SLOW_MARCH);

  expect(audioPlayer.positionMs).toBe(2500);
});

test('is silent from the start of a rhythm change until it has sought', async () => {
  await playback.start(MARCH);
  audioPlayer.calls.length = 0;

  await playback.changeRhythm(SLOW_MARCH);

  expect(audioPlayer.calls).toEqual(['pause', 'load', 'seek', 'play']);
});

test('ignores a rhythm change while paused', async () => {
  await playback.start(MARCH);
  audioPlayer.pause();

  await playback.changeRhythm(SLOW_MARCH);

  expect(audioPlayer.getStatus().isPlaying).toBe(false);
});

test('keeps one click track, and other files, in the cache', async () => {
  fileStore.writeCacheFile('Short.pdf', 'summary');
  await playback.start(MARCH);

  await playback.changeRhythm({ tempoBpm: 138, signature: '3/4' });
  await playback.changeRhythm(SLOW_MARCH);

  expect(fileStore.listCacheFileNames()).toEqual(['Short.pdf', 'click-track-60-4-15.wav']);
});

test('rejects when the track does not load', async () => {
  audioPlayer.unavailableUris.add('file:///cache/click-track-120-4-30.wav');

  await expect(playback.start(MARCH)).rejects.toThrow('did not load');
});

test('is no longer loading after the system refuses to play', async () => {
  audioPlayer.play = () => {
    throw new Error('session activation failed');
  };

  await playback.start(MARCH).catch(() => undefined);

  expect(playback.state.get().isLoading).toBe(false);
});
