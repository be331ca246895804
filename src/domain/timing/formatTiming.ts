import { BEATS_PER_BAR, type Signature } from '../metronome/tempo';
import type { ProgramDetails, ProgramElement } from '../program/types';

/** Both count from 1, as musicians do. `beat` may end in a half. */
export interface BarPosition {
  bar: number;
  beat: number;
}

export function getBarPosition(startBeat: number, signature: Signature): BarPosition {
  const beatsPerBar = BEATS_PER_BAR[signature];
  return { bar: Math.floor(startBeat / beatsPerBar) + 1, beat: (startBeat % beatsPerBar) + 1 };
}

/** Formats whole seconds, rounded down: "2:40". */
export function formatClockTime(timeMs: number): string {
  const seconds = Math.floor(timeMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats to the nearest tenth of a second: "0:16.2". */
export function formatStartTime(startMs: number): string {
  const tenths = Math.round(startMs / 100);
  return `${formatClockTime(tenths * 100)}.${tenths % 10}`;
}

/** Formats a multiple of 0.5 as a dance chart does: "½", "1½", "2". */
export function formatBeats(beats: number): string {
  return Number.isInteger(beats) ? String(beats) : `${Math.floor(beats) || ''}½`;
}

/** "½ beat", "1 beat", "1½ beats". */
export function formatLength(lengthBeats: number): string {
  return `${formatBeats(lengthBeats)} ${lengthBeats <= 1 ? 'beat' : 'beats'}`;
}

/** "Bar 5, beat 2½". */
export function formatBarAndBeat(startBeat: number, signature: Signature): string {
  const { bar, beat } = getBarPosition(startBeat, signature);
  return `Bar ${bar}, beat ${formatBeats(beat)}`;
}

/** Formats the start of `element` in the program's timing mode, or returns null if it has none. */
export function formatStart(
  { startMs, startBeat }: ProgramElement,
  { timingMode, signature }: Pick<ProgramDetails, 'timingMode' | 'signature'>,
): string | null {
  if (timingMode === 'time') return startMs === null ? null : formatStartTime(startMs);
  return startBeat === null ? null : formatBarAndBeat(startBeat, signature);
}
