import { z } from 'zod';

import { assertValidElements } from '../catalog/assertValidElements';
import type { Catalog } from '../catalog/types';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM, SIGNATURES } from '../metronome/tempo';
import { SWATCHES } from '../pattern/swatches';
import { programNameSchema } from '../program/createProgram';
import { hasPartners } from '../program/disciplines';
import {
  assertWithinLimits,
  MAX_ELEMENT_COUNT,
  MAX_NOTE_LENGTH,
  MAX_POINT_COUNT,
  MAX_STROKE_COUNT,
} from '../program/limits';
import {
  DISCIPLINES,
  EDGE_CALLS,
  GROUP_KINDS,
  LEVELS,
  PARTNERS,
  type Point,
  type Program,
  ROTATION_CALLS,
  SCORING_RULES,
  TIMING_MODES,
} from '../program/types';
import { RefusalError } from '../RefusalError';
import {
  BEAT_STEP,
  MAX_BAR_COUNT,
  MAX_LENGTH_BEATS,
  MAX_START_BEAT,
  MAX_TIME_MS,
  MIN_BAR_COUNT,
} from '../timing/limits';
import { collectUniqueIds, createDamageError, createListSchema } from './validation';

const MAX_ID_LENGTH = 100;

export const recordIdSchema = z.string().min(1).max(MAX_ID_LENGTH);
const timeSchema = z.int().min(0).max(MAX_TIME_MS);
const beatSchema = z.number().min(0).multipleOf(BEAT_STEP);
const levelSchema = z.literal(LEVELS).nullable();

function isCoordinate(value: unknown): boolean {
  return typeof value === 'number' && value >= 0 && value <= 1;
}

function isPoint(value: Partial<Point> | null | undefined): boolean {
  return isCoordinate(value?.x) && isCoordinate(value?.y);
}

function copyPoint({ x, y }: Point): Point {
  return { x, y };
}

// Points are most of a file. A predicate checks them many times faster than one `z.object` each.
const pointSchema = z.custom<Point>((value) => isPoint(value as Point)).transform(copyPoint);
const pointsSchema = z
  .custom<Point[]>((value) => Array.isArray(value) && value.length >= 2 && value.every(isPoint))
  .check(z.maxLength(MAX_POINT_COUNT))
  .transform((points) => points.map(copyPoint));

const strokeSchema = z.object({
  id: recordIdSchema,
  partner: z.enum(PARTNERS),
  colour: z.enum(SWATCHES.map(({ colour }) => colour)),
  points: pointsSchema,
});

const markerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('free'), point: pointSchema }),
  z.object({ kind: z.literal('stroke'), strokeId: recordIdSchema, pointIndex: z.number().min(0) }),
]);

const elementSchema = z.object({
  id: recordIdSchema,
  codeId: recordIdSchema,
  level: levelSchema,
  manLevel: levelSchema,
  goe: z.int(),
  rotationCall: z.enum(ROTATION_CALLS).nullable(),
  edgeCall: z.enum(EDGE_CALLS).nullable(),
  hasVCall: z.boolean(),
  isRepeat: z.boolean(),
  isSecondHalf: z.boolean(),
  baseValueOverrides: z.record(z.string(), z.string()),
  groupId: recordIdSchema.nullable(),
  groupKind: z.enum(GROUP_KINDS).nullable(),
  partner: z.enum(PARTNERS),
  marker: markerSchema.nullable(),
  startMs: timeSchema.nullable(),
  startBeat: beatSchema.max(MAX_START_BEAT).nullable(),
  lengthBeats: beatSchema.positive().max(MAX_LENGTH_BEATS).nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
});

/** A program as both kinds of file hold it. */
export const programRecordSchema = z.object({
  name: programNameSchema,
  discipline: z.enum(DISCIPLINES),
  timingMode: z.enum(TIMING_MODES),
  scoringRules: z.enum(SCORING_RULES),
  tempoBpm: z.int().min(MIN_TEMPO_BPM).max(MAX_TEMPO_BPM),
  signature: z.enum(SIGNATURES),
  bars: z.int().min(MIN_BAR_COUNT).max(MAX_BAR_COUNT),
  firstBeatMs: timeSchema,
  musicName: z.string().nullable(),
  hasBackground: z.boolean(),
  backgroundOpacity: z.number().min(0).max(1),
  strokes: createListSchema(strokeSchema, MAX_STROKE_COUNT),
  elements: createListSchema(elementSchema, MAX_ELEMENT_COUNT),
});

export type ProgramRecord = Omit<z.infer<typeof programRecordSchema>, 'strokes'> & Pick<Program, 'strokes'>;
export type ProgramIdentity = Pick<Program, 'id' | 'createdAt' | 'updatedAt'>;

/** The fields that refer to files on one device. */
export type ProgramMedia = Pick<Program, 'musicPath' | 'musicName' | 'musicDurationMs' | 'backgroundPath'>;

export const NO_MEDIA: ProgramMedia = { musicPath: null, musicName: null, musicDurationMs: null, backgroundPath: null };

export function createProgramRecord(program: Program): ProgramRecord {
  const { name, discipline, timingMode, scoringRules, tempoBpm, signature, bars, firstBeatMs } = program;
  const { musicName, backgroundPath, backgroundOpacity, strokes, elements } = program;
  const details = { name, discipline, timingMode, scoringRules, tempoBpm, signature, bars, firstBeatMs };
  return { ...details, musicName, hasBackground: backgroundPath !== null, backgroundOpacity, strokes, elements };
}

export function createProgramFromRecord(record: ProgramRecord & ProgramIdentity, media: ProgramMedia): Program {
  const { hasBackground: _hasBackground, ...fields } = record;
  const { musicPath, musicName, musicDurationMs, backgroundPath } = media;
  return { ...fields, musicPath, musicName, musicDurationMs, backgroundPath };
}

function assertValidPattern({ discipline, strokes, elements }: ProgramRecord): void {
  if (!hasPartners(discipline) && strokes.some(({ partner }) => partner !== 'both')) {
    throw createDamageError('a program for one skater has a partner’s line');
  }
  const lastPointIndexes = new Map(strokes.map(({ id, points }) => [id, points.length - 1]));
  const invalidMarkerIndex = elements.findIndex(
    ({ marker }) => marker?.kind === 'stroke' && marker.pointIndex > (lastPointIndexes.get(marker.strokeId) ?? -1),
  );
  if (invalidMarkerIndex >= 0)
    throw createDamageError(`the marker of element ${invalidMarkerIndex + 1} is not on the pattern`);
}

/** Applies the editor's own rules and checks ids and references. Throws a `RefusalError`. */
export function assertValidProgramRecord(catalog: Catalog, record: ProgramRecord): void {
  try {
    assertWithinLimits(record);
    assertValidElements(catalog, record.elements, record.discipline);
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    throw new RefusalError(`“${record.name}” has something that Rinktrace cannot use. ${error.message}.`);
  }
  collectUniqueIds(record.strokes, 'lines');
  collectUniqueIds(record.elements, 'elements');
  assertValidPattern(record);
}
