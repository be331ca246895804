export const MIN_TAP_COUNT = 4;
export const MAX_TAP_COUNT = 8;
const MAX_TAP_INTERVAL_MS = 2000;

/** Appends `timeMs` and keeps the last `MAX_TAP_COUNT` times. */
export function appendTap(tapTimesMs: number[], timeMs: number): number[] {
  return [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** Returns the rounded tempo of the mean interval, leaving out gaps over 2 s, or null without enough taps. */
export function calculateTapTempo(tapTimesMs: number[]): number | null {
  if (tapTimesMs.length < MIN_TAP_COUNT) return null;
  const intervalsMs = tapTimesMs
    .slice(1)
    .map((timeMs, index) => timeMs - tapTimesMs[index])
    .filter((intervalMs) => intervalMs <= MAX_TAP_INTERVAL_MS);
  const totalMs = intervalsMs.reduce((sum, intervalMs) => sum + intervalMs, 0);
  return totalMs === 0 ? null : Math.round((60_000 * intervalsMs.length) / totalMs);
}
