import Decimal from 'decimal.js';
import { z } from 'zod';

import { noteSchema } from '../log/textSchemas';
import { BLADE_STATES, type BladeSet, type Grind, SAME_DAY_ORDERS } from '../log/types';

const MAX_BLADE_SET_NAME_LENGTH = 60;
const MAX_INTERVAL_HOURS = 999;

/** Decimal text with at most two decimal places, above 0 and up to `MAX_INTERVAL_HOURS`. */
export const intervalHoursSchema = z
  .string()
  .regex(/^\d+(\.\d{1,2})?$/, { abort: true, error: 'Use at most 2 decimal places, such as 12.25' })
  .refine((hours) => new Decimal(hours).greaterThan(0), 'The interval must be more than 0 hours')
  .refine(
    (hours) => new Decimal(hours).lessThanOrEqualTo(MAX_INTERVAL_HOURS),
    `The interval can be up to ${MAX_INTERVAL_HOURS} hours`,
  );

const WARNING_RANGE_MESSAGE = 'Enter a whole number from 1 to 100';

export const bladeSetSchema = z.object({
  id: z.string().min(1),
  name: z
    .string()
    .trim()
    .min(1, 'Give the blade set a name')
    .max(MAX_BLADE_SET_NAME_LENGTH, `Shorten the name to ${MAX_BLADE_SET_NAME_LENGTH} characters`),
  intervalHours: intervalHoursSchema,
  warnAtPercent: z.int(WARNING_RANGE_MESSAGE).min(1, WARNING_RANGE_MESSAGE).max(100, WARNING_RANGE_MESSAGE),
  notifiedState: z.enum(BLADE_STATES),
  isRetired: z.boolean(),
  sortIndex: z.int().nonnegative(),
}) satisfies z.ZodType<BladeSet>;

export const grindSchema = z.object({
  id: z.string().min(1),
  bladeSetId: z.string().min(1),
  date: z.iso.date(),
  sameDayOrder: z.enum(SAME_DAY_ORDERS),
  recordIndex: z.int().nonnegative(),
  note: noteSchema,
}) satisfies z.ZodType<Grind>;
