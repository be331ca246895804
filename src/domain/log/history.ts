import type { DateRange } from './calendar';
import type { SessionFigures, SessionSummary } from './summary';

export interface HistoryFilter {
  /** From `parseSearchTerms`. */
  terms: string[];
  /** Selects the By cost view: the sessions of this range, highest cost first. Null lists everything by date. */
  costRange: DateRange | null;
}

export interface SessionItem extends SessionFigures {
  kind: 'session';
  id: string;
  typeName: string;
  rink: string;
  /** The session's or an activity's note that the search matched. */
  matchingNote: string | null;
}

export interface GrindItem {
  kind: 'grind';
  id: string;
  date: string;
  bladeSetId: string;
  bladeSetName: string;
  note: string;
}

export interface MonthItem {
  kind: 'month';
  /** yyyy-MM. */
  id: string;
  /** Any date in the month. */
  date: string;
  /** The totals of the whole month, or null above search results. */
  summary: SessionSummary | null;
}

export type HistoryItem = SessionItem | GrindItem | MonthItem;

/** Inserts a header before the first record of each month. `records` are in date order. */
export function insertMonthHeaders(
  records: (SessionItem | GrindItem)[],
  getMonthSummary: (date: string) => SessionSummary | null,
): HistoryItem[] {
  return records.flatMap((record, index): HistoryItem[] => {
    const month = record.date.slice(0, 7);
    if (index > 0 && records[index - 1].date.startsWith(month)) return [record];
    return [{ kind: 'month', id: month, date: record.date, summary: getMonthSummary(record.date) }, record];
  });
}

/**
 * Merges `grinds` into `sessions`, newest first. While `hasMoreSessions`, a grind no later than the last of `sessions`
 * is deferred, so that loading another page only appends.
 */
export function mergeGrinds(
  sessions: SessionItem[],
  grinds: GrindItem[],
  hasMoreSessions: boolean,
): (SessionItem | GrindItem)[] {
  const cutoffDate = hasMoreSessions ? sessions[sessions.length - 1].date : '';
  const pendingGrinds = grinds.filter((grind) => grind.date > cutoffDate);
  const records: (SessionItem | GrindItem)[] = [];
  let grindIndex = 0;
  for (const session of sessions) {
    while (grindIndex < pendingGrinds.length && pendingGrinds[grindIndex].date > session.date) {
      records.push(pendingGrinds[grindIndex]);
      grindIndex += 1;
    }
    records.push(session);
  }
  return [...records, ...pendingGrinds.slice(grindIndex)];
}
