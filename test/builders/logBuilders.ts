import type { Activity, Session, TypeKind } from '../../src/domain/log/types';
import type { Database } from '../../src/services/database/database';
import { readNextRecordIndex } from '../../src/services/database/repositories/recordIndex';
import { insertSessions } from '../../src/services/database/repositories/sessionRepository';
import { listTypes } from '../../src/services/database/repositories/typeRepository';
import { bladeSets } from '../../src/services/database/schema/logTables';

let idCount = 0;

export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  return { id: `activity-${(idCount += 1)}`, activityTypeId: 'activity-type', minutes: 15, note: '', ...overrides };
}

/** A 60-minute session on Monday 15 March 2027, the fake clock's date. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: `session-${(idCount += 1)}`,
    date: '2027-03-15',
    startTime: '07:00',
    endTime: '08:00',
    iceMinutes: 0,
    sessionTypeId: 'session-type',
    rink: '',
    cost: null,
    note: '',
    bladeSetId: null,
    recordIndex: 0,
    activities: [],
    ...overrides,
  };
}

export function getTypeId(database: Database, kind: TypeKind, name: string): string {
  const type = listTypes(database, kind).find((candidate) => candidate.name === name);
  if (type === undefined) throw new Error(`no ${kind} type is named ${name}`);
  return type.id;
}

/** Stores a session as the next record. It is a Patch on the first blade set unless `overrides` says otherwise. */
export function storeSession(database: Database, overrides: Partial<Session> = {}): Session {
  const session = buildSession({
    sessionTypeId: overrides.sessionTypeId ?? getTypeId(database, 'session', 'Patch'),
    bladeSetId: database.select().from(bladeSets).orderBy(bladeSets.sortIndex).get()?.id ?? null,
    recordIndex: readNextRecordIndex(database),
    ...overrides,
  });
  insertSessions(database, [session]);
  return session;
}
