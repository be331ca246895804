import { createSelector } from '@reduxjs/toolkit';

import { listPlacedEntries } from '../domain/pattern/markers';
import { listVisibleStrokes } from '../domain/pattern/skatingPath';
import type { ProgramEntry } from '../domain/program/entries';
import {
  selectPartnerView,
  selectProgram,
  selectSelectedEntryId,
  selectStrokes,
  selectVisibleEntries,
} from './editorSelectors';
import type { RootState } from './store';

export const selectVisibleStrokes = createSelector([selectStrokes, selectPartnerView], listVisibleStrokes);

export const selectPlacedEntries = createSelector(
  [selectStrokes, selectVisibleEntries, selectPartnerView],
  listPlacedEntries,
);

export const selectUnplacedEntries = createSelector([selectVisibleEntries], (entries) =>
  entries.filter(({ members }) => members[0].marker === null),
);

export const selectHasBackground = (state: RootState): boolean => selectProgram(state).backgroundPath !== null;

export const selectIsBackgroundPanelOpen = (state: RootState): boolean =>
  state.patternTools.panel === 'background' && selectHasBackground(state);

export function selectPlacingEntry(state: RootState): ProgramEntry | undefined {
  return selectUnplacedEntries(state).find(({ id }) => id === state.patternTools.placingEntryId);
}

export function selectSelectedPlacedEntry(state: RootState): ProgramEntry | undefined {
  const entryId = selectSelectedEntryId(state);
  return selectPlacedEntries(state).find(({ entry }) => entry.id === entryId)?.entry;
}
