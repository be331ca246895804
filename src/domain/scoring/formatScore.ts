import type Decimal from 'decimal.js';

import type { Level } from '../program/types';

const MINUS_SIGN = '−';

/** Formats a base value or score: "7.08". */
export function formatScore(score: Decimal): string {
  return score.toFixed(2);
}

/** Formats GOE points or a change of score: "+4.13", "−0.59", "0.00". */
export function formatSignedScore(points: Decimal): string {
  if (points.isZero()) return formatScore(points.abs());
  return (points.isNegative() ? MINUS_SIGN : '+') + formatScore(points.abs());
}

/** Formats a grade: "+2", "−1", "0". */
export function formatGoe(goe: number): string {
  if (goe === 0) return '0';
  return (goe < 0 ? MINUS_SIGN : '+') + Math.abs(goe);
}

export function formatLevel(level: Level): string {
  return level === 0 ? 'B' : String(level);
}
