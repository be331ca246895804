import { differenceInCalendarDays, format, isSameYear } from 'date-fns';

const DAYS_PER_WEEK = 7;

/** Describes `editedAt` relative to `now`: "today", "yesterday", "Tuesday", "2 Jan" or "2 Jan 2026". */
export function formatEditDate(editedAt: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(now, editedAt);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  if (dayCount > 1 && dayCount < DAYS_PER_WEEK) return format(editedAt, 'EEEE');
  return format(editedAt, isSameYear(editedAt, now) ? 'd MMM' : 'd MMM yyyy');
}
