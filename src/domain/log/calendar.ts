import {
  addDays,
  addMonths,
  addWeeks,
  addYears,
  endOfISOWeek,
  endOfMonth,
  endOfYear,
  format,
  parseISO,
  startOfISOWeek,
  startOfMonth,
  startOfYear,
} from 'date-fns';

// A calendar date is a yyyy-MM-dd string with no time zone. Comparing two as strings orders them.

/** Both ends are inclusive. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

const PERIOD_FUNCTIONS = {
  week: { getStart: startOfISOWeek, getEnd: endOfISOWeek, add: addWeeks },
  month: { getStart: startOfMonth, getEnd: endOfMonth, add: addMonths },
  year: { getStart: startOfYear, getEnd: endOfYear, add: addYears },
};

export type PeriodUnit = keyof typeof PERIOD_FUNCTIONS;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone. */
export function parseCalendarDate(date: string): Date {
  return parseISO(date);
}

/** Formats `date` with a date-fns `pattern`. The default gives "12 Dec 2026". */
export function formatDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(parseCalendarDate(date), pattern);
}

/** Formats `date` as "12 Dec", with the year when it differs from that of `today`. */
export function formatShortDate(date: string, today: string): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatDate(date, 'd MMM') : formatDate(date);
}

/** Formats `date` for a screen reader, as "Saturday 12 December 2026". */
export function formatSpokenDate(date: string): string {
  return formatDate(date, 'EEEE d MMMM yyyy');
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** Returns the week (from Monday), month or year that lies `offset` periods after the one containing `date`. */
export function getPeriodRange(unit: PeriodUnit, date: string, offset = 0): DateRange {
  const { getStart, getEnd, add } = PERIOD_FUNCTIONS[unit];
  const start = add(getStart(parseCalendarDate(date)), offset);
  return { firstDate: toCalendarDate(start), lastDate: toCalendarDate(getEnd(start)) };
}

/** Returns `periodCount` consecutive periods in ascending order, ending `lastOffset` periods after that of `date`. */
export function listPeriodRanges(unit: PeriodUnit, date: string, lastOffset: number, periodCount: number): DateRange[] {
  const firstOffset = lastOffset - periodCount + 1;
  return Array.from({ length: periodCount }, (_value, index) => getPeriodRange(unit, date, firstOffset + index));
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.firstDate === second.firstDate && first.lastDate === second.lastDate;
}

/** Formats `range` as "March 2027", "2027", or "4 Jan – 10 Jan". */
export function formatRange(range: DateRange, today: string): string {
  const { firstDate, lastDate } = range;
  if (isSameRange(range, getPeriodRange('month', firstDate))) return formatDate(firstDate, 'MMMM yyyy');
  if (isSameRange(range, getPeriodRange('year', firstDate))) return formatDate(firstDate, 'yyyy');
  if (firstDate === lastDate) return formatShortDate(firstDate, today);
  return `${formatShortDate(firstDate, today)} – ${formatShortDate(lastDate, today)}`;
}
