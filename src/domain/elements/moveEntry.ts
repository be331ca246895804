import { listEntries } from '../program/entries';
import type { Partner, Program } from '../program/types';

/**
 * Moves the entry to `targetIndex` among the entries of `partnerView`. It lands directly beside the entry that held that
 * index, so every other entry, hidden ones included, keeps its relative order. An out-of-range index changes nothing.
 */
export function moveEntry(program: Program, entryId: string, targetIndex: number, partnerView: Partner): Program {
  const entries = listEntries(program.elements, partnerView);
  const sourceIndex = entries.findIndex(({ id }) => id === entryId);
  if (sourceIndex === -1 || targetIndex === sourceIndex || targetIndex < 0 || targetIndex >= entries.length) {
    return program;
  }

  const movedMembers = entries[sourceIndex].members;
  const targetMembers = entries[targetIndex].members;
  const elements = program.elements.filter((element) => !movedMembers.includes(element));
  const insertionIndex = elements.indexOf(targetMembers[0]) + (targetIndex > sourceIndex ? targetMembers.length : 0);
  elements.splice(insertionIndex, 0, ...movedMembers);
  return { ...program, elements };
}
