import {
  type AudioMode,
  type AudioPlayer as NativePlayer,
  type AudioStatus as NativeStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { AppState } from 'react-native';

import { type AudioLoadResult, type AudioPlayer, type AudioTrack, EMPTY_AUDIO_STATUS } from '../audioPlayer';
import { createObservableState } from '../observableState';

const LOAD_TIMEOUT_MS = 10_000;

/** These fields go together, because `setAudioModeAsync` resets any that are omitted. */
const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

/** Resolves to whether `uri` loaded. A bad file does not throw: one status event carries its error. */
async function replaceSource(player: NativePlayer, uri: string): Promise<boolean> {
  let settle: (isLoaded: boolean) => void;
  const result = new Promise<boolean>((resolve) => (settle = resolve));
  const timeout = setTimeout(() => settle(false), LOAD_TIMEOUT_MS);
  const subscription = player.addListener('playbackStatusUpdate', ({ error }) => {
    if (error) settle(false);
    // The event's own `isLoaded` may describe the previous source.
    else if (player.isLoaded) settle(true);
  });
  try {
    player.replace({ uri });
    return await result;
  } finally {
    clearTimeout(timeout);
    subscription.remove();
  }
}

/** Returns a function that shows a title on the Lock Screen. Without this, Android stops after three minutes. */
function createLockScreenUpdater(player: NativePlayer): (title: string) => void {
  let shownTitle: string | null = null;
  return (title) => {
    if (title === shownTitle) return;
    const metadata = { title, artist: 'Rinktrace' };
    // Activation happens once, in the foreground: a second one duplicates iOS's handlers and can crash Android.
    if (shownTitle !== null) player.updateLockScreenMetadata(metadata);
    else if (AppState.currentState === 'active') player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
    else return;
    shownTitle = title;
  };
}

/** Call once: the native player and its listeners last as long as the process. */
export function createExpoAudioPlayer(): AudioPlayer {
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  const status = createObservableState(EMPTY_AUDIO_STATUS);
  const updateLockScreen = createLockScreenUpdater(player);
  let loadQueue: Promise<unknown> = Promise.resolve();
  let latestLoadId = 0;
  let isAudioModeSet = false;
  let isTrackLoaded = false;
  let hasBuffered = false;

  function play(): void {
    const { track } = status.get();
    if (!isTrackLoaded || track === null) return;
    updateLockScreen(track.title);
    player.play();
    status.update({ isPlaying: true });
  }

  function pause(): void {
    player.pause();
    status.update({ isPlaying: false });
  }

  /** Reads the player afresh, because an event may predate the latest command. */
  function refreshStatus(): void {
    // Android is neither playing nor paused while it buffers, and sends another event afterwards.
    if (player.currentStatus.playbackState === 'buffering') return;
    // Unlike `playing`, `paused` does not change on iOS while the player waits to start, as it may between loops.
    if (player.paused) {
      status.update({ isPlaying: false });
    } else if (!isTrackLoaded) {
      // A Lock Screen command started a source that no longer belongs to any track.
      pause();
    } else if (hasBuffered || !status.get().isPlaying) {
      // Android holds no audio focus after buffering or a Lock Screen play, and only `play` requests it.
      hasBuffered = false;
      play();
    }
  }

  function handleStatusEvent(event: NativeStatus): void {
    if (isTrackLoaded && event.playbackState === 'buffering') hasBuffered = true;
    // Android would otherwise resume by itself after the next seek.
    if (event.didJustFinish) pause();
    else refreshStatus();
  }

  async function prepareSource(uri: string): Promise<boolean> {
    if (!new File(uri).exists) return false;
    if (!isAudioModeSet) await setAudioModeAsync(AUDIO_MODE);
    isAudioModeSet = true;
    return replaceSource(player, uri);
  }

  async function runLoad(track: AudioTrack, loadId: number): Promise<AudioLoadResult> {
    if (loadId !== latestLoadId) return 'superseded';
    const isLoaded = await prepareSource(track.uri).catch(() => false);
    if (loadId !== latestLoadId) return 'superseded';
    isTrackLoaded = isLoaded;
    status.update(isLoaded ? { durationMs: player.duration * 1000 } : EMPTY_AUDIO_STATUS);
    return isLoaded ? 'loaded' : 'unavailable';
  }

  player.addListener('playbackStatusUpdate', handleStatusEvent);
  AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    refreshStatus();
    const { track, isPlaying } = status.get();
    if (track !== null && isPlaying) updateLockScreen(track.title);
  });

  return {
    load(track) {
      const loadId = (latestLoadId += 1);
      isTrackLoaded = false;
      // On iOS, replacing a playing source schedules a restart that a later pause does not cancel.
      player.pause();
      player.loop = track.isLooping;
      status.update({ ...EMPTY_AUDIO_STATUS, track });
      const result = loadQueue.then(() => runLoad(track, loadId));
      loadQueue = result;
      return result;
    },
    play,
    pause,
    async seek(positionMs) {
      // iOS's default tolerances are unlimited.
      await player.seekTo(positionMs / 1000, 0, 0);
      status.notify();
    },
    setLooping(isLooping) {
      const { track } = status.get();
      player.loop = isLooping;
      status.update({ track: track && { ...track, isLooping } });
    },
    getPositionMs: () => (isTrackLoaded ? player.currentTime * 1000 : 0),
    getStatus: status.get,
    subscribe: status.subscribe,
  };
}
