import { useCallback } from 'react';

import type { LogType, TypeKind } from '../../domain/log/types';
import type { Database } from '../../services/database/database';
import { listTypes } from '../../services/database/repositories/typeRepository';
import { useDatabaseQuery } from '../common/useDatabaseQuery';

/** Returns the types of `kind` in creation order. */
export function useLogTypes(kind: TypeKind): LogType[] {
  const query = useCallback((database: Database) => listTypes(database, kind), [kind]);
  return useDatabaseQuery('log', query);
}
