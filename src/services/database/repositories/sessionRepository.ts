import { and, count, desc, eq, getTableColumns, lte, max, ne, type SQL } from 'drizzle-orm';

import type { Activity, Session } from '../../../domain/log/types';
import { normalizeText } from '../../../domain/text/normalizeText';
import type { Database } from '../database';
import { insertRows } from '../insertRows';
import { activities, sessions } from '../schema/logTables';
import { updateTypes } from './typeRepository';

const { searchText: _searchText, ...SESSION_COLUMNS } = getTableColumns(sessions);

export const NEWEST_SESSION_FIRST = [desc(sessions.date), desc(sessions.startTime), desc(sessions.recordIndex)];

function readSessions(database: Database, condition?: SQL): Session[] {
  const { id, activityTypeId, minutes, note, sessionId, position } = activities;
  const activityRows = database
    .select({ sessionId, id, activityTypeId, minutes, note })
    .from(activities)
    .innerJoin(sessions, eq(sessions.id, sessionId))
    .where(condition)
    .orderBy(position)
    .all();
  const sessionRows = database
    .select(SESSION_COLUMNS)
    .from(sessions)
    .where(condition)
    .orderBy(sessions.recordIndex)
    .all();

  const activitiesBySession = new Map(sessionRows.map((row): [string, Activity[]] => [row.id, []]));
  for (const { sessionId: ownerId, ...activity } of activityRows) activitiesBySession.get(ownerId)?.push(activity);
  return sessionRows.map((row) => ({ ...row, activities: activitiesBySession.get(row.id) ?? [] }));
}

/** Returns every session with its activities, in recording order. */
export function readAllSessions(database: Database): Session[] {
  return readSessions(database);
}

export function readSession(database: Database, sessionId: string): Session | undefined {
  return readSessions(database, eq(sessions.id, sessionId))[0];
}

/** Returns the latest session up to `today`, or else the latest planned one, optionally of one type only. */
export function readLastSession(
  database: Database,
  today: string,
  sessionTypeId?: string,
): Omit<Session, 'activities'> | undefined {
  const hasType = sessionTypeId === undefined ? undefined : eq(sessions.sessionTypeId, sessionTypeId);
  const readLatest = (condition?: SQL) =>
    database
      .select(SESSION_COLUMNS)
      .from(sessions)
      .where(condition)
      .orderBy(...NEWEST_SESSION_FIRST)
      .limit(1)
      .get();
  return readLatest(and(hasType, lte(sessions.date, today))) ?? readLatest(hasType);
}

/** Returns the distinct rink names, most recently visited first. */
export function listRinks(database: Database): string[] {
  return database
    .select({ rink: sessions.rink })
    .from(sessions)
    .where(ne(sessions.rink, ''))
    .groupBy(sessions.rink)
    .orderBy(desc(max(sessions.date)), desc(count()))
    .all()
    .map(({ rink }) => rink);
}

/** Inserts `newSessions` with their activities. Call it inside a transaction. */
export function insertSessions(database: Database, newSessions: Session[]): void {
  const sessionRows = newSessions.map(({ activities: _activities, ...session }) => ({
    ...session,
    searchText: normalizeText(`${session.rink} ${session.note}`),
  }));
  const activityRows = newSessions.flatMap((session) =>
    session.activities.map((activity, position) => ({
      ...activity,
      sessionId: session.id,
      position,
      searchText: normalizeText(activity.note),
    })),
  );
  insertRows(database, sessions, sessionRows);
  insertRows(database, activities, activityRows);
}

export function deleteSession(database: Database, sessionId: string): void {
  database.delete(sessions).where(eq(sessions.id, sessionId)).run();
}

/** Inserts or replaces `session` and marks its types as used at the ISO instant `savedAt`, in one transaction. */
export function writeSession(database: Database, session: Session, savedAt: string): void {
  const activityTypeIds = session.activities.map((activity) => activity.activityTypeId);
  database.transaction((transaction) => {
    deleteSession(transaction, session.id);
    insertSessions(transaction, [session]);
    updateTypes(transaction, 'session', [session.sessionTypeId], { lastUsedAt: savedAt });
    updateTypes(transaction, 'activity', activityTypeIds, { lastUsedAt: savedAt });
  });
}
