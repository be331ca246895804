import type { Program, ProgramElement, TimingMode } from '../program/types';

const NO_TIMING = { startMs: null, startBeat: null, lengthBeats: null } as const;

export function hasTiming({ startMs, startBeat, lengthBeats }: ProgramElement): boolean {
  return startMs !== null || startBeat !== null || lengthBeats !== null;
}

/** Clears the start and length of the element with `elementId`, or of every element if it is omitted. */
export function clearTiming(program: Program, elementId?: string): Program {
  const elements = program.elements.map((element) =>
    hasTiming(element) && (elementId ?? element.id) === element.id ? { ...element, ...NO_TIMING } : element,
  );
  return { ...program, elements };
}

/** Clears every start and length if the mode changes. The music, tempo and bars stay. */
export function setTimingMode(program: Program, timingMode: TimingMode): Program {
  return timingMode === program.timingMode ? program : { ...clearTiming(program), timingMode };
}
