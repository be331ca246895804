import { createSelector } from '@reduxjs/toolkit';

import { catalog } from '../data/catalog';
import type { ScoringRules } from '../domain/program/types';
import { scoreProgram } from '../domain/scoring/scoreProgram';
import type { ProgramScore } from '../domain/scoring/types';
import { selectElements, selectProgram } from './editorSelectors';
import type { RootState } from './store';

export const selectSimpleScore = createSelector([selectElements], (elements) =>
  scoreProgram(catalog, elements, 'simple'),
);

export const selectIsuScore = createSelector([selectElements], (elements) => scoreProgram(catalog, elements, 'isu'));

export function selectScoreByRules(state: RootState, rules: ScoringRules): ProgramScore {
  return rules === 'isu' ? selectIsuScore(state) : selectSimpleScore(state);
}

/** The score of the open program under its own rule set. */
export function selectProgramScore(state: RootState): ProgramScore {
  return selectScoreByRules(state, selectProgram(state).scoringRules);
}
