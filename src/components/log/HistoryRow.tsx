import { memo, type ReactElement } from 'react';

import type { HistoryFilter, HistoryItem } from '../../domain/log/history';
import { GrindCard } from './GrindCard';
import { MonthHeader } from './MonthHeader';
import { SessionCard } from './SessionCard';

interface HistoryRowProps {
  item: HistoryItem;
  filter: HistoryFilter;
}

export const HistoryRow = memo(function HistoryRow({ item, filter }: HistoryRowProps): ReactElement {
  switch (item.kind) {
    case 'month':
      return <MonthHeader item={item} />;
    case 'session':
      return <SessionCard item={item} filter={filter} />;
    case 'grind':
      return <GrindCard item={item} terms={filter.terms} />;
  }
});
