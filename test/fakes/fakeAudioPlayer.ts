import type { AudioPlayer, AudioStatus } from '../../src/services/audioPlayer';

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
  const listeners = new Set<() => void>();
  let status: AudioStatus = { track: null, isPlaying: false, durationMs: 0 };

  const player: FakeAudioPlayer = {
    calls: [],
    unavailableUris: new Set(),
    nextDurationMs: 160_000,
    positionMs: 0,
    emitStatus(changes) {
      status = { ...status, ...changes };
      listeners.forEach((listener) => listener());
    },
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
    },
    setLooping(isLooping) {
      player.calls.push('setLooping');
      player.emitStatus({ track: status.track && { ...status.track, isLooping } });
    },
    getPositionMs: () => player.positionMs,
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return player;
}
