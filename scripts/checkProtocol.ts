import { readFileSync } from 'node:fs';

import { catalog } from '../src/data/catalog';
import { checkProtocolRow, readProtocolRows } from './protocol';

const USAGE = 'Usage: npm run -s check:protocol -- FILE.csv';

/** Prints each mismatch in the protocol file at `path` and returns whether every row matches. */
function checkProtocolFile(path: string): boolean {
  const rows = readProtocolRows(readFileSync(path, 'utf8'));
  let matchCount = 0;
  for (const row of rows) {
    const mismatch = checkProtocolRow(catalog, row.fields);
    if (mismatch === null) matchCount += 1;
    else console.log(`line ${row.lineNumber}: ${row.fields.notation ?? '(no notation)'}: ${mismatch}`);
  }
  console.log(`${matchCount} of ${rows.length} rows match`);
  return matchCount === rows.length;
}

const paths = process.argv.slice(2);
try {
  if (paths.length !== 1) throw new Error(USAGE);
  process.exitCode = checkProtocolFile(paths[0]) ? 0 : 1;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
}
