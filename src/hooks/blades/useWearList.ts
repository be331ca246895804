import { useCallback } from 'react';

import type { BladeWear } from '../../domain/blades/bladeWear';
import { readWearList } from '../../state/bladeThunks';
import { useAppDispatch } from '../../state/hooks';
import { useDatabaseQuery } from '../common/useDatabaseQuery';
import { useToday } from '../common/useToday';

/** Returns the current wear of every blade set, in creation order. */
export function useWearList(): BladeWear[] {
  const dispatch = useAppDispatch();
  const today = useToday();
  const query = useCallback(() => dispatch(readWearList(today)), [dispatch, today]);
  return useDatabaseQuery('log', query);
}
