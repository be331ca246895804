import { createSelector } from '@reduxjs/toolkit';

import { listEntries } from '../domain/program/entries';
import type { Partner, Program, ProgramElement, Stroke } from '../domain/program/types';
import type { RootState } from './store';

export function selectProgram(state: RootState): Program {
  if (state.editor.program === null) throw new Error('editor.program is null: dispatch openProgram first');
  return state.editor.program;
}

export const selectStrokes = (state: RootState): Stroke[] => selectProgram(state).strokes;
export const selectElements = (state: RootState): ProgramElement[] => selectProgram(state).elements;
export const selectPartnerView = (state: RootState): Partner => state.editor.partnerView;

export const selectVisibleEntries = createSelector([selectElements, selectPartnerView], listEntries);

/** The id of the visible entry that contains the selected element. */
export const selectSelectedEntryId = createSelector(
  [selectVisibleEntries, (state: RootState) => state.editor.selectedElementId],
  (entries, elementId) => entries.find((entry) => entry.members.some(({ id }) => id === elementId))?.id ?? null,
);
