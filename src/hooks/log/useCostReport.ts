import { useCallback } from 'react';

import type { DateRange } from '../../domain/log/calendar';
import type { CostReport } from '../../domain/log/summary';
import type { Database } from '../../services/database/database';
import { readCostReport } from '../../services/database/repositories/statsRepository';
import { useDatabaseQuery } from '../common/useDatabaseQuery';

/** `range` and `terms` must be stable. */
export function useCostReport(range: DateRange, terms: string[]): CostReport {
  const query = useCallback((database: Database) => readCostReport(database, range, terms), [range, terms]);
  return useDatabaseQuery('log', query);
}
