import { useCallback } from 'react';

import { type ProgramPreview, readProgramPreview } from '../../services/database/repositories/programRepository';
import { useDatabaseQuery } from '../common/useDatabaseQuery';

/** Each card reads its own content, so the list's cost follows the cards on screen and not the programs stored. */
export function useProgramPreview(programId: string): ProgramPreview {
  return useDatabaseQuery(
    'programs',
    useCallback((database) => readProgramPreview(database, programId), [programId]),
  );
}
