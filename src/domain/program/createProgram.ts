import { z } from 'zod';

import { DEFAULT_SIGNATURE, DEFAULT_TEMPO_BPM } from '../metronome/tempo';
import { MAX_NAME_LENGTH } from './limits';
import type { Program, ProgramDetails, ProgramElement } from './types';

const DEFAULT_BAR_COUNT = 32;
const DEFAULT_BACKGROUND_OPACITY = 0.5;

export const programNameSchema = z
  .string()
  .trim()
  .min(1, 'Give the program a name')
  .max(MAX_NAME_LENGTH, `Shorten the name to ${MAX_NAME_LENGTH} characters or fewer`);

type InitialDetails = Pick<ProgramDetails, 'id' | 'name' | 'discipline' | 'timingMode' | 'scoringRules' | 'createdAt'>;

export function createProgram(details: InitialDetails): Program {
  return {
    ...details,
    tempoBpm: DEFAULT_TEMPO_BPM,
    signature: DEFAULT_SIGNATURE,
    bars: DEFAULT_BAR_COUNT,
    firstBeatMs: 0,
    musicPath: null,
    musicName: null,
    musicDurationMs: null,
    backgroundPath: null,
    backgroundOpacity: DEFAULT_BACKGROUND_OPACITY,
    updatedAt: details.createdAt,
    strokes: [],
    elements: [],
  };
}

export function createElement(fields: Pick<ProgramElement, 'id' | 'codeId'> & Partial<ProgramElement>): ProgramElement {
  return {
    level: null,
    manLevel: null,
    goe: 0,
    rotationCall: null,
    edgeCall: null,
    hasVCall: false,
    isRepeat: false,
    isSecondHalf: false,
    baseValueOverrides: {},
    groupId: null,
    groupKind: null,
    partner: 'both',
    marker: null,
    startMs: null,
    startBeat: null,
    lengthBeats: null,
    note: '',
    ...fields,
  };
}
