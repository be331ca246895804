/** The largest backward correction that counts as polling latency rather than a seek. */
const MAX_JITTER_MS = 80;

export interface TrackExtent {
  durationMs: number;
  isLooping: boolean;
}

/** Returns the position `elapsedMs` after `positionMs`, wrapping with a loop and otherwise stopping at the end. */
export function advancePosition(positionMs: number, elapsedMs: number, extent: TrackExtent): number {
  'worklet';
  const nextMs = positionMs + elapsedMs;
  return extent.isLooping ? nextMs % extent.durationMs : Math.min(nextMs, extent.durationMs);
}

/** Returns `estimatedMs`, or holds `displayedMs` while the estimate is just behind it, so that a beat never repeats. */
export function suppressJitter(displayedMs: number, estimatedMs: number, extent: TrackExtent): number {
  'worklet';
  const differenceMs = displayedMs - estimatedMs;
  const lagMs = extent.isLooping && differenceMs < 0 ? differenceMs + extent.durationMs : differenceMs;
  return lagMs > 0 && lagMs <= MAX_JITTER_MS ? displayedMs : estimatedMs;
}
