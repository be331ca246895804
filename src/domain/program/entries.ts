import { isVisibleInView } from './disciplines';
import type { Partner, ProgramElement } from './types';

/** One element, or one group of elements: the unit that has a number, a marker and a start time. */
export interface ProgramEntry {
  /** The id of the first member. */
  id: string;
  number: number;
  partner: Partner;
  members: ProgramElement[];
}

/**
 * Returns the entries that show in `partnerView`. As on a dance chart, each partner's steps are numbered separately and
 * a shared entry follows the higher count, so an entry has the same number in every view.
 */
export function listEntries(elements: ProgramElement[], partnerView: Partner = 'both'): ProgramEntry[] {
  const entries: ProgramEntry[] = [];
  const counts = { man: 0, lady: 0 };

  for (const element of elements) {
    const previousEntry = entries.at(-1);
    if (element.groupId !== null && previousEntry?.members[0].groupId === element.groupId) {
      previousEntry.members.push(element);
      continue;
    }
    const { partner } = element;
    const number = (partner === 'both' ? Math.max(counts.man, counts.lady) : counts[partner]) + 1;
    if (partner !== 'lady') counts.man = number;
    if (partner !== 'man') counts.lady = number;
    entries.push({ id: element.id, number, partner, members: [element] });
  }

  return entries.filter((entry) => isVisibleInView(entry.partner, partnerView));
}

/** Applies `changes` to the elements with those ids and shares every other element. */
export function updateElements(
  elements: ProgramElement[],
  changes: ReadonlyMap<string, Partial<ProgramElement>>,
): ProgramElement[] {
  return elements.map((element) => (changes.has(element.id) ? { ...element, ...changes.get(element.id) } : element));
}
