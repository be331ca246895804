import { eq } from 'drizzle-orm';

import type { Grind } from '../../../domain/log/types';
import { normalizeText } from '../../../domain/text/normalizeText';
import type { Database } from '../database';
import { insertRows } from '../insertRows';
import { grinds } from '../schema/logTables';

const grindColumns = {
  id: grinds.id,
  bladeSetId: grinds.bladeSetId,
  date: grinds.date,
  sameDayOrder: grinds.sameDayOrder,
  recordIndex: grinds.recordIndex,
  note: grinds.note,
};

function addSearchText<Fields extends Pick<Grind, 'note'>>(fields: Fields): Fields & { searchText: string } {
  return { ...fields, searchText: normalizeText(fields.note) };
}

export function readAllGrinds(database: Database): Grind[] {
  return database.select(grindColumns).from(grinds).orderBy(grinds.recordIndex).all();
}

export function listGrinds(database: Database, bladeSetId: string): Grind[] {
  return database.select(grindColumns).from(grinds).where(eq(grinds.bladeSetId, bladeSetId)).all();
}

export function insertGrinds(database: Database, newGrinds: Grind[]): void {
  insertRows(database, grinds, newGrinds.map(addSearchText));
}

export function updateGrind(
  database: Database,
  grindId: string,
  changes: Pick<Grind, 'date' | 'sameDayOrder' | 'note'>,
): void {
  database.update(grinds).set(addSearchText(changes)).where(eq(grinds.id, grindId)).run();
}

export function deleteGrind(database: Database, grindId: string): void {
  database.delete(grinds).where(eq(grinds.id, grindId)).run();
}
