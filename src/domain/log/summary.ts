import Decimal from 'decimal.js';

import type { DateRange } from './calendar';
import { getSessionMinutes } from './duration';
import type { LogType, Session } from './types';

/** The fields of a session that totals need. */
export type SessionFigures = Pick<Session, 'date' | 'startTime' | 'endTime' | 'iceMinutes' | 'cost' | 'sessionTypeId'>;

export interface SessionSummary {
  sessionCount: number;
  sessionMinutes: number;
  iceMinutes: number;
  /** The number of sessions whose cost is not blank. A cost of zero counts. */
  costCount: number;
  totalCost: Decimal;
}

export interface PeriodSummary extends SessionSummary {
  range: DateRange;
}

interface TypeSummary extends SessionSummary {
  type: LogType;
}

export interface ActivityTotal {
  typeName: string;
  minutes: number;
}

export interface CostReport extends SessionSummary {
  /** Null when no session has a cost. */
  averageCost: Decimal | null;
  /** The types that have sessions, highest total first. */
  typeSummaries: TypeSummary[];
}

export function summarizeSessions(sessions: SessionFigures[]): SessionSummary {
  const costs = sessions.flatMap((session) => session.cost ?? []);
  return {
    sessionCount: sessions.length,
    sessionMinutes: sessions.reduce((total, session) => total + getSessionMinutes(session), 0),
    iceMinutes: sessions.reduce((total, session) => total + session.iceMinutes, 0),
    costCount: costs.length,
    totalCost: costs.reduce((total, cost) => total.plus(cost), new Decimal(0)),
  };
}

export function summarizePeriod(sessions: SessionFigures[], range: DateRange): PeriodSummary {
  const sessionsInRange = sessions.filter(({ date }) => date >= range.firstDate && date <= range.lastDate);
  return { range, ...summarizeSessions(sessionsInRange) };
}

export function createCostReport(sessions: SessionFigures[], sessionTypes: LogType[]): CostReport {
  const summary = summarizeSessions(sessions);
  return {
    ...summary,
    averageCost: summary.costCount === 0 ? null : summary.totalCost.dividedBy(summary.costCount),
    typeSummaries: sessionTypes
      .map((type) => ({ type, ...summarizeSessions(sessions.filter((session) => session.sessionTypeId === type.id)) }))
      .filter(({ sessionCount }) => sessionCount > 0)
      .sort((first, second) => second.totalCost.comparedTo(first.totalCost)),
  };
}
