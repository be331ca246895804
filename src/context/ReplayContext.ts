import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { MusicStatus } from '../domain/timing/music';
import type { AudioSource, Timeline } from '../domain/timing/timeline';
import type { ReplayController } from '../state/timingReplayController';

export interface Replay {
  controller: ReplayController;
  /** The position in the audio track, updated on the UI thread. */
  positionMs: SharedValue<number>;
  /** Covers the entries of the partner view. */
  timeline: Timeline;
  source: AudioSource;
  musicStatus: MusicStatus;
  isPlaying: boolean;
  /** Playing, or paused anywhere but at the start. */
  isActive: boolean;
  isRepeating: boolean;
  isLoading: boolean;
  /** The entries under way: one for each skater, in list order. A list follows the first, so it never jumps between partners. */
  currentEntryIds: string[];
}

export const ReplayContext = createContext<Replay | null>(null);

/** Separate from `ReplayContext`, so that its consumers do not render on every edit. */
export const ReplayEntryIdContext = createContext<string | null>(null);

export function useReplay(): Replay {
  const replay = use(ReplayContext);
  if (replay === null) throw new Error('useReplay requires a ReplayProvider ancestor');
  return replay;
}
