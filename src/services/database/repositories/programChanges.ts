import { eq, inArray, sql } from 'drizzle-orm';

import { diffList, getChangedFields, type ListDiff } from '../../../domain/program/diffList';
import { createOutline } from '../../../domain/program/outline';
import type { Program } from '../../../domain/program/types';
import type { Database } from '../database';
import { insertRows } from '../insertRows';
import { programElements, programs, strokes } from '../schema/programTables';

type ProgramContent = Pick<Program, 'strokes' | 'elements'>;

function writeRemovalsAndMoves(
  transaction: Database,
  table: typeof strokes | typeof programElements,
  { removedIds, movedIdsByOffset }: ListDiff<{ id: string }>,
): void {
  if (removedIds.length > 0) transaction.delete(table).where(inArray(table.id, removedIds)).run();
  for (const [offset, ids] of movedIdsByOffset) {
    transaction
      .update(table)
      .set({ position: sql`${table.position} + ${offset}` })
      .where(inArray(table.id, ids))
      .run();
  }
}

/** Writes the strokes and elements of `program` that differ from `savedContent`. Call it inside a transaction. */
export function writeProgramContent(transaction: Database, savedContent: ProgramContent, program: Program): void {
  const programId = program.id;

  const strokeDiff = diffList(savedContent.strokes, program.strokes);
  writeRemovalsAndMoves(transaction, strokes, strokeDiff);
  for (const { id, fields } of strokeDiff.updates) {
    const outline = fields.points && createOutline(fields.points);
    transaction
      .update(strokes)
      .set({ ...fields, outline })
      .where(eq(strokes.id, id))
      .run();
  }
  insertRows(
    transaction,
    strokes,
    strokeDiff.additions.map(({ item, position }) => ({
      ...item,
      programId,
      position,
      outline: createOutline(item.points),
    })),
  );

  const elementDiff = diffList(savedContent.elements, program.elements);
  writeRemovalsAndMoves(transaction, programElements, elementDiff);
  for (const { id, fields } of elementDiff.updates) {
    transaction.update(programElements).set(fields).where(eq(programElements.id, id)).run();
  }
  insertRows(
    transaction,
    programElements,
    elementDiff.additions.map(({ item, position }) => ({ ...item, programId, position })),
  );
}

/** Writes, in one transaction, only the rows and columns in which `program` differs from `savedProgram`. */
export function saveProgramChanges(database: Database, savedProgram: Program, program: Program): void {
  const { strokes: _strokes, elements: _elements, ...changedDetails } = getChangedFields(savedProgram, program);
  database.transaction((transaction) => {
    if (Object.keys(changedDetails).length > 0) {
      transaction.update(programs).set(changedDetails).where(eq(programs.id, program.id)).run();
    }
    writeProgramContent(transaction, savedProgram, program);
  });
}
