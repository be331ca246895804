import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';

import { createExpoAudioPlayer } from '../../../src/services/device/expoAudioPlayer';
import { createFakeNativeAudioPlayer } from '../../fakes/fakeNativeAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ exists: !uri.includes('missing') })) }));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

const CLICKS = { owner: 'metronome', uri: 'file:///cache/clicks.wav', title: 'Metronome', isLooping: true };
const MUSIC = { owner: 'replay', uri: 'file:///documents/music.m4a', title: 'Short', isLooping: false };
const MISSING_MUSIC = { ...MUSIC, uri: 'file:///documents/missing.m4a' };

let nativePlayer;
let player;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  nativePlayer = createFakeNativeAudioPlayer();
  createAudioPlayer.mockReturnValue(nativePlayer);
  player = createExpoAudioPlayer();
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder.at(-1);

async function finishNativeLoad() {
  await flushPromises();
  nativePlayer.changeState({ isLoaded: true, duration: 60 });
}

async function loadTrack(track) {
  const result = player.load(track);
  await finishNativeLoad();
  return result;
}

async function playTrack(track) {
  await loadTrack(track);
  player.play();
}

function setAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}

describe('background playback', () => {
  test('shares one native player that keeps the audio session active', async () => {
    await playTrack(CLICKS);
    await playTrack(MUSIC);

    expect(createAudioPlayer.mock.calls).toEqual([[null, { keepAudioSessionActive: true }]]);
  });

  test('sets the three audio mode fields together', async () => {
    await loadTrack(CLICKS);

    expect(setAudioModeAsync.mock.calls).toEqual([
      [{ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' }],
    ]);
  });

  test('loops natively', async () => {
    await playTrack(CLICKS);

    expect(nativePlayer.loop).toBe(true);
  });

  test('runs no timer while playing', async () => {
    await playTrack(CLICKS);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('activates the Lock Screen once, as a live stream', async () => {
    await playTrack(CLICKS);
    await playTrack(MUSIC);

    expect(nativePlayer.setActiveForLockScreen.mock.calls).toEqual([
      [true, { title: 'Metronome', artist: 'Rinktrace' }, { isLiveStream: true }],
    ]);
  });

  test('updates the Lock Screen title for a later track', async () => {
    await playTrack(CLICKS);
    await playTrack(MUSIC);

    expect(nativePlayer.updateLockScreenMetadata.mock.calls).toEqual([[{ title: 'Short', artist: 'Rinktrace' }]]);
  });

  test('defers the Lock Screen activation until the foreground', async () => {
    setAppState('background');
    await playTrack(CLICKS);
    expect(nativePlayer.setActiveForLockScreen).not.toHaveBeenCalled();

    setAppState('active');

    expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  });
});

describe('load', () => {
  test('leaves the track paused, with its duration', async () => {
    await loadTrack(MUSIC);

    expect(player.getStatus()).toEqual({ track: MUSIC, isPlaying: false, durationMs: 60_000 });
  });

  test('pauses before replacing a playing source', async () => {
    await playTrack(CLICKS);

    await loadTrack(MUSIC);

    expect(getCallOrder(nativePlayer.pause)).toBeGreaterThan(getCallOrder(nativePlayer.play));
    expect(getCallOrder(nativePlayer.pause)).toBeLessThan(getCallOrder(nativePlayer.replace));
  });

  test('replaces one source at a time', async () => {
    void player.load(CLICKS);
    await flushPromises();

    void player.load(MUSIC);
    await flushPromises();

    expect(nativePlayer.replace.mock.calls).toEqual([[{ uri: CLICKS.uri }]]);
  });

  test('reports an overtaken load as superseded', async () => {
    const firstResult = player.load(CLICKS);
    await flushPromises();
    const secondResult = player.load(MUSIC);

    await finishNativeLoad();
    await finishNativeLoad();

    expect(await Promise.all([firstResult, secondResult])).toEqual(['superseded', 'loaded']);
  });

  test('ignores a late loaded event from the previous source', async () => {
    const onResult = jest.fn();
    void player.load(MUSIC).then(onResult);
    await flushPromises();

    nativePlayer.emitEvent({ isLoaded: true });
    await flushPromises();

    expect(onResult).not.toHaveBeenCalled();
  });

  test('ignores play until the track has loaded', async () => {
    void player.load(MUSIC);
    await flushPromises();

    player.play();

    expect(nativePlayer.play).not.toHaveBeenCalled();
  });

  test('reports a missing file as unavailable', async () => {
    expect(await player.load(MISSING_MUSIC)).toBe('unavailable');
  });

  test('reports an error emitted during replace as unavailable', async () => {
    nativePlayer.replace.mockImplementationOnce(() => nativePlayer.emitEvent({ error: 'Source error' }));

    expect(await player.load(MUSIC)).toBe('unavailable');
  });

  test('reports a source that never loads as unavailable after the timeout', async () => {
    const result = player.load(MUSIC);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toBe('unavailable');
  });

  test('has no track after a failure', async () => {
    await playTrack(CLICKS);

    await player.load(MISSING_MUSIC);

    expect(player.getStatus()).toEqual({ track: null, isPlaying: false, durationMs: 0 });
  });

  test('loads again after a native exception', async () => {
    setAudioModeAsync.mockRejectedValueOnce(new Error('session unavailable'));

    expect([await player.load(MUSIC), await loadTrack(MUSIC)]).toEqual(['unavailable', 'loaded']);
  });
});

describe('position', () => {
  test('seeks with zero tolerances', async () => {
    await loadTrack(MUSIC);

    await player.seek(1500);

    expect(nativePlayer.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
  });

  test('notifies subscribers of a seek', async () => {
    await loadTrack(MUSIC);
    const listener = jest.fn();
    player.subscribe(listener);

    await player.seek(1500);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reads the native position without waiting for an event', async () => {
    await playTrack(MUSIC);
    nativePlayer.currentTime = 12.25;

    expect(player.getPositionMs()).toBe(12_250);
  });
});

describe('interruptions', () => {
  beforeEach(async () => {
    await playTrack(CLICKS);
    nativePlayer.play.mockClear();
  });

  test('shows a pause from the Lock Screen or a call', () => {
    nativePlayer.changeState({ paused: true });

    expect(player.getStatus().isPlaying).toBe(false);
  });

  test('shows a play from the Lock Screen', () => {
    player.pause();

    nativePlayer.changeState({ paused: false });

    expect(player.getStatus().isPlaying).toBe(true);
  });

  test('requests audio focus once after a play from the Lock Screen', () => {
    player.pause();

    nativePlayer.changeState({ paused: false });
    nativePlayer.emitEvent();

    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
  });

  test('requests audio focus once after buffering', () => {
    nativePlayer.changeState({ paused: true, currentStatus: { playbackState: 'buffering' } });
    nativePlayer.changeState({ paused: false, currentStatus: { playbackState: 'ready' } });
    nativePlayer.emitEvent();

    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
  });

  test('shows no pause while buffering', () => {
    nativePlayer.changeState({ paused: true, currentStatus: { playbackState: 'buffering' } });

    expect(player.getStatus().isPlaying).toBe(true);
  });

  test('does not undo a pause when an earlier event arrives late', () => {
    player.pause();

    nativePlayer.emitEvent({ playing: true });

    expect(nativePlayer.play).not.toHaveBeenCalled();
  });

  test('rereads the player on returning to the foreground', () => {
    nativePlayer.paused = true;

    setAppState('active');

    expect(player.getStatus().isPlaying).toBe(false);
  });

  test('pauses the native player at the end of a track', () => {
    nativePlayer.emitEvent({ didJustFinish: true });

    expect(nativePlayer.paused).toBe(true);
  });

  test('silences a previous source that the Lock Screen starts after a failed load', async () => {
    await player.load(MISSING_MUSIC);

    nativePlayer.changeState({ paused: false });

    expect(nativePlayer.paused).toBe(true);
  });

  test('keeps the same status object across progress events', () => {
    const status = player.getStatus();

    nativePlayer.changeState({ currentTime: 0.5 });

    expect(player.getStatus()).toBe(status);
  });
});
