import { createSelector } from '@reduxjs/toolkit';

import type { ProgramElement } from '../domain/program/types';
import type { ElementScore } from '../domain/scoring/types';
import { selectElements, selectProgram, selectVisibleEntries } from './editorSelectors';
import { selectProgramScore } from './scoreSelectors';
import type { RootState } from './store';

/** An entry without its contents, so that an edit of a level, grade or note leaves the list's data equal. */
export interface EntryOutline {
  id: string;
  number: number;
  memberIds: string[];
}

export const selectEntryOutlines = createSelector([selectVisibleEntries], (entries): EntryOutline[] =>
  entries.map(({ id, number, members }) => ({ id, number, memberIds: members.map((member) => member.id) })),
);

const selectElementsById = createSelector(
  [selectElements],
  (elements) => new Map(elements.map((element) => [element.id, element])),
);

export function selectElement(state: RootState, elementId: string): ProgramElement | undefined {
  return selectElementsById(state).get(elementId);
}

/** The grade that the element shows: its group's under ISU rules, and otherwise its own. */
export function selectDisplayedGoe(state: RootState, elementId: string): number {
  const source =
    selectProgram(state).scoringRules === 'isu'
      ? selectElementScore(state, elementId)
      : selectElement(state, elementId);
  return source?.goe ?? 0;
}

/** Undefined for an unscored step. */
export function selectElementScore(state: RootState, elementId: string): ElementScore | undefined {
  return selectProgramScore(state).elementScores.get(elementId);
}
