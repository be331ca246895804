import { useCallback } from 'react';

import type { ScoringRules } from '../../domain/program/types';
import { type ProgramSummary, readProgramSummary } from '../../state/programSummary';
import { useDatabaseQuery } from '../common/useDatabaseQuery';

/** Each card reads its own content, so the list's cost follows the cards on screen and not the programs stored. */
export function useProgramSummary(programId: string, rules: ScoringRules): ProgramSummary {
  return useDatabaseQuery(
    'programs',
    useCallback((database) => readProgramSummary(database, programId, rules), [programId, rules]),
  );
}
