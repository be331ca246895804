export type TypeKind = 'session' | 'activity';

export const TYPE_ORDERS = ['recent', 'alphabetical', 'unordered'] as const;
export type TypeOrder = (typeof TYPE_ORDERS)[number];

/** In ascending order of wear. */
export const BLADE_STATES = ['none', 'warned', 'due'] as const;
export type BladeState = (typeof BLADE_STATES)[number];

/** A session type or an activity type. */
export interface LogType {
  id: string;
  name: string;
  /** ISO 8601 instant. */
  lastUsedAt: string | null;
  sortIndex: number;
}

export interface Activity {
  id: string;
  activityTypeId: string;
  minutes: number;
  note: string;
}

export interface Session {
  id: string;
  /** Local calendar date, yyyy-MM-dd. */
  date: string;
  /** Wall-clock times, HH:mm. */
  startTime: string;
  endTime: string;
  iceMinutes: number;
  sessionTypeId: string;
  rink: string;
  /** Decimal text, or null when the cost was left blank. */
  cost: string | null;
  note: string;
  bladeSetId: string | null;
  /** Position in the recording order that sessions and grinds share. Editing keeps it. */
  recordIndex: number;
  activities: Activity[];
}

export const DEFAULT_WARN_AT_PERCENT = 80;

export interface BladeSet {
  id: string;
  name: string;
  /** Decimal text. */
  intervalHours: string;
  warnAtPercent: number;
  notifiedState: BladeState;
  isRetired: boolean;
  sortIndex: number;
}

/** How a grind is ordered against sessions on its own date: by `recordIndex`, or before or after all of them. */
export const SAME_DAY_ORDERS = ['recorded', 'before', 'after'] as const;
export type SameDayOrder = (typeof SAME_DAY_ORDERS)[number];

export interface Grind {
  id: string;
  bladeSetId: string;
  /** Local calendar date, yyyy-MM-dd. */
  date: string;
  sameDayOrder: SameDayOrder;
  recordIndex: number;
  note: string;
}
