import { z } from 'zod';

import { RefusalError } from '../RefusalError';
import { createParsedTextSchema } from '../text/createParsedTextSchema';
import { getEfficiencyPercent, getSessionMinutes } from './duration';
import { parseCost } from './money';
import { parseMinutes } from './parseMinutes';
import { parseTime } from './parseTime';
import type { SessionFormValues } from './sessionFormValues';
import { noteSchema, rinkSchema } from './textSchemas';
import type { Activity, Session } from './types';

/** A valid form: a session without its identifiers. */
export interface SessionDetails extends Omit<Session, 'id' | 'recordIndex' | 'activities'> {
  activities: Omit<Activity, 'id'>[];
}

function parseRequiredTime(text: string): string {
  const time = parseTime(text);
  if (time === null) throw new RefusalError('Enter a time, such as 7.30 or 19.30');
  return time;
}

const timeSchema = createParsedTextSchema(parseRequiredTime);
const minutesSchema = createParsedTextSchema(parseMinutes);

interface SessionDurations {
  startTime: string;
  endTime: string;
  iceMinutes: number | null;
  activities: { minutes: number | null }[];
}

/** Adds an issue for an end that is not after the start, or else for each duration that exceeds the session. */
function checkDurations(session: SessionDurations, context: z.RefinementCtx): void {
  const sessionMinutes = getSessionMinutes(session);
  if (sessionMinutes <= 0) {
    const advice = session.endTime === '00:00' ? 'For midnight, enter 23.59' : 'Times use the 24-hour clock';
    context.addIssue({ code: 'custom', path: ['endTime'], message: `End must be after the start. ${advice}` });
    return;
  }

  const durations = [
    { path: ['iceMinutes'], minutes: session.iceMinutes },
    ...session.activities.map(({ minutes }, index) => ({ path: ['activities', index, 'minutes'], minutes })),
  ];
  for (const { path, minutes } of durations) {
    if (typeof minutes === 'number' && minutes > sessionMinutes) {
      context.addIssue({ code: 'custom', path, message: `Cannot be longer than the session (${sessionMinutes} min)` });
    }
  }
}

export function createSessionFormSchema(currencySymbol: string): z.ZodType<SessionDetails, SessionFormValues> {
  return z
    .object({
      date: z.iso.date(),
      sessionTypeId: z.string().min(1, 'Choose a session type'),
      startTime: timeSchema,
      endTime: timeSchema,
      iceMinutes: minutesSchema,
      rink: rinkSchema,
      cost: createParsedTextSchema((text) => parseCost(text, currencySymbol)),
      bladeSetId: z.string().nullable(),
      note: noteSchema,
      activities: z.array(z.object({ activityTypeId: z.string(), minutes: minutesSchema, note: noteSchema })),
    })
    .superRefine(checkDurations, {
      // By default, an invalid cost would postpone these errors to the next attempt.
      when: ({ issues }) => !issues.some(({ path }) => path?.[0] === 'startTime' || path?.[0] === 'endTime'),
    })
    .transform((session) => ({
      ...session,
      iceMinutes: session.iceMinutes ?? getSessionMinutes(session),
      activities: session.activities.map((activity) => ({ ...activity, minutes: activity.minutes ?? 0 })),
    }));
}

/** Returns the length between two typed times, or null unless both are valid and in order. */
export function getTypedSessionMinutes(startText: string, endText: string): number | null {
  const startTime = parseTime(startText);
  const endTime = parseTime(endText);
  if (startTime === null || endTime === null || endTime <= startTime) return null;
  return getSessionMinutes({ startTime, endTime });
}

/** Returns the efficiency of a typed ice time, or null while it or `sessionMinutes` is invalid. */
export function getTypedEfficiencyPercent(iceText: string, sessionMinutes: number | null): number | null {
  const parsed = minutesSchema.safeParse(iceText);
  if (sessionMinutes === null || !parsed.success) return null;
  const iceMinutes = parsed.data ?? sessionMinutes;
  return iceMinutes > sessionMinutes ? null : getEfficiencyPercent(iceMinutes, sessionMinutes);
}
