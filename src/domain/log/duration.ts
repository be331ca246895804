import type { Session } from './types';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Converts an HH:mm `time` to minutes after midnight. */
export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

/** Converts minutes after midnight to HH:mm. */
export function toTimeOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns the wall-clock length, which neither the time zone nor daylight saving affects. */
export function getSessionMinutes({ startTime, endTime }: Pick<Session, 'startTime' | 'endTime'>): number {
  return toMinuteOfDay(endTime) - toMinuteOfDay(startTime);
}

/** Formats whole `minutes` as "45 min", "3 h" or "2 h 05". */
export function formatDuration(minutes: number): string {
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min`;
  const hourText = `${Math.floor(minutes / MINUTES_PER_HOUR).toLocaleString('en-GB')} h`;
  const remainder = minutes % MINUTES_PER_HOUR;
  return remainder === 0 ? hourText : `${hourText} ${String(remainder).padStart(2, '0')}`;
}

/** Returns ice time as a whole percentage of session time, or null when `sessionMinutes` is 0. */
export function getEfficiencyPercent(iceMinutes: number, sessionMinutes: number): number | null {
  return sessionMinutes === 0 ? null : Math.round((iceMinutes * 100) / sessionMinutes);
}
