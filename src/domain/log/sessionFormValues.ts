import { z } from 'zod';

import { getSessionMinutes } from './duration';
import type { BladeSet, LogType, Session, TypeKind } from './types';

/** The form as typed, valid or not. It is also the shape of a stored draft. */
export const sessionDraftSchema = z.object({
  date: z.iso.date(),
  sessionTypeId: z.string(),
  startTime: z.string(),
  endTime: z.string(),
  iceMinutes: z.string(),
  rink: z.string(),
  cost: z.string(),
  bladeSetId: z.string().nullable(),
  note: z.string(),
  activities: z.array(z.object({ activityTypeId: z.string(), minutes: z.string(), note: z.string() })),
});

export type SessionFormValues = z.infer<typeof sessionDraftSchema>;

/** The fields that a new session copies from an earlier one. */
export const PREFILLED_FIELDS = ['startTime', 'endTime', 'rink', 'cost', 'bladeSetId'] as const;

export type PrefilledValues = Pick<SessionFormValues, (typeof PREFILLED_FIELDS)[number]>;

type LastSession = Omit<Session, 'activities'>;

/** The blade set is that of `lastSession` while it is in use, and otherwise the first one in use. */
export function getPrefilledValues(lastSession: LastSession | undefined, bladeSets: BladeSet[]): PrefilledValues {
  const activeSets = bladeSets.filter((bladeSet) => !bladeSet.isRetired);
  const bladeSet = activeSets.find(({ id }) => id === lastSession?.bladeSetId) ?? activeSets.at(0);
  return {
    startTime: lastSession?.startTime ?? '',
    endTime: lastSession?.endTime ?? '',
    rink: lastSession?.rink ?? '',
    cost: lastSession?.cost ?? '',
    bladeSetId: bladeSet?.id ?? null,
  };
}

export function createNewFormValues(
  today: string,
  lastSession: LastSession | undefined,
  sessionTypes: LogType[],
  bladeSets: BladeSet[],
): SessionFormValues {
  return {
    date: today,
    sessionTypeId: lastSession?.sessionTypeId ?? sessionTypes.at(0)?.id ?? '',
    ...getPrefilledValues(lastSession, bladeSets),
    iceMinutes: '',
    note: '',
    activities: [],
  };
}

/** Ice time that fills the session is shown blank, so that it follows a change to the times. */
export function toFormValues(session: Session): SessionFormValues {
  const { id: _id, recordIndex: _recordIndex, ...details } = session;
  return {
    ...details,
    iceMinutes: session.iceMinutes === getSessionMinutes(session) ? '' : String(session.iceMinutes),
    cost: session.cost ?? '',
    activities: session.activities.map(({ activityTypeId, minutes, note }) => ({
      activityTypeId,
      minutes: minutes === 0 ? '' : String(minutes),
      note,
    })),
  };
}

/** Replaces each reference in `draft` to a type or blade set that has been removed since the draft was stored. */
export function repairDraft(
  draft: SessionFormValues,
  types: Record<TypeKind, LogType[]>,
  bladeSets: BladeSet[],
): SessionFormValues {
  const resolveId = (id: string, records: { id: string }[]): string | undefined =>
    (records.find((record) => record.id === id) ?? records.at(0))?.id;

  return {
    ...draft,
    sessionTypeId: resolveId(draft.sessionTypeId, types.session) ?? '',
    bladeSetId: draft.bladeSetId === null ? null : (resolveId(draft.bladeSetId, bladeSets) ?? null),
    activities: draft.activities.flatMap((activity) => {
      const activityTypeId = resolveId(activity.activityTypeId, types.activity);
      return activityTypeId === undefined ? [] : [{ ...activity, activityTypeId }];
    }),
  };
}
