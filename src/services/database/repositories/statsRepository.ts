import { and, between, desc, eq, gt, lt, type SQL, sum } from 'drizzle-orm';

import type { DateRange } from '../../../domain/log/calendar';
import {
  type ActivityTotal,
  type CostReport,
  createCostReport,
  type PeriodSummary,
  type SessionFigures,
  summarizePeriod,
} from '../../../domain/log/summary';
import type { Database } from '../database';
import { activities, activityTypes, sessions } from '../schema/logTables';
import { createSearchCondition } from './searchRepository';
import { listTypes } from './typeRepository';

const { date, startTime, endTime, iceMinutes, cost, sessionTypeId } = sessions;
export const FIGURE_COLUMNS = { date, startTime, endTime, iceMinutes, cost, sessionTypeId };

export interface PeriodSeries {
  periods: PeriodSummary[];
  hasEarlierSessions: boolean;
  hasLaterSessions: boolean;
}

export function isInRange(range: DateRange): SQL {
  return between(sessions.date, range.firstDate, range.lastDate);
}

function hasSession(database: Database, condition: SQL): boolean {
  return database.select({ date }).from(sessions).where(condition).limit(1).get() !== undefined;
}

/** Costs are read as text and summed by the domain in decimal arithmetic. */
export function listSessionFigures(database: Database, range: DateRange, terms: string[] = []): SessionFigures[] {
  return database
    .select(FIGURE_COLUMNS)
    .from(sessions)
    .where(and(isInRange(range), createSearchCondition(database, terms)))
    .all();
}

export function readCostReport(database: Database, range: DateRange, terms: string[]): CostReport {
  return createCostReport(listSessionFigures(database, range, terms), listTypes(database, 'session'));
}

/** Summarises each of `ranges`, which are consecutive and in ascending order. */
export function readPeriodSeries(database: Database, ranges: DateRange[]): PeriodSeries {
  const { firstDate } = ranges[0];
  const { lastDate } = ranges[ranges.length - 1];
  const figures = listSessionFigures(database, { firstDate, lastDate });
  return {
    periods: ranges.map((range) => summarizePeriod(figures, range)),
    hasEarlierSessions: hasSession(database, lt(date, firstDate)),
    hasLaterSessions: hasSession(database, gt(date, lastDate)),
  };
}

/** Returns the activity types that have time in `range`, longest first. */
export function listActivityTotals(database: Database, range: DateRange): ActivityTotal[] {
  const minutes = sum(activities.minutes).mapWith(Number);
  return database
    .select({ typeName: activityTypes.name, minutes })
    .from(sessions)
    .innerJoin(activities, eq(activities.sessionId, sessions.id))
    .innerJoin(activityTypes, eq(activityTypes.id, activities.activityTypeId))
    .where(isInRange(range))
    .groupBy(activityTypes.id)
    .having(gt(minutes, 0))
    .orderBy(desc(minutes), activityTypes.sortIndex)
    .all();
}
