import { MINUTES_PER_HOUR, toTimeOfDay } from './duration';

const TIME_PATTERN = /^(\d{1,2})(?:\s*[:.,h]?\s*(\d{2}))?\s*(?:([ap])\.?\s*(?:m\.?)?)?$/;

/** Returns HH:mm for a typed time such as "7", "730", "7.30", "19:30" or "7:30 pm", and null for anything else. */
export function parseTime(text: string): string | null {
  const match = TIME_PATTERN.exec(text.normalize('NFKC').trim().toLowerCase());
  if (match === null) return null;

  const [, hourText, minuteText = '0', meridiem] = match;
  const typedHour = Number(hourText);
  const minute = Number(minuteText);
  if (typedHour > 23 || minute >= MINUTES_PER_HOUR || (meridiem === 'a' && typedHour > 12)) return null;

  const hour = meridiem === undefined ? typedHour : (typedHour % 12) + (meridiem === 'p' ? 12 : 0);
  return toTimeOfDay(hour * MINUTES_PER_HOUR + minute);
}
