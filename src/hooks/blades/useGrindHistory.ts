import { useCallback } from 'react';

import type { GrindHistoryEntry } from '../../domain/blades/bladeWear';
import type { BladeSet } from '../../domain/log/types';
import type { Database } from '../../services/database/database';
import { readBladeWear } from '../../services/database/repositories/bladeWearRepository';
import { useDatabaseQuery } from '../common/useDatabaseQuery';
import { useToday } from '../common/useToday';
import { useGrinds } from './useGrinds';

/** Returns the whole history of `bladeSet`, latest first. */
export function useGrindHistory(bladeSet: BladeSet): GrindHistoryEntry[] {
  const today = useToday();
  const grinds = useGrinds(bladeSet.id);
  const query = useCallback(
    (database: Database) => readBladeWear(database, { bladeSet, grinds, today, historyLength: grinds.length }).history,
    [bladeSet, grinds, today],
  );
  return useDatabaseQuery('log', query);
}
