import { get, set } from 'idb-keyval';

import type { SqlConnection } from '../../src/services/database/database';
import { createSqlJsConnection } from '../../test/fakes/sqlJsConnection';

const STORAGE_KEY = 'database';
const WRITE_STATEMENT = /^\s*(insert|update|delete)/i;

declare global {
  /** Set it in the browser console or a browser test to make every write fail. */
  var shouldFailWrites: boolean | undefined;
}

/** SQLite in memory, copied to IndexedDB after each write so that it survives a reload. */
export async function createPreviewConnection(): Promise<SqlConnection> {
  const connection = await createSqlJsConnection(await get<Uint8Array>(STORAGE_KEY));
  let isCopyScheduled = false;

  connection.onStatement = (source) => {
    if (!WRITE_STATEMENT.test(source)) return;
    if (globalThis.shouldFailWrites) throw new Error('database or disk is full');
    if (isCopyScheduled) return;
    isCopyScheduled = true;
    // Transactions are synchronous, so a microtask always runs after the commit.
    queueMicrotask(() => {
      isCopyScheduled = false;
      void set(STORAGE_KEY, connection.exportBytes());
    });
  };
  return connection;
}
