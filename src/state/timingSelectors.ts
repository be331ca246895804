import { createSelector } from '@reduxjs/toolkit';

import { listVisibleStrokes } from '../domain/pattern/skatingPath';
import { listEntries } from '../domain/program/entries';
import { findTimingFlags } from '../domain/timing/flags';
import { getPatternHint } from '../domain/timing/patternHint';
import { selectPartnerView, selectProgram, selectStrokes, selectVisibleEntries } from './editorSelectors';

/** Covers both partners in every view, because a shared entry must follow the steps of each. */
export const selectTimingFlags = createSelector([selectProgram], (program) =>
  findTimingFlags(program, listEntries(program.elements)),
);

export const selectPatternHint = createSelector(
  [selectStrokes, selectPartnerView, selectVisibleEntries],
  (strokes, partnerView, entries) => getPatternHint(listVisibleStrokes(strokes, partnerView), entries),
);
