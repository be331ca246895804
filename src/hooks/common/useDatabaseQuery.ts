import { useMemo } from 'react';

import type { Database } from '../../services/database/database';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import type { RootState } from '../../state/store';

/** Runs `query` during render, and again when `query` changes or `area` is invalidated. `query` must be stable. */
export function useDatabaseQuery<Result>(
  area: keyof RootState['revisions'],
  query: (database: Database) => Result,
): Result {
  const dispatch = useAppDispatch();
  const revision = useAppSelector((state) => state.revisions[area]);
  const snapshot = useMemo(
    () => ({ revision, result: dispatch((_dispatch, _getState, { database }) => query(database)) }),
    [dispatch, query, revision],
  );
  return snapshot.result;
}
