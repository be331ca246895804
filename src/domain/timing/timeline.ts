import { BEATS_PER_BAR, getBeatDurationMs } from '../metronome/tempo';
import { findFractionalIndex } from '../pattern/geometry';
import { isVisibleInView } from '../program/disciplines';
import type { ProgramEntry } from '../program/entries';
import type { Partner, ProgramDetails } from '../program/types';
import { getEndBeat } from './beats';
import { listSkaters } from './skaters';

export type AudioSource = 'music' | 'metronome';

export const COUNT_IN_BAR_COUNT = 1;
/** A player reports whole milliseconds, so after a seek to a cue its position can fall just short of it. */
const POSITION_TOLERANCE_MS = 1;

export type TimingDetails = Pick<
  ProgramDetails,
  'timingMode' | 'tempoBpm' | 'signature' | 'bars' | 'firstBeatMs' | 'musicDurationMs'
>;

/** An entry that has a start. Times are positions in the audio track. */
export interface Cue {
  entryId: string;
  partner: Partner;
  startMs: number;
  /** Null unless the entry has a length in beats. */
  endMs: number | null;
}

/** A program's timing laid over one audio track. Times are positions in that track. */
export interface Timeline {
  /** Where skating begins: beat 1, or the start of the track for a time-based program. */
  startMs: number;
  /** Where skating ends: after the last bar, or with the music if that is sooner. */
  endMs: number;
  /** The duration of the track, or 0 if there is none. */
  durationMs: number;
  /** The duration of the clicks that precede the point from which replay starts. */
  countInMs: number;
  /** In order of `startMs`. */
  cues: Cue[];
}

function sortCues(cues: Cue[]): Cue[] {
  return cues.sort((first, second) => first.startMs - second.startMs);
}

function createTimeBasedTimeline(details: TimingDetails, entries: ProgramEntry[]): Timeline {
  const durationMs = details.musicDurationMs ?? 0;
  const cues = entries.flatMap(({ id, partner, members: [{ startMs }] }) =>
    startMs === null ? [] : { entryId: id, partner, startMs, endMs: null },
  );
  return { startMs: 0, endMs: durationMs, durationMs, countInMs: 0, cues: sortCues(cues) };
}

function createBeatBasedTimeline(details: TimingDetails, entries: ProgramEntry[], source: AudioSource): Timeline {
  const beatMs = getBeatDurationMs(details.tempoBpm);
  const barMs = BEATS_PER_BAR[details.signature] * beatMs;
  const countInMs = source === 'metronome' ? COUNT_IN_BAR_COUNT * barMs : 0;
  const startMs = source === 'metronome' ? countInMs : details.firstBeatMs;
  const lastBarEndMs = startMs + details.bars * barMs;
  const durationMs = source === 'metronome' ? lastBarEndMs : (details.musicDurationMs ?? 0);

  const cues = entries.flatMap(({ id, partner, members: [step] }) => {
    if (step.startBeat === null) return [];
    const endBeat = getEndBeat(step);
    const endMs = endBeat === null ? null : startMs + endBeat * beatMs;
    return { entryId: id, partner, startMs: startMs + step.startBeat * beatMs, endMs };
  });
  return { startMs, endMs: Math.min(lastBarEndMs, durationMs), durationMs, countInMs, cues: sortCues(cues) };
}

export function createTimeline(details: TimingDetails, entries: ProgramEntry[], source: AudioSource): Timeline {
  return details.timingMode === 'time'
    ? createTimeBasedTimeline(details, entries)
    : createBeatBasedTimeline(details, entries, source);
}

/** Returns the ids of the entries that are under way after `startedCues`: each skater's latest, in list order. */
export function listCurrentEntryIds(entries: ProgramEntry[], startedCues: Cue[]): string[] {
  const latestIds = listSkaters('both').map(
    (skater) => startedCues.filter(({ partner }) => isVisibleInView(partner, skater)).at(-1)?.entryId,
  );
  return entries.map(({ id }) => id).filter((id) => latestIds.includes(id));
}

/** Returns how many of the ascending `startTimesMs` are at or before `positionMs`. */
export function countStartedCues(startTimesMs: number[], positionMs: number): number {
  'worklet';
  const targetMs = positionMs + POSITION_TOLERANCE_MS;
  if (startTimesMs.length === 0 || targetMs < startTimesMs[0]) return 0;
  return Math.floor(findFractionalIndex(startTimesMs, targetMs)) + 1;
}
