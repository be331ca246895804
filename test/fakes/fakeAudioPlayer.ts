import { type AudioPlayer, type AudioStatus, EMPTY_AUDIO_STATUS } from '../../src/services/audioPlayer';
import { createObservableState } from '../../src/services/observableState';

export interface FakeAudioPlayer extends AudioPlayer {
  /** The method names in call order. */
  calls: string[];
  /** URIs that `load` reports as unavailable. */
  unavailableUris: Set<string>;
  /** The duration that the next `load` reports. */
  nextDurationMs: number;
  positionMs: number;
  /** Changes the status as the system would, as for a pause from the Lock Screen. */
  emitStatus(changes: Partial<AudioStatus>): void;
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const status = createObservableState(EMPTY_AUDIO_STATUS);

  const player: FakeAudioPlayer = {
    calls: [],
    unavailableUris: new Set(),
    nextDurationMs: 160_000,
    positionMs: 0,
    emitStatus: status.update,
    async load(track) {
      player.calls.push('load');
      player.positionMs = 0;
      const isAvailable = !player.unavailableUris.has(track.uri);
      player.emitStatus({
        track: isAvailable ? track : null,
        isPlaying: false,
        durationMs: isAvailable ? player.nextDurationMs : 0,
      });
      return isAvailable ? 'loaded' : 'unavailable';
    },
    play() {
      player.calls.push('play');
      player.emitStatus({ isPlaying: true });
    },
    pause() {
      player.calls.push('pause');
      player.emitStatus({ isPlaying: false });
    },
    async seek(positionMs) {
      player.calls.push('seek');
      player.positionMs = positionMs;
      status.notify();
    },
    setLooping(isLooping) {
      player.calls.push('setLooping');
      const { track } = status.get();
      player.emitStatus({ track: track && { ...track, isLooping } });
    },
    getPositionMs: () => player.positionMs,
    getStatus: status.get,
    subscribe: status.subscribe,
  };
  return player;
}
