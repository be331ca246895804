import { z } from 'zod';

import { getSessionMinutes, MINUTES_PER_DAY } from './duration';
import { MAX_ACTIVITY_COUNT, MAX_TYPE_NAME_LENGTH } from './limits';
import { noteSchema, rinkSchema } from './textSchemas';
import type { LogType, Session } from './types';

const idSchema = z.string().min(1);
const timeSchema = z.iso.time({ precision: -1 });
const minutesSchema = z.int().min(0).max(MINUTES_PER_DAY);

export const storedTypeSchema: z.ZodType<LogType> = z.object({
  id: idSchema,
  name: z.string().trim().min(1).max(MAX_TYPE_NAME_LENGTH),
  lastUsedAt: z.iso.datetime().nullable(),
  sortIndex: z.int().min(0),
});

export const storedSessionSchema: z.ZodType<Session> = z
  .object({
    id: idSchema,
    date: z.iso.date(),
    startTime: timeSchema,
    endTime: timeSchema,
    iceMinutes: minutesSchema,
    sessionTypeId: idSchema,
    rink: rinkSchema,
    cost: z
      .string()
      .regex(/^\d{1,6}(\.\d{1,2})?$/)
      .nullable(),
    note: noteSchema,
    bladeSetId: idSchema.nullable(),
    recordIndex: z.int().min(0),
    activities: z
      .array(z.object({ id: idSchema, activityTypeId: idSchema, minutes: minutesSchema, note: noteSchema }))
      .max(MAX_ACTIVITY_COUNT),
  })
  .refine((session) => getSessionMinutes(session) > 0, {
    path: ['endTime'],
    message: 'endTime must be after startTime',
  })
  .refine((session) => session.iceMinutes <= getSessionMinutes(session), {
    path: ['iceMinutes'],
    message: 'iceMinutes must not exceed the session length',
  });
