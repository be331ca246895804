import { desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Program, ProgramDetails, ProgramElement, Stroke } from '../../../domain/program/types';
import type { Database } from '../database';
import { programElements, programs, strokes } from '../schema/programTables';
import { writeProgramContent } from './programChanges';

const { programId: _programId, position: _position, ...elementColumns } = getTableColumns(programElements);

/** Returns every program's details, most recently edited first. */
export function listProgramDetails(database: Database): ProgramDetails[] {
  return database
    .select()
    .from(programs)
    .orderBy(desc(programs.updatedAt), desc(sql`rowid`))
    .all();
}

function readElements(database: Database, programId: string): ProgramElement[] {
  return database
    .select(elementColumns)
    .from(programElements)
    .where(eq(programElements.programId, programId))
    .orderBy(programElements.position)
    .all();
}

function readStrokes(database: Database, programId: string, pointsColumn: 'points' | 'outline'): Stroke[] {
  return database
    .select({ id: strokes.id, partner: strokes.partner, colour: strokes.colour, points: strokes[pointsColumn] })
    .from(strokes)
    .where(eq(strokes.programId, programId))
    .orderBy(strokes.position)
    .all();
}

export function readProgram(database: Database, programId: string): Program {
  const details = database.select().from(programs).where(eq(programs.id, programId)).get();
  if (details === undefined) throw new Error(`no program has programId ${programId}`);
  return {
    ...details,
    strokes: readStrokes(database, programId, 'points'),
    elements: readElements(database, programId),
  };
}

export interface ProgramPreview {
  /** The strokes at thumbnail resolution. Marker point indexes do not apply to them. */
  outlines: Stroke[];
  elements: ProgramElement[];
}

export function readProgramPreview(database: Database, programId: string): ProgramPreview {
  return { outlines: readStrokes(database, programId, 'outline'), elements: readElements(database, programId) };
}

export function insertProgram(database: Database, program: Program): void {
  const { strokes: _strokes, elements: _elements, ...details } = program;
  database.transaction((transaction) => {
    transaction.insert(programs).values(details).run();
    writeProgramContent(transaction, { strokes: [], elements: [] }, program);
  });
}

export function updateProgramName(database: Database, programId: string, name: string, updatedAt: string): void {
  database.update(programs).set({ name, updatedAt }).where(eq(programs.id, programId)).run();
}

export function deleteProgram(database: Database, programId: string): void {
  database.delete(programs).where(eq(programs.id, programId)).run();
}

export function listReferencedMediaPaths(database: Database): string[] {
  return listProgramDetails(database)
    .flatMap((details) => [details.musicPath, details.backgroundPath])
    .filter((path) => path !== null);
}
