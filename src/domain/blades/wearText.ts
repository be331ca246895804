import { formatDuration, MINUTES_PER_HOUR } from '../log/duration';
import type { BladeWear } from './bladeWear';

/** Formats `minutes` as hours to one decimal place. It rounds down, so a set never shows its interval before it is due. */
export function formatHours(minutes: number): string {
  return (Math.floor((minutes * 10) / MINUTES_PER_HOUR) / 10).toFixed(1);
}

export function formatInterval(intervalHours: string): string {
  return `${intervalHours} ${Number(intervalHours) === 1 ? 'hour' : 'hours'}`;
}

export function formatRemainingTime({ remainingMinutes }: BladeWear): string {
  if (remainingMinutes === 0) return 'Due now';
  return `${formatDuration(Math.abs(remainingMinutes))} ${remainingMinutes > 0 ? 'left' : 'overdue'}`;
}

/** Returns the wording that the notification and the banner share, for a set that is `warned` or `due`. */
export function formatWearAlert(wear: BladeWear): { title: string; body: string } {
  const { bladeSet, minutes, state } = wear;
  const unbrokenRemainder = formatRemainingTime(wear).replaceAll(' ', '\u00a0');
  return {
    title: `${bladeSet.name}: ${state === 'due' ? 'time for a grind' : 'sharpen soon'}`,
    body: `${formatHours(minutes)} of ${formatInterval(bladeSet.intervalHours)} skated · ${unbrokenRemainder}`,
  };
}
