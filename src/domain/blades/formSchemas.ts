import { z } from 'zod';

import type { BladeSet, Grind } from '../log/types';
import { createParsedTextSchema } from '../text/createParsedTextSchema';
import { normalizeText } from '../text/normalizeText';
import { parseDecimal } from '../text/parseDecimal';
import { bladeSetSchema, grindSchema, intervalHoursSchema } from './schemas';

export type BladeSetDetails = Pick<BladeSet, 'name' | 'intervalHours' | 'warnAtPercent'>;
export type GrindDetails = Pick<Grind, 'date' | 'sameDayOrder' | 'note'>;

/** Accepts a typed unit: "12,5 h" gives "12.5". */
export const typedIntervalSchema = createParsedTextSchema((text) =>
  parseDecimal(text.replace(/(h|hrs?|hours?)\s*$/i, ''), '15').toFixed(),
).pipe(intervalHoursSchema);

const typedPercentSchema = createParsedTextSchema((text) =>
  parseDecimal(text.replace(/%\s*$/, ''), '80').toNumber(),
).pipe(bladeSetSchema.shape.warnAtPercent);

export const typedThresholdsSchema = z.object({
  intervalHours: typedIntervalSchema,
  warnAtPercent: typedPercentSchema,
});

export const bladeSetDraftSchema = z.object({ name: z.string(), intervalHours: z.string(), warnAtPercent: z.string() });
export type BladeSetFormValues = z.infer<typeof bladeSetDraftSchema>;

/** `otherNames` holds the name of every other blade set. */
export function createBladeSetFormSchema(otherNames: string[]): z.ZodType<BladeSetDetails, BladeSetFormValues> {
  return typedThresholdsSchema.extend({
    name: bladeSetSchema.shape.name.refine(
      (name) => !otherNames.map(normalizeText).includes(normalizeText(name)),
      'Another blade set has this name. Choose a different one',
    ),
  });
}

const grindDetailsSchema = grindSchema.pick({ date: true, sameDayOrder: true, note: true });

export const grindDraftSchema = grindDetailsSchema.extend({ note: z.string() });

export function createGrindFormSchema(today: string): z.ZodType<GrindDetails, GrindDetails> {
  return grindDetailsSchema.refine(({ date }) => date <= today, {
    path: ['date'],
    error: 'A grind cannot be in the future. Choose today or an earlier date',
  });
}
