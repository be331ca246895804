import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/** Keeps a statement on the widest table under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/** Inserts any number of `rows`, including none. Call it inside a transaction. */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): void {
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    database
      .insert(table)
      .values(rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT))
      .run();
  }
}
