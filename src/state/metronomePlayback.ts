import { createClickLoop, getBeatInBar, getResumePositionMs } from '../domain/metronome/clickTrack';
import { formatRhythm, type Rhythm } from '../domain/metronome/tempo';
import { cacheClickTrack } from '../services/clickTrackCache';
import { createObservableState, type ObservableState } from '../services/observableState';
import type { Services } from '../services/services';

interface MetronomePlaybackState {
  /** True from a start or a change of rhythm until its track plays. */
  isLoading: boolean;
  /** The rhythm of the click track last given to the player, which lags the settings during a change. */
  loadedRhythm: Rhythm | null;
}

export interface MetronomePlayback {
  state: ObservableState<MetronomePlaybackState>;
  /** Plays `rhythm` from beat 1. Rejects if the track cannot be written, loaded or played. */
  start(rhythm: Rhythm): Promise<void>;
  /** Continues the current bar in `rhythm`, so that no click comes early or twice. Rejects as `start` does. */
  changeRhythm(rhythm: Rhythm): Promise<void>;
  stop(): void;
}

export function createMetronomePlayback({ audioPlayer, fileStore }: Services): MetronomePlayback {
  const state = createObservableState<MetronomePlaybackState>({ isLoading: false, loadedRhythm: null });
  let latestRequestId = 0;

  const ownsPlayer = (): boolean => audioPlayer.getStatus().track?.owner === 'metronome';

  async function playRhythm(rhythm: Rhythm, positionMs: number): Promise<void> {
    const requestId = (latestRequestId += 1);
    const isCurrent = (): boolean => requestId === latestRequestId && ownsPlayer();
    try {
      const uri = cacheClickTrack(fileStore, createClickLoop(rhythm));
      state.update({ isLoading: true, loadedRhythm: rhythm });
      const title = `Metronome · ${formatRhythm(rhythm)}`;
      const result = await audioPlayer.load({ owner: 'metronome', uri, title, isLooping: true });
      if (result === 'unavailable') throw new Error(`the click track at uri ${uri} did not load`);
      if (positionMs > 0 && isCurrent()) await audioPlayer.seek(positionMs);
      if (isCurrent()) audioPlayer.play();
    } finally {
      if (requestId === latestRequestId) state.update({ isLoading: false });
    }
  }

  return {
    state,
    start: (rhythm) => playRhythm(rhythm, 0),
    async changeRhythm(rhythm) {
      if (!ownsPlayer() || !audioPlayer.getStatus().isPlaying) return;
      audioPlayer.pause();
      const beatInBar = getBeatInBar(audioPlayer.getPositionMs(), state.get().loadedRhythm ?? rhythm);
      await playRhythm(rhythm, getResumePositionMs(beatInBar, rhythm));
    },
    stop() {
      latestRequestId += 1;
      state.update({ isLoading: false });
      if (ownsPlayer()) audioPlayer.pause();
    },
  };
}
