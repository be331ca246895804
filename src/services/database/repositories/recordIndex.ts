import { max } from 'drizzle-orm';

import type { Database } from '../database';
import { grinds, sessions } from '../schema/logTables';

/** Returns the next index in the recording order of sessions and grinds. Unlike a timestamp, it never ties. */
export function readNextRecordIndex(database: Database): number {
  const lastIndexes = [sessions, grinds].map(
    (table) =>
      database
        .select({ lastIndex: max(table.recordIndex) })
        .from(table)
        .get()?.lastIndex ?? 0,
  );
  return Math.max(...lastIndexes) + 1;
}
