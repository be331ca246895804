import simplify from 'simplify-js';

import type { Point } from './types';

/** At most a third of a screen point on a 170-point thumbnail. */
const OUTLINE_TOLERANCE = 0.002;

/** Reduces `points` to those that are distinguishable on a thumbnail. */
export function createOutline(points: Point[]): Point[] {
  return simplify(points, OUTLINE_TOLERANCE);
}
