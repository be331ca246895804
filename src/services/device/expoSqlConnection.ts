import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection } from '../database/database';

const DATABASE_NAME = 'rinktrace.db';

// Drizzle's driver prepares a statement for every query and never finalizes it, which leaks native memory. This
// connection defers the preparation to the execution and finalizes the statement once its rows are read.
function wrapDatabase(database: SQLiteDatabase): SqlConnection {
  function runStatement<Result>(source: string, execute: (statement: SQLiteStatement) => Result): Result {
    const statement = database.prepareSync(source);
    try {
      return execute(statement);
    } finally {
      statement.finalizeSync();
    }
  }

  return {
    prepareSync: (source) => ({
      executeSync: (params) =>
        runStatement(source, (statement) => {
          const result = statement.executeSync(params);
          const rows = result.getAllSync();
          const { changes, lastInsertRowId } = result;
          return { changes, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
        }),
      executeForRawResultSync(params) {
        const rows = runStatement(source, (statement) => statement.executeForRawResultSync(params).getAllSync());
        return { getAllSync: () => rows };
      },
    }),
  };
}

/** Returns a function that opens the database on its first successful call and then returns the same connection. */
export function createExpoConnectionOpener(): () => SqlConnection {
  let connection: SqlConnection | undefined;
  return () => (connection ??= wrapDatabase(openDatabaseSync(DATABASE_NAME)));
}
