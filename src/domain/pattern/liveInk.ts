import { getDistance, interpolateVector, type Vector } from './geometry';

const MIN_SAMPLE_SPACING = 1.5;
export const SAMPLES_PER_CHUNK = 48;

/** The stroke in progress, in screen points. It is mutated in place on the UI thread. */
export interface LiveInk {
  samples: Vector[];
  /** Path data for the latest samples, of which there are fewer than `SAMPLES_PER_CHUNK`. */
  openChunk: string;
}

export interface InkUpdate {
  /** Path data from the last full chunk to the finger. */
  tailPath: string;
  /** Path data of the chunk that this sample filled, which never changes again, or null. */
  closedChunk: string | null;
}

function formatPosition({ x, y }: Vector): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function createLiveInk(position: Vector): LiveInk {
  'worklet';
  return { samples: [position], openChunk: `M${formatPosition(position)}` };
}

/** Adds a sample at constant cost. Returns null, and adds nothing, if `position` is too close to the previous one. */
export function addInkSample(ink: LiveInk, position: Vector): InkUpdate | null {
  'worklet';
  const previousPosition = ink.samples[ink.samples.length - 1];
  if (getDistance(previousPosition, position) < MIN_SAMPLE_SPACING) return null;
  ink.samples.push(position);

  // Each sample is the control point of a quadratic curve between the midpoints on either side of it.
  const midpoint = formatPosition(interpolateVector(previousPosition, position, 0.5));
  const chunk = `${ink.openChunk}Q${formatPosition(previousPosition)} ${midpoint}`;
  const isFull = ink.samples.length % SAMPLES_PER_CHUNK === 0;
  ink.openChunk = isFull ? `M${midpoint}` : chunk;
  return { tailPath: `${ink.openChunk}L${formatPosition(position)}`, closedChunk: isFull ? chunk : null };
}
