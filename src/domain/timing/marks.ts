import { clampValue } from '../pattern/geometry';
import { updateElements } from '../program/entries';
import type { Program } from '../program/types';
import { MAX_TIME_MS } from './limits';

function clampTime(timeMs: number): number {
  return clampValue(Math.round(timeMs), 0, MAX_TIME_MS);
}

/** Sets the start time of the entry, rounded to a millisecond and clamped to the allowed range. */
export function setStartTime(program: Program, entryId: string, startMs: number): Program {
  const changes = new Map([[entryId, { startMs: clampTime(startMs) }]]);
  return { ...program, elements: updateElements(program.elements, changes) };
}

/** Sets the offset into the music at which beat 1 falls, rounded and clamped like a start time. */
export function setFirstBeatTime(program: Program, firstBeatMs: number): Program {
  return { ...program, firstBeatMs: clampTime(firstBeatMs) };
}
