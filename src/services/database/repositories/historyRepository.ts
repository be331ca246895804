import { and, desc, eq, sql } from 'drizzle-orm';

import { getPeriodRange } from '../../../domain/log/calendar';
import {
  type HistoryFilter,
  type HistoryItem,
  insertMonthHeaders,
  mergeGrinds,
  type SessionItem,
} from '../../../domain/log/history';
import { findMatchingNote } from '../../../domain/log/search';
import { type SessionSummary, summarizeSessions } from '../../../domain/log/summary';
import type { Database } from '../database';
import { sessions, sessionTypes } from '../schema/logTables';
import { createSearchCondition, listActivityNotes, searchGrinds } from './searchRepository';
import { NEWEST_SESSION_FIRST } from './sessionRepository';
import { FIGURE_COLUMNS, isInRange, listSessionFigures } from './statsRepository';

export const HISTORY_PAGE_SIZE = 40;

/** The cast only orders rows. A blank cost sorts last. */
const HIGHEST_COST_FIRST = [desc(sql`cast(${sessions.cost} as real)`), ...NEWEST_SESSION_FIRST];

export interface History {
  items: HistoryItem[];
  hasMore: boolean;
}

function readSessionPage(database: Database, { terms, costRange }: HistoryFilter, pageIndex: number): SessionItem[] {
  const { id, rink, note } = sessions;
  const rows = database
    .select({ ...FIGURE_COLUMNS, id, rink, note, typeName: sessionTypes.name })
    .from(sessions)
    .innerJoin(sessionTypes, eq(sessionTypes.id, sessions.sessionTypeId))
    .where(and(costRange ? isInRange(costRange) : undefined, createSearchCondition(database, terms)))
    .orderBy(...(costRange ? HIGHEST_COST_FIRST : NEWEST_SESSION_FIRST))
    .limit(HISTORY_PAGE_SIZE)
    .offset(pageIndex * HISTORY_PAGE_SIZE)
    .all();
  const activityNotes =
    terms.length === 0
      ? []
      : listActivityNotes(
          database,
          rows.map((row) => row.id),
        );

  return rows.map(({ note: sessionNote, ...row }) => {
    const ownNotes = activityNotes.filter(({ sessionId }) => sessionId === row.id).map(({ text }) => text);
    return { kind: 'session', ...row, matchingNote: findMatchingNote([sessionNote, ...ownNotes], terms) };
  });
}

/**
 * Returns a function that lists the first `pageCount` pages of the history. It queries each page and each month's totals
 * once and keeps the identity of their objects, so it must be replaced after any write to the log.
 */
export function createHistoryReader(database: Database, filter: HistoryFilter): (pageCount: number) => History {
  const isSearch = filter.terms.length > 0;
  const grinds = isSearch && filter.costRange === null ? searchGrinds(database, filter.terms) : [];
  const pages: SessionItem[][] = [];
  const monthSummaries = new Map<string, SessionSummary>();

  function getMonthSummary(date: string): SessionSummary | null {
    if (isSearch) return null;
    const summary =
      monthSummaries.get(date) ?? summarizeSessions(listSessionFigures(database, getPeriodRange('month', date)));
    monthSummaries.set(date, summary);
    return summary;
  }

  return (pageCount) => {
    while (pages.length < pageCount) pages.push(readSessionPage(database, filter, pages.length));
    const loadedSessions = pages.slice(0, pageCount).flat();
    const hasMore = loadedSessions.length === pageCount * HISTORY_PAGE_SIZE;
    if (filter.costRange !== null) return { items: loadedSessions, hasMore };
    return { items: insertMonthHeaders(mergeGrinds(loadedSessions, grinds, hasMore), getMonthSummary), hasMore };
  };
}
