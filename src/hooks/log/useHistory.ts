import { useCallback, useMemo, useState } from 'react';

import type { HistoryFilter, HistoryItem } from '../../domain/log/history';
import type { Database } from '../../services/database/database';
import { createHistoryReader } from '../../services/database/repositories/historyRepository';
import { useDatabaseQuery } from '../common/useDatabaseQuery';

interface PagedHistory {
  items: HistoryItem[];
  loadNextPage(): void;
}

/** A write keeps the loaded page count, and so the scroll position. A new `filter`, which must be stable, resets it. */
export function useHistory(filter: HistoryFilter): PagedHistory {
  const [paging, setPaging] = useState({ filter, pageCount: 1 });
  const pageCount = paging.filter === filter ? paging.pageCount : 1;
  const query = useCallback((database: Database) => createHistoryReader(database, filter), [filter]);
  const readHistory = useDatabaseQuery('log', query);
  const { items, hasMore } = useMemo(() => readHistory(pageCount), [readHistory, pageCount]);

  function loadNextPage(): void {
    if (hasMore) setPaging({ filter, pageCount: pageCount + 1 });
  }

  return { items, loadNextPage };
}
