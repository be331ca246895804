import { z } from 'zod';

import { TYPE_ORDERS } from '../log/types';
import { DEFAULT_SIGNATURE, DEFAULT_TEMPO_BPM, MAX_TEMPO_BPM, MIN_TEMPO_BPM, SIGNATURES } from '../metronome/tempo';
import { SCORING_RULES } from '../program/types';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const settingsSchema = z.object({
  currencySymbol: z.string().default('£'),
  defaultBladeIntervalHours: z.string().default('15'),
  appearance: z.enum(APPEARANCES).default('system'),
  lastScoringRules: z.enum(SCORING_RULES).default('simple'),
  metronomeTempoBpm: z.int().min(MIN_TEMPO_BPM).max(MAX_TEMPO_BPM).default(DEFAULT_TEMPO_BPM),
  metronomeSignature: z.enum(SIGNATURES).default(DEFAULT_SIGNATURE),
  metronomePresetName: z.string().nullable().default(null),
  sessionTypeOrder: z.enum(TYPE_ORDERS).default('recent'),
  activityTypeOrder: z.enum(TYPE_ORDERS).default('recent'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
