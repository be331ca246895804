import type { Database as SqlJsDatabase, InitSqlJsStatic, Statement } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/services/database/database';

// This build embeds its WebAssembly and has no type declarations of its own.
const initSqlJs: InitSqlJsStatic = require('sql.js/dist/sql-wasm-inline.js');

export interface SqlJsConnection extends SqlConnection {
  /** Called before each statement runs. A test records statements with it, or throws to inject a failure. */
  onStatement?: (source: string) => void;
  /** Returns the database file. */
  exportBytes(): Uint8Array;
}

function readRows<Row>(
  engine: SqlJsDatabase,
  source: string,
  params: SqlValue[],
  readRow: (statement: Statement) => Row,
): Row[] {
  const statement = engine.prepare(source, params);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(readRow(statement));
    return rows;
  } finally {
    statement.free();
  }
}

/** Opens an in-memory SQLite database, empty or from `bytes`, behind expo-sqlite's synchronous interface. */
export async function createSqlJsConnection(bytes?: Uint8Array): Promise<SqlJsConnection> {
  const engine = new (await initSqlJs()).Database(bytes);

  const connection: SqlJsConnection = {
    prepareSync: (source) => ({
      executeSync(params) {
        connection.onStatement?.(source);
        const rows = readRows(engine, source, params, (statement) => statement.getAsObject());
        return {
          changes: engine.getRowsModified(),
          lastInsertRowId: 0,
          getAllSync: () => rows,
          getFirstSync: () => rows[0] ?? null,
        };
      },
      executeForRawResultSync(params) {
        connection.onStatement?.(source);
        const rows = readRows(engine, source, params, (statement) => statement.get());
        return { getAllSync: () => rows };
      },
    }),
    exportBytes() {
      const exportedBytes = engine.export();
      // sql.js reopens the database to export it, which resets the connection's pragmas.
      engine.run('pragma foreign_keys = on');
      return exportedBytes;
    },
  };
  return connection;
}
