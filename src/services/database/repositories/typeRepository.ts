import { count, eq, inArray } from 'drizzle-orm';

import type { LogType, TypeKind } from '../../../domain/log/types';
import type { Database } from '../database';
import { insertRows } from '../insertRows';
import { activities, activityTypes, sessions, sessionTypes } from '../schema/logTables';

const TYPE_TABLES = { session: sessionTypes, activity: activityTypes };
const REFERENCE_COLUMNS = { session: sessions.sessionTypeId, activity: activities.activityTypeId };

/** Returns the types of `kind` in creation order. */
export function listTypes(database: Database, kind: TypeKind): LogType[] {
  const table = TYPE_TABLES[kind];
  return database.select().from(table).orderBy(table.sortIndex).all();
}

export function insertTypes(database: Database, kind: TypeKind, types: LogType[]): void {
  insertRows(database, TYPE_TABLES[kind], types);
}

export function updateTypes(
  database: Database,
  kind: TypeKind,
  typeIds: string[],
  changes: Partial<Pick<LogType, 'name' | 'lastUsedAt'>>,
): void {
  const table = TYPE_TABLES[kind];
  database.update(table).set(changes).where(inArray(table.id, typeIds)).run();
}

/** Returns the number of sessions or activities that have the type. */
export function countTypeUses(database: Database, kind: TypeKind, typeId: string): number {
  const column = REFERENCE_COLUMNS[kind];
  const [{ useCount }] = database.select({ useCount: count() }).from(column.table).where(eq(column, typeId)).all();
  return useCount;
}

/** A foreign key makes this throw while the type is in use. */
export function deleteType(database: Database, kind: TypeKind, typeId: string): void {
  const table = TYPE_TABLES[kind];
  database.delete(table).where(eq(table.id, typeId)).run();
}

/** Moves every record of `source` to `target` and deletes `source`, in one transaction. */
export function mergeTypes(database: Database, kind: TypeKind, source: LogType, target: LogType): void {
  database.transaction((transaction) => {
    const isSourceRecord = eq(REFERENCE_COLUMNS[kind], source.id);
    if (kind === 'session') {
      transaction.update(sessions).set({ sessionTypeId: target.id }).where(isSourceRecord).run();
    } else {
      transaction.update(activities).set({ activityTypeId: target.id }).where(isSourceRecord).run();
    }
    if ((source.lastUsedAt ?? '') > (target.lastUsedAt ?? '')) {
      updateTypes(transaction, kind, [target.id], { lastUsedAt: source.lastUsedAt });
    }
    deleteType(transaction, kind, source.id);
  });
}
