import type { BladeSet } from '../../domain/log/types';
import { listBladeSets } from '../../services/database/repositories/bladeSetRepository';
import { useDatabaseQuery } from '../common/useDatabaseQuery';

/** Returns every blade set in creation order, including retired ones. */
export function useBladeSets(): BladeSet[] {
  return useDatabaseQuery('log', listBladeSets);
}
