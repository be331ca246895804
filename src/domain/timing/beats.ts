import { BEATS_PER_BAR, type Signature } from '../metronome/tempo';
import { clampValue } from '../pattern/geometry';
import { isVisibleInView } from '../program/disciplines';
import { listEntries, updateElements } from '../program/entries';
import type { Partner, Program, ProgramElement } from '../program/types';
import { RefusalError } from '../RefusalError';
import type { BarPosition } from './formatTiming';
import { BEAT_STEP, MAX_BAR_COUNT, MAX_LENGTH_BEATS, MAX_START_BEAT, MIN_BAR_COUNT } from './limits';
import { listSkaters, type Skater } from './skaters';

type BeatTiming = Pick<ProgramElement, 'startBeat' | 'lengthBeats'>;

/** A skater's latest step during `moveLaterSteps`. */
interface PrecedingStep {
  /** Null unless the step has both a start and a length. */
  endBeat: number | null;
  /** How far the skater's later steps move, or null if the edit has not reached this skater. */
  shiftBeats: number | null;
}

export function getStartBeat({ bar, beat }: BarPosition, signature: Signature): number {
  return (bar - 1) * BEATS_PER_BAR[signature] + beat - 1;
}

export function getEndBeat({ startBeat, lengthBeats }: BeatTiming): number | null {
  return startBeat === null || lengthBeats === null ? null : startBeat + lengthBeats;
}

/** Returns the element that holds each entry's timing. */
function listSteps(program: Program): ProgramElement[] {
  return listEntries(program.elements).map((entry) => entry.members[0]);
}

function findLastStep(steps: ProgramElement[], partner: Partner): ProgramElement | undefined {
  return steps.filter((step) => isVisibleInView(step.partner, partner)).at(-1);
}

/** Returns the start of the entry, or else the first beat that the earlier steps of its skaters leave free. */
export function inferStartBeat(program: Program, entryId: string): number {
  const steps = listSteps(program);
  const index = steps.findIndex(({ id }) => id === entryId);
  const timedSteps = steps.slice(0, index).filter(({ startBeat }) => startBeat !== null);
  const freeBeats = listSkaters(steps[index].partner).map((skater) => {
    const step = findLastStep(timedSteps, skater);
    return step === undefined ? 0 : (step.startBeat ?? 0) + (step.lengthBeats ?? 1);
  });
  return steps[index].startBeat ?? Math.max(...freeBeats);
}

/**
 * Returns new start beats for the steps after `steps[index]`. A step that follows one with a length starts where that
 * one ends, and a shared step waits for both skaters. Any other step moves as far as its predecessor did if
 * `shiftsUnlinkedSteps`, and otherwise stays.
 */
function moveLaterSteps(steps: ProgramElement[], index: number, shiftsUnlinkedSteps: boolean): Map<string, BeatTiming> {
  const changes = new Map<string, BeatTiming>();
  const precedingSteps: Record<Skater, PrecedingStep> = {
    man: { endBeat: null, shiftBeats: null },
    lady: { endBeat: null, shiftBeats: null },
  };

  steps.forEach((step, stepIndex) => {
    const skaters = listSkaters(step.partner);
    const shifts = skaters.flatMap((skater) => precedingSteps[skater].shiftBeats ?? []);
    const endBeats = skaters.flatMap((skater) => precedingSteps[skater].endBeat ?? []);
    let { startBeat } = step;
    let shiftBeats = stepIndex === index ? 0 : null;

    if (shifts.length > 0) {
      shiftBeats = Math.max(...shifts);
      if (endBeats.length > 0) startBeat = Math.max(...endBeats);
      else if (startBeat !== null && shiftsUnlinkedSteps) startBeat = Math.max(0, startBeat + shiftBeats);
      if (startBeat !== null && step.startBeat !== null) shiftBeats = startBeat - step.startBeat;
    }
    const timing = { startBeat, lengthBeats: step.lengthBeats };
    if (startBeat !== step.startBeat) changes.set(step.id, timing);
    for (const skater of skaters) precedingSteps[skater] = { endBeat: getEndBeat(timing), shiftBeats };
  });
  return changes;
}

