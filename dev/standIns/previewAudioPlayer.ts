import { type AudioLoadResult, type AudioPlayer, EMPTY_AUDIO_STATUS } from '../../src/services/audioPlayer';
import { createObservableState } from '../../src/services/observableState';

/** Plays through an `<audio>` element, which is attached to the document so that browser tests can inspect it. */
export function createPreviewAudioPlayer(): AudioPlayer {
  const audio = document.body.appendChild(new Audio());
  const status = createObservableState(EMPTY_AUDIO_STATUS);
  let resolveLoad: ((result: AudioLoadResult) => void) | undefined;

  function refreshStatus(): void {
    status.update({ isPlaying: !audio.paused });
  }

  audio.onplay = refreshStatus;
  audio.onpause = refreshStatus;
  audio.onloadeddata = () => {
    status.update({ durationMs: audio.duration * 1000 });
    resolveLoad?.('loaded');
  };
  audio.onerror = () => {
    status.update(EMPTY_AUDIO_STATUS);
    resolveLoad?.('unavailable');
  };

  return {
    load(track) {
      resolveLoad?.('superseded');
      audio.loop = track.isLooping;
      audio.src = track.uri;
      status.update({ ...EMPTY_AUDIO_STATUS, track });
      return new Promise((resolve) => (resolveLoad = resolve));
    },
    play() {
      if (status.get().durationMs === 0) return;
      // The promise rejects when a pause or a load interrupts it.
      audio.play().catch(refreshStatus);
      refreshStatus();
    },
    pause() {
      audio.pause();
      refreshStatus();
    },
    async seek(positionMs) {
      audio.currentTime = positionMs / 1000;
      status.notify();
    },
    setLooping(isLooping) {
      const { track } = status.get();
      audio.loop = isLooping;
      status.update({ track: track && { ...track, isLooping } });
    },
    getPositionMs: () => audio.currentTime * 1000,
    getStatus: status.get,
    subscribe: status.subscribe,
  };
}
