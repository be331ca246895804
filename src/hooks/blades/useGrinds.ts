import { useCallback } from 'react';

import type { Grind } from '../../domain/log/types';
import type { Database } from '../../services/database/database';
import { listGrinds } from '../../services/database/repositories/grindRepository';
import { useDatabaseQuery } from '../common/useDatabaseQuery';

export function useGrinds(bladeSetId: string): Grind[] {
  const query = useCallback((database: Database) => listGrinds(database, bladeSetId), [bladeSetId]);
  return useDatabaseQuery('log', query);
}
