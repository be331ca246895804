import { randomUUID } from 'node:crypto';

import { parse } from 'csv-parse/sync';
import Decimal from 'decimal.js';
import { z } from 'zod';

import type { Catalog } from '../src/domain/catalog/types';
import { parseElements } from '../src/domain/notation/parseElements';
import { listEntries } from '../src/domain/program/entries';
import { MAX_GOE, MIN_GOE } from '../src/domain/program/limits';
import { DISCIPLINES, type ProgramElement } from '../src/domain/program/types';
import { RefusalError } from '../src/domain/RefusalError';
import { formatScore } from '../src/domain/scoring/formatScore';
import { roundScore, scoreEntry } from '../src/domain/scoring/scoreEntry';
import type { Score } from '../src/domain/scoring/types';

const MIN_JUDGE_COUNT = 3;

export interface ProtocolRow {
  lineNumber: number;
  fields: Partial<Record<string, string>>;
}

const textSchema = z.string('is missing').trim();

const figureSchema = textSchema
  .regex(/^\d+([.,]\d+)?(e[-+]?\d{1,2})?$/i, 'must be a number such as 5.90')
  .transform((text) => new Decimal(text.replace(',', '.')));

const gradesSchema = textSchema
  .transform((text) => text.replace(/−/g, '-').split(/\s+/).map(Number))
  .refine(
    (grades) =>
      grades.length >= MIN_JUDGE_COUNT &&
      grades.every((grade) => Number.isInteger(grade) && grade >= MIN_GOE && grade <= MAX_GOE),
    `must be at least ${MIN_JUDGE_COUNT} space-separated integers from ${MIN_GOE} to ${MAX_GOE}`,
  );

const rowSchema = z.object({
  discipline: textSchema.toLowerCase().pipe(z.enum(DISCIPLINES, `must be one of ${DISCIPLINES.join(', ')}`)),
  notation: textSchema,
  base_value: figureSchema,
  second_half_bonus: textSchema.pipe(z.stringbool('must be true or false')),
  judges_goe: gradesSchema,
  panel_score: figureSchema,
});

const REQUIRED_COLUMNS = Object.keys(rowSchema.shape);

function normalizeColumnName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** Reads comma-, semicolon- or tab-separated text whose first row names the columns. */
export function readProtocolRows(text: string): ProtocolRow[] {
  const delimiter = /[,;\t]/.exec(text)?.[0] ?? ',';
  const rows = parse<ProtocolRow, ProtocolRow['fields']>(text, {
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    columns: (header: string[]) => {
      const columnNames = header.map(normalizeColumnName);
      const missingNames = REQUIRED_COLUMNS.filter((name) => !columnNames.includes(name));
      if (missingNames.length > 0) {
        throw new Error(`The first row must be a UTF-8 header; it lacks the columns ${missingNames.join(', ')}`);
      }
      return columnNames;
    },
    on_record: (fields, { lines }) => ({ lineNumber: lines, fields }),
  });
  if (rows.length === 0) throw new Error('The file has no rows to check');
  return rows;
}

/** Scores `members` at each judge's grade, and averages the GOE points without the highest and the lowest. */
function scorePanel(catalog: Catalog, members: ProgramElement[], grades: number[]): Score {
  const judgeScores = grades.map((goe) =>
    scoreEntry(
      catalog,
      members.map((member) => ({ ...member, goe })),
      'isu',
    ),
  );
  const countedPoints = judgeScores
    .map((judgeScore) => judgeScore.goePoints)
    .sort((first, second) => first.comparedTo(second))
    .slice(1, -1);
  const goePoints = roundScore(Decimal.sum(...countedPoints).dividedBy(countedPoints.length));
  const { baseValue } = judgeScores[0];
  return { baseValue, goePoints, score: baseValue.plus(goePoints) };
}

function compareRow(catalog: Catalog, row: z.output<typeof rowSchema>): string | null {
  const notation = row.second_half_bonus ? `${row.notation} x` : row.notation;
  const entries = listEntries(parseElements(catalog, notation, row.discipline, randomUUID));
  if (entries.length !== 1) return `notation must be one element, received ${entries.length}`;

  const { baseValue, score } = scorePanel(catalog, entries[0].members, row.judges_goe);
  const differences = [
    { name: 'base value', calculated: baseValue, published: row.base_value },
    { name: 'score', calculated: score, published: row.panel_score },
  ]
    .filter(({ calculated, published }) => !calculated.equals(published))
    .map(
      ({ name, calculated, published }) => `${name} ${formatScore(calculated)}, published ${formatScore(published)}`,
    );
  return differences.length > 0 ? differences.join('; ') : null;
}

/** Returns why the row's published base value or score is not reproduced, or null if both are. */
export function checkProtocolRow(catalog: Catalog, fields: ProtocolRow['fields']): string | null {
  const { data: row, error } = rowSchema.safeParse(fields);
  if (error) {
    const columnName = String(error.issues[0].path[0]);
    return `${columnName} ${error.issues[0].message}, received "${fields[columnName] ?? ''}"`;
  }
  try {
    return compareRow(catalog, row);
  } catch (parseError) {
    if (parseError instanceof RefusalError) return parseError.message;
    throw parseError;
  }
}
