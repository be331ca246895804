import { eq } from 'drizzle-orm';

import type { BladeSet } from '../../../domain/log/types';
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
