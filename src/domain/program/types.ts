import type { Signature } from '../metronome/tempo';

export const DISCIPLINES = ['single', 'pairs', 'couples_dance', 'solo_dance_uk'] as const;
export type Discipline = (typeof DISCIPLINES)[number];

export const TIMING_MODES = ['time', 'beat'] as const;
export type TimingMode = (typeof TIMING_MODES)[number];

export const SCORING_RULES = ['simple', 'isu'] as const;
export type ScoringRules = (typeof SCORING_RULES)[number];

/** The owner of a stroke or step. As a view, `both` overlays the two partners. */
export const PARTNERS = ['man', 'lady', 'both'] as const;
export type Partner = (typeof PARTNERS)[number];

export const GROUP_KINDS = ['combo', 'sequence', 'combo_lift'] as const;
export type GroupKind = (typeof GROUP_KINDS)[number];

/** Level 0 is displayed as "B". */
export const LEVELS = [0, 1, 2, 3, 4] as const;
export type Level = (typeof LEVELS)[number];

export const ROTATION_CALLS = ['q', '<', '<<'] as const;
export type RotationCall = (typeof ROTATION_CALLS)[number];

export const EDGE_CALLS = ['e', '!'] as const;
export type EdgeCall = (typeof EDGE_CALLS)[number];

/** A position normalised to the rink: both axes run from 0 to 1, and x follows the long axis. */
export interface Point {
  x: number;
  y: number;
}

export interface Stroke {
  id: string;
  partner: Partner;
  /** The swatch's light-mode hex value. */
  colour: string;
  points: Point[];
}

/** A marker on a stroke has a fractional `pointIndex` into that stroke's points, from which its position derives. */
export type Marker = { kind: 'free'; point: Point } | { kind: 'stroke'; strokeId: string; pointIndex: number };

/** Decimal text by level. The key `none` serves a code without levels. */
export type BaseValues = Partial<Record<Level | 'none', string>>;

export interface ProgramElement {
  id: string;
  codeId: string;
  /** Null for a code without levels. For a code with a level per partner, this is the lady's. */
  level: Level | null;
  /** The man's level, for a code with a level per partner; otherwise null. */
  manLevel: Level | null;
  goe: number;
  rotationCall: RotationCall | null;
  edgeCall: EdgeCall | null;
  hasVCall: boolean;
  isRepeat: boolean;
  isSecondHalf: boolean;
  baseValueOverrides: BaseValues;
  /** Members of a group are adjacent. The first member holds the group's marker and timing. */
  groupId: string | null;
  groupKind: GroupKind | null;
  /** Always `both` for scored elements and in disciplines without partners. */
  partner: Partner;
  marker: Marker | null;
  startMs: number | null;
  /** Beats elapsed since beat 1 of bar 1, in multiples of 0.5. */
  startBeat: number | null;
  /** The length that the user entered, in multiples of 0.5. */
  lengthBeats: number | null;
  note: string;
}

export interface ProgramDetails {
  id: string;
  name: string;
  discipline: Discipline;
  timingMode: TimingMode;
  scoringRules: ScoringRules;
  tempoBpm: number;
  signature: Signature;
  bars: number;
  /** The offset into the music at which beat 1 falls. */
  firstBeatMs: number;
  /** Media paths are relative to the documents directory, because its absolute path changes on iOS updates. */
  musicPath: string | null;
  musicName: string | null;
  musicDurationMs: number | null;
  backgroundPath: string | null;
  backgroundOpacity: number;
  /** ISO 8601 instants. */
  createdAt: string;
  updatedAt: string;
}

/** Immutable. An edit shares every unchanged stroke, element and array, which keeps history and saves small. */
export interface Program extends ProgramDetails {
  /** In skating order. */
  strokes: Stroke[];
  /** In list order. */
  elements: ProgramElement[];
}
