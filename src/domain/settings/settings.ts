import { z } from 'zod';

import { intervalHoursSchema } from '../blades/schemas';
import { TYPE_ORDERS } from '../log/types';
import { DEFAULT_SIGNATURE, DEFAULT_TEMPO_BPM, MAX_TEMPO_BPM, MIN_TEMPO_BPM, SIGNATURES } from '../metronome/tempo';
import { SCORING_RULES } from '../program/types';

const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const MAX_CURRENCY_SYMBOL_LENGTH = 4;
const MAX_PRESET_NAME_LENGTH = 60;

/** Excludes every character that could be read as part of an amount, and control characters. */
export const currencySymbolSchema = z
  .string()
  .trim()
  .min(1, 'Enter a symbol, such as £')
  .regex(/^[^\d\s,+\-\x00-\x1f]*$/, 'Leave out numbers, signs, commas and spaces')
  .regex(/^(?!\.)/, 'Start with a letter or a symbol, such as kr.')
  .max(MAX_CURRENCY_SYMBOL_LENGTH, `Use up to ${MAX_CURRENCY_SYMBOL_LENGTH} characters, such as CHF`);

export const settingsSchema = z.object({
  currencySymbol: currencySymbolSchema.default('£'),
  defaultBladeIntervalHours: intervalHoursSchema.default('15'),
  /** Whether the app has explained notifications and offered the system prompt, which it does unasked only once. */
  hasOfferedNotifications: z.boolean().default(false),
  appearance: z.enum(APPEARANCES).default('system'),
  lastScoringRules: z.enum(SCORING_RULES).default('simple'),
  metronomeTempoBpm: z.int().min(MIN_TEMPO_BPM).max(MAX_TEMPO_BPM).default(DEFAULT_TEMPO_BPM),
  metronomeSignature: z.enum(SIGNATURES).default(DEFAULT_SIGNATURE),
  metronomePresetName: z.string().min(1).max(MAX_PRESET_NAME_LENGTH).nullable().default(null),
  sessionTypeOrder: z.enum(TYPE_ORDERS).default('recent'),
  activityTypeOrder: z.enum(TYPE_ORDERS).default('recent'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
