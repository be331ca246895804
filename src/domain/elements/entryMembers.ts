import { listEntries, type ProgramEntry } from '../program/entries';
import type { ProgramElement } from '../program/types';

export function containsElement(entry: ProgramEntry, elementId: string): boolean {
  return entry.members.some(({ id }) => id === elementId);
}

/** Returns the members of the entry that contains the element, in list order. */
export function getEntryMembers(elements: ProgramElement[], elementId: string): ProgramElement[] {
  const entry = listEntries(elements).find((candidate) => containsElement(candidate, elementId));
  if (!entry) throw new Error(`elementId must be the id of an element in elements, received ${elementId}`);
  return entry.members;
}

/** Returns the members of the entry after the one that contains the element, or none at the end of the list. */
export function getNextEntryMembers(elements: ProgramElement[], elementId: string): ProgramElement[] {
  const entries = listEntries(elements);
  return entries.at(entries.findIndex((entry) => containsElement(entry, elementId)) + 1)?.members ?? [];
}
