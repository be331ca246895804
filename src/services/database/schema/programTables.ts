import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SIGNATURES } from '../../../domain/metronome/tempo';
import {
  type BaseValues,
  DISCIPLINES,
  EDGE_CALLS,
  GROUP_KINDS,
  type Level,
  type Marker,
  PARTNERS,
  type Point,
  ROTATION_CALLS,
  SCORING_RULES,
  TIMING_MODES,
} from '../../../domain/program/types';

export const programs = sqliteTable('programs', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  discipline: text('discipline', { enum: DISCIPLINES }).notNull(),
  timingMode: text('timing_mode', { enum: TIMING_MODES }).notNull(),
  scoringRules: text('scoring_rules', { enum: SCORING_RULES }).notNull(),
  tempoBpm: integer('tempo_bpm').notNull(),
  signature: text('signature', { enum: SIGNATURES }).notNull(),
  bars: integer('bars').notNull(),
  firstBeatMs: integer('first_beat_ms').notNull(),
  musicPath: text('music_path'),
  musicName: text('music_name'),
  musicDurationMs: integer('music_duration_ms'),
  backgroundPath: text('background_path'),
  backgroundOpacity: real('background_opacity').notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
});

const createProgramIdColumn = () =>
  text('program_id')
    .notNull()
    .references(() => programs.id, { onDelete: 'cascade' });

export const strokes = sqliteTable(
  'strokes',
  {
    id: text('id').primaryKey(),
    programId: createProgramIdColumn(),
    position: integer('position').notNull(),
    partner: text('partner', { enum: PARTNERS }).notNull(),
    colour: text('colour').notNull(),
    /** `points` simplified to thumbnail resolution, so that the program list never parses whole strokes. */
    outline: text('outline', { mode: 'json' }).$type<Point[]>().notNull(),
    points: text('points', { mode: 'json' }).$type<Point[]>().notNull(),
  },
  (table) => [index('strokes_program').on(table.programId, table.position)],
);

export const programElements = sqliteTable(
  'program_elements',
  {
    id: text('id').primaryKey(),
    programId: createProgramIdColumn(),
    position: integer('position').notNull(),
    codeId: text('code_id').notNull(),
    level: integer('level').$type<Level>(),
    manLevel: integer('man_level').$type<Level>(),
    goe: integer('goe').notNull(),
    rotationCall: text('rotation_call', { enum: ROTATION_CALLS }),
    edgeCall: text('edge_call', { enum: EDGE_CALLS }),
    hasVCall: integer('has_v_call', { mode: 'boolean' }).notNull(),
    isRepeat: integer('is_repeat', { mode: 'boolean' }).notNull(),
    isSecondHalf: integer('is_second_half', { mode: 'boolean' }).notNull(),
    baseValueOverrides: text('base_value_overrides', { mode: 'json' }).$type<BaseValues>().notNull(),
    groupId: text('group_id'),
    groupKind: text('group_kind', { enum: GROUP_KINDS }),
    partner: text('partner', { enum: PARTNERS }).notNull(),
    marker: text('marker', { mode: 'json' }).$type<Marker>(),
    startMs: integer('start_ms'),
    startBeat: real('start_beat'),
    lengthBeats: real('length_beats'),
    note: text('note').notNull(),
  },
  (table) => [index('program_elements_program').on(table.programId, table.position)],
);
