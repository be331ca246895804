import { clampValue } from '../pattern/geometry';
import { clampTempo, MAX_TEMPO_BPM, MIN_TEMPO_BPM } from './tempo';

/** The dial's arc is centred on 12 o'clock. A fraction of 0 is its left end and 1 its right end. */
const DIAL_SWEEP_DEGREES = 270;

const TEMPO_RANGE_BPM = MAX_TEMPO_BPM - MIN_TEMPO_BPM;

/** A position relative to the dial's centre, with y pointing down. */
export interface DialOffset {
  x: number;
  y: number;
}

export function getTempoFraction(tempoBpm: number): number {
  return (tempoBpm - MIN_TEMPO_BPM) / TEMPO_RANGE_BPM;
}

export function getFractionTempo(fraction: number): number {
  'worklet';
  return clampTempo(MIN_TEMPO_BPM + fraction * TEMPO_RANGE_BPM);
}

/** Returns the angle of `fraction` in degrees, clockwise from 12 o'clock. */
export function getDialAngle(fraction: number): number {
  'worklet';
  return (fraction - 0.5) * DIAL_SWEEP_DEGREES;
}

export function getDialOffset(fraction: number, radius: number): DialOffset {
  const radians = (getDialAngle(fraction) * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

export function getDialArcLength(radius: number): number {
  'worklet';
  return (radius * DIAL_SWEEP_DEGREES * Math.PI) / 180;
}

/** Returns the fraction in the direction of `offset`. It is below 0 or above 1 in the gap between the arc's ends. */
function getUnclampedFraction({ x, y }: DialOffset): number {
  'worklet';
  return (Math.atan2(x, -y) * 180) / Math.PI / DIAL_SWEEP_DEGREES + 0.5;
}

/** Returns whether `offset` is within `tolerance` of the arc of `radius`. */
export function isOnDialArc(offset: DialOffset, radius: number, tolerance: number): boolean {
  'worklet';
  const overshoot = tolerance / getDialArcLength(radius);
  const isBetweenEnds = Math.abs(getUnclampedFraction(offset) - 0.5) <= 0.5 + overshoot;
  return isBetweenEnds && Math.abs(Math.hypot(offset.x, offset.y) - radius) <= tolerance;
}

/** Returns the fraction for a drag at `offset`. A drag that runs past an end stays there rather than crossing the gap. */
export function getDraggedFraction(offset: DialOffset, previousFraction: number | null): number {
  'worklet';
  const fraction = clampValue(getUnclampedFraction(offset), 0, 1);
  const hasCrossedGap = previousFraction !== null && Math.abs(fraction - previousFraction) > 0.5;
  return hasCrossedGap ? Math.round(previousFraction) : fraction;
}
