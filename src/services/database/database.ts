import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { SQLiteDatabase } from 'expo-sqlite';

import migrations from './migrations/migrations';

export type SqlValue = string | number | null;

export interface SqlRunResult {
  changes: number;
  lastInsertRowId: number;
}

/** The part of an expo-sqlite statement that drizzle's driver calls. */
export interface SqlStatement {
  executeSync(params: SqlValue[]): SqlRunResult & { getAllSync(): unknown[]; getFirstSync(): unknown };
  executeForRawResultSync(params: SqlValue[]): { getAllSync(): unknown[] };
}

export interface SqlConnection {
  prepareSync(source: string): SqlStatement;
}

/** The database, or a transaction on it. All access is synchronous, so statements never interleave. */
export type Database = BaseSQLiteDatabase<'sync', SqlRunResult>;

export class NewerDatabaseError extends Error {
  name = 'NewerDatabaseError';
}

function assertSupportedVersion(database: Database): void {
  const [{ appliedTimestamp }] = database.all<{ appliedTimestamp: number }>(
    sql`select max(created_at) as appliedTimestamp from __drizzle_migrations`,
  );
  const bundledTimestamp = Math.max(...migrations.journal.entries.map((entry) => entry.when));
  if (appliedTimestamp > bundledTimestamp) {
    throw new NewerDatabaseError(
      `applied migration timestamp ${appliedTimestamp} exceeds the latest bundled timestamp ${bundledTimestamp}`,
    );
  }
}

/** Configures `connection` and applies pending migrations. It never resets a database that it cannot open. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const database = drizzle(connection as SQLiteDatabase);
  database.all(sql`pragma journal_mode = wal`);
  database.run(sql`pragma foreign_keys = on`);
  // The migrator skips every migration older than the last applied one, so it leaves a newer database untouched.
  await migrate(database, migrations);
  assertSupportedVersion(database);
  return database;
}
