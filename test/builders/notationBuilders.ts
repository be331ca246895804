import { catalog } from '../../src/data/catalog';
import { formatEntry } from '../../src/domain/notation/formatElement';
import { parseElements } from '../../src/domain/notation/parseElements';
import { listEntries } from '../../src/domain/program/entries';
import type { Discipline, ProgramElement } from '../../src/domain/program/types';

let idCount = 0;

export function createTestId(): string {
  idCount += 1;
  return `id-${idCount}`;
}

/** Builds elements from protocol notation, such as `3Lz+3T, FCSp4`. */
export function parseNotation(text: string, discipline: Discipline = 'single'): ProgramElement[] {
  return parseElements(catalog, text, discipline, createTestId);
}

export function formatNotation(elements: ProgramElement[]): string {
  return listEntries(elements)
    .map((entry) => formatEntry(catalog, entry.members))
    .join(', ');
}
