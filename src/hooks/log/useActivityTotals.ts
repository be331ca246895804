import { useCallback } from 'react';

import type { DateRange } from '../../domain/log/calendar';
import type { ActivityTotal } from '../../domain/log/summary';
import type { Database } from '../../services/database/database';
import { listActivityTotals } from '../../services/database/repositories/statsRepository';
import { useDatabaseQuery } from '../common/useDatabaseQuery';

/** `range` must be stable. */
export function useActivityTotals(range: DateRange): ActivityTotal[] {
  const query = useCallback((database: Database) => listActivityTotals(database, range), [range]);
  return useDatabaseQuery('log', query);
}
