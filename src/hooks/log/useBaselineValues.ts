import { useCallback, useState } from 'react';

import { createNewFormValues, type SessionFormValues, toFormValues } from '../../domain/log/sessionFormValues';
import type { Database } from '../../services/database/database';
import { listBladeSets } from '../../services/database/repositories/bladeSetRepository';
import { readLastSession, readSession } from '../../services/database/repositories/sessionRepository';
import { listTypes } from '../../services/database/repositories/typeRepository';
import { useDatabaseQuery } from '../common/useDatabaseQuery';
import { useToday } from '../common/useToday';

/** Returns the values of an unchanged form: the stored session's, or the defaults of a new one. It follows type merges. */
export function useBaselineValues(sessionId: string | undefined): SessionFormValues {
  const [openingDate] = useState(useToday());
  const query = useCallback(
    (database: Database) => {
      const session = sessionId === undefined ? undefined : readSession(database, sessionId);
      if (session !== undefined) return toFormValues(session);
      const lastSession = readLastSession(database, openingDate);
      return createNewFormValues(openingDate, lastSession, listTypes(database, 'session'), listBladeSets(database));
    },
    [sessionId, openingDate],
  );
  return useDatabaseQuery('log', query);
}
