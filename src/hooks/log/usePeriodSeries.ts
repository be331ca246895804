import { useCallback } from 'react';

import { listPeriodRanges, type PeriodUnit } from '../../domain/log/calendar';
import type { Database } from '../../services/database/database';
import { type PeriodSeries, readPeriodSeries } from '../../services/database/repositories/statsRepository';
import { useDatabaseQuery } from '../common/useDatabaseQuery';
import { useToday } from '../common/useToday';

/** Summarises `periodCount` periods, the last of which lies `lastOffset` periods after the current one. */
export function usePeriodSeries(unit: PeriodUnit, lastOffset: number, periodCount: number): PeriodSeries {
  const today = useToday();
  const query = useCallback(
    (database: Database) => readPeriodSeries(database, listPeriodRanges(unit, today, lastOffset, periodCount)),
    [unit, today, lastOffset, periodCount],
  );
  return useDatabaseQuery('log', query);
}
