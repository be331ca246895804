import { and, eq } from 'drizzle-orm';

import type { BladeSet, BladeState } from '../../../domain/log/types';
import type { Database } from '../database';
import { insertRows } from '../insertRows';
import { bladeSets } from '../schema/logTables';

/** Returns every blade set in creation order, including retired ones. */
export function listBladeSets(database: Database): BladeSet[] {
  return database.select().from(bladeSets).orderBy(bladeSets.sortIndex).all();
}

export function insertBladeSets(database: Database, newBladeSets: BladeSet[]): void {
  insertRows(database, bladeSets, newBladeSets);
}

export function updateBladeSet(database: Database, bladeSetId: string, changes: Partial<Omit<BladeSet, 'id'>>): void {
  database.update(bladeSets).set(changes).where(eq(bladeSets.id, bladeSetId)).run();
}

export function readNotifiedState(database: Database, bladeSetId: string): BladeState {
  const row = database.select().from(bladeSets).where(eq(bladeSets.id, bladeSetId)).get();
  if (row === undefined) throw new Error(`no blade set has the id ${bladeSetId}`);
  return row.notifiedState;
}

/** Stores `nextState` only if the set's `notifiedState` still equals `expectedState`. */
export function replaceNotifiedState(
  database: Database,
  bladeSetId: string,
  expectedState: BladeState,
  nextState: BladeState,
): void {
  database
    .update(bladeSets)
    .set({ notifiedState: nextState })
    .where(and(eq(bladeSets.id, bladeSetId), eq(bladeSets.notifiedState, expectedState)))
    .run();
}
