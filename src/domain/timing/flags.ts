import { BEATS_PER_BAR, getBeatDurationMs } from '../metronome/tempo';
import type { ProgramEntry } from '../program/entries';
import { listSkaters } from './skaters';
import type { TimingDetails } from './timeline';

export type TimingFlag = 'outOfOrder' | 'afterLastBar' | 'afterMusic';

export const TIMING_FLAG_LABELS: Record<TimingFlag, string> = {
  outOfOrder: 'Out of order',
  afterLastBar: 'Past the last bar',
  afterMusic: 'Past the music’s end',
};

/** `start` is in milliseconds for a time-based program and in beats for a beat-based one. */
function findRangeFlag(details: TimingDetails, start: number): TimingFlag | null {
  const isBeatBased = details.timingMode === 'beat';
  if (isBeatBased && start >= details.bars * BEATS_PER_BAR[details.signature]) return 'afterLastBar';
  const startMs = isBeatBased ? details.firstBeatMs + start * getBeatDurationMs(details.tempoBpm) : start;
  return details.musicDurationMs !== null && startMs > details.musicDurationMs ? 'afterMusic' : null;
}

/**
 * Returns the flags by entry id. An entry is out of order if it starts before the previous timed entry of one of its
 * skaters, so moving one entry in the list raises one flag.
 */
export function findTimingFlags(details: TimingDetails, entries: ProgramEntry[]): Map<string, TimingFlag> {
  const flags = new Map<string, TimingFlag>();
  const previousStarts = { man: 0, lady: 0 };

  for (const { id, partner, members } of entries) {
    const start = details.timingMode === 'time' ? members[0].startMs : members[0].startBeat;
    if (start === null) continue;
    const skaters = listSkaters(partner);
    const isOutOfOrder = skaters.some((skater) => start < previousStarts[skater]);
    const flag = isOutOfOrder ? 'outOfOrder' : findRangeFlag(details, start);
    if (flag !== null) flags.set(id, flag);
    for (const skater of skaters) previousStarts[skater] = start;
  }
  return flags;
}