function applyTiming(program: Program, entryId: string, timing: BeatTiming, shiftsUnlinkedSteps: boolean): Program {
  const steps = listSteps(program).map((step) => (step.id === entryId ? { ...step, ...timing } : step));
  const index = steps.findIndex(({ id }) => id === entryId);
  const changes = moveLaterSteps(steps, index, shiftsUnlinkedSteps).set(entryId, timing);
  if ([...changes.values()].some(({ startBeat }) => (startBeat ?? 0) > MAX_START_BEAT)) {
    throw new RefusalError(`A step cannot start after beat ${MAX_START_BEAT.toLocaleString('en-GB')}`);
  }
  return { ...program, elements: updateElements(program.elements, changes) };
}

/** Sets the length of the entry, gives it a start if it has none, and moves its skaters' later steps. */
export function setLengthBeats(program: Program, entryId: string, lengthBeats: number): Program {
  return applyTiming(program, entryId, { startBeat: inferStartBeat(program, entryId), lengthBeats }, true);
}

/**
 * Moves the entry to `startBeat`, with the later steps that lengths link to it. The length of each skater's previous
 * step changes to reach the new start, so that a later edit does not move the entry back.
 */
export function setStartBeat(program: Program, entryId: string, startBeat: number): Program {
  const steps = listSteps(program);
  const index = steps.findIndex(({ id }) => id === entryId);
  const { partner, lengthBeats } = steps[index];
  const lengthChanges = new Map<string, Partial<ProgramElement>>();

  for (const skater of listSkaters(partner)) {
    const previousStep = findLastStep(steps.slice(0, index), skater);
    if (previousStep === undefined || previousStep.startBeat === null || previousStep.lengthBeats === null) continue;
    const gapBeats = startBeat - previousStep.startBeat;
    lengthChanges.set(previousStep.id, { lengthBeats: gapBeats > 0 && gapBeats <= MAX_LENGTH_BEATS ? gapBeats : null });
  }
  const elements = updateElements(program.elements, lengthChanges);
  return applyTiming({ ...program, elements }, entryId, { startBeat, lengthBeats }, false);
}

function getStep({ elements }: Program, entryId: string): ProgramElement {
  const step = elements.find(({ id }) => id === entryId);
  if (step === undefined) throw new RangeError(`elements has no element with entryId ${entryId}`);
  return step;
}

/** Moves the entry's start by `offsetBeats`, down to beat 0. An entry without a start takes the first free beat. */
export function offsetStartBeat(program: Program, entryId: string, offsetBeats: number): Program {
  const { startBeat } = getStep(program, entryId);
  const nextStartBeat = startBeat === null ? inferStartBeat(program, entryId) : Math.max(0, startBeat + offsetBeats);
  return setStartBeat(program, entryId, nextStartBeat);
}

/** Changes the entry's length by `offsetBeats`, within the allowed range. An entry without a length gets one beat. */
export function offsetLengthBeats(program: Program, entryId: string, offsetBeats: number): Program {
  const { lengthBeats } = getStep(program, entryId);
  const nextLengthBeats = lengthBeats === null ? 1 : clampValue(lengthBeats + offsetBeats, BEAT_STEP, MAX_LENGTH_BEATS);
  return setLengthBeats(program, entryId, nextLengthBeats);
}

/** Returns the fewest bars, within the allowed range, in which every step that has a length ends. */
export function countFilledBars({ elements, signature }: Program): number {
  const endBeat = Math.max(0, ...elements.map((element) => getEndBeat(element) ?? 0));
  return clampValue(Math.ceil(endBeat / BEATS_PER_BAR[signature]), MIN_BAR_COUNT, MAX_BAR_COUNT);
}
