import { subDays } from 'date-fns';

import { catalog } from '../../src/data/catalog';
import { renderClickTrack } from '../../src/domain/metronome/clickTrack';
import { parseElements } from '../../src/domain/notation/parseElements';
import { autoplaceEntries } from '../../src/domain/pattern/autoplace';
import { SWATCHES } from '../../src/domain/pattern/swatches';
import { createProgram } from '../../src/domain/program/createProgram';
import { listEntries } from '../../src/domain/program/entries';
import type { Program, ProgramDetails, Stroke } from '../../src/domain/program/types';
import { setLengthBeats } from '../../src/domain/timing/beats';
import { setStartTime } from '../../src/domain/timing/marks';
import { setMusic } from '../../src/domain/timing/music';
import type { Database } from '../../src/services/database/database';
import { insertProgram } from '../../src/services/database/repositories/programRepository';
import type { Services } from '../../src/services/services';
import { createLobePattern, FREE_SKATE_PATTERN, SHORT_PROGRAM_PATTERN } from './samplePatterns';

const [BLUE, PINK, TEAL, ORANGE] = SWATCHES.map((swatch) => swatch.colour);

interface Sample {
  details: Pick<ProgramDetails, 'name' | 'discipline' | 'timingMode' | 'scoringRules'> & Partial<ProgramDetails>;
  ageDays: number;
  codes: string;
  goes?: number[];
  strokes: Omit<Stroke, 'id'>[];
}

function createSample({ details, ageDays, codes, goes = [], strokes }: Sample, services: Services): Program {
  const { createId, clock } = services;
  const createdAt = subDays(clock.getNow(), ageDays).toISOString();
  const elements = parseElements(catalog, codes, details.discipline, createId);
  const program = {
    ...createProgram({ ...details, id: createId(), createdAt }),
    ...details,
    strokes: strokes.map((stroke) => ({ ...stroke, id: createId() })),
    elements: elements.map((element, index) => ({ ...element, goe: goes[index] ?? 0 })),
  };
  return autoplaceEntries(program, 'both');
}

/** Applies `setValue` to the leading entries, one for each of `values`. */
function setEntryValues(program: Program, values: number[], setValue: typeof setStartTime): Program {
  const entries = listEntries(program.elements);
  return values.reduce((current, value, index) => setValue(current, entries[index].id, value), program);
}

async function createShortProgram(services: Services): Promise<Program> {
  const sample: Sample = {
    details: { name: 'Short program', discipline: 'single', timingMode: 'time', scoringRules: 'simple' },
    ageDays: 0,
    codes: '3Lz+3T, 2A, FCSp4, 3F, StSq3, LSp4, CCoSp4',
    goes: [2, 0, 1, 2, 0, 2, 1, 2],
    strokes: [
      { partner: 'both', colour: BLUE, points: SHORT_PROGRAM_PATTERN.slice(0, 441) },
      { partner: 'both', colour: ORANGE, points: SHORT_PROGRAM_PATTERN.slice(440, 561) },
      { partner: 'both', colour: BLUE, points: SHORT_PROGRAM_PATTERN.slice(560) },
    ],
  };

  const name = 'Rehearsal track.wav';
  const bytes = renderClickTrack({ tempoBpm: 120, signature: '4/4', barCount: 80 });
  const uri = services.fileStore.writeCacheFile(name, bytes);
  const path = await services.fileStore.storeMedia({ uri, name, sizeBytes: bytes.length });
  const program = setMusic(createSample(sample, services), { path, name, durationMs: 160_000 });
  return setEntryValues(program, [16_200, 33_800, 52_500], setStartTime);
}

function createClubWaltz(services: Services): Program {
  const sample: Sample = {
    details: {
      name: 'Club waltz',
      discipline: 'couples_dance',
      timingMode: 'beat',
      scoringRules: 'simple',
      tempoBpm: 138,
      signature: '3/4',
      bars: 10,
    },
    ageDays: 3,
    codes: 'LFO RFO-SwR LFO-SwR RFO LFI-Pr LFO3 RBO',
    strokes: [
      { partner: 'man', colour: BLUE, points: createLobePattern(0) },
      { partner: 'lady', colour: PINK, points: createLobePattern(1.3) },
    ],
  };
  return setEntryValues(createSample(sample, services), [3, 6, 6, 3, 3, 3, 6], setLengthBeats);
}

function createFreeSkate(services: Services): Program {
  const sample: Sample = {
    details: { name: 'Free skate', discipline: 'pairs', timingMode: 'time', scoringRules: 'isu' },
    ageDays: 8,
    codes: '3Tw3, 3T+2A+SEQ, 3LoTh, 5RLi4, 3S, BoDs3, 3STh, 3Li4, ChPSp1',
    goes: [2, 1, 1, 2, 3, -1, 1, 0, 2, 2],
    strokes: [{ partner: 'both', colour: TEAL, points: FREE_SKATE_PATTERN }],
  };
  return createSample(sample, services);
}

export async function insertSamplePrograms(database: Database, services: Services): Promise<void> {
  const programs = [await createShortProgram(services), createClubWaltz(services), createFreeSkate(services)];
  for (const program of programs) insertProgram(database, program);
}
