import type { Interval } from '../pattern/geometry';
import { memoizeByReference } from '../pattern/memoizeByReference';
import { createPartnerPath, createSkatingPath, getDistanceAtIndex, type SkatingPath } from '../pattern/skatingPath';
import { findNearestLocation, getSearchBounds, projectOntoSegment, visitNearbySegments } from '../pattern/strokeSearch';
import type { Point, Stroke } from '../program/types';
import type { Skater } from './skaters';

/** How much further from a point than its nearest stroke another pass of the path may be and still be considered. */
const MIN_BRANCH_TOLERANCE_METERS = 2;
/** The cost of one metre along the path from the expected distance, relative to one metre across the ice. */
const EXPECTED_DISTANCE_WEIGHT = 0.05;

/** Measures each gap between strokes as a straight line, so that the highlight glides across it. */
function createReplayPath(strokes: Stroke[], skater: Skater): SkatingPath {
  const path = createPartnerPath(strokes, skater);
  if (path.strokes.length < 2) return path;
  const { distances, lengthMeters } = createSkatingPath([{ ...path.strokes[0], points: path.points }]);
  return { ...path, distances, lengthMeters };
}

/** Returns the skater's path with its gaps included in the distances. It is computed once for each strokes array. */
export const getReplayPath: Record<Skater, (strokes: Stroke[]) => SkatingPath> = {
  man: memoizeByReference((strokes: Stroke[]) => createReplayPath(strokes, 'man')),
  lady: memoizeByReference((strokes: Stroke[]) => createReplayPath(strokes, 'lady')),
};

/**
 * Returns the distance at which a non-empty `path` passes `target`. Where it passes more than once, as at a crossing,
 * a pass inside `range` wins, and then the one closest to `expectedDistance`.
 */
export function findPassDistance(path: SkatingPath, target: Point, range: Interval, expectedDistance: number): number {
  const nearestMeters = findNearestLocation(path.strokes, target)?.distanceMeters ?? 0;
  const radiusMeters = nearestMeters + Math.max(nearestMeters, MIN_BRANCH_TOLERANCE_METERS);
  const bounds = getSearchBounds([target], radiusMeters);
  let best = { distance: expectedDistance, cost: Infinity };

  path.strokes.forEach((stroke, strokeIndex) => {
    visitNearbySegments([stroke], bounds, ({ points }, index) => {
      const { fraction, distanceMeters } = projectOntoSegment(points[index], points[index + 1], target);
      if (distanceMeters > radiusMeters) return;
      const distance = getDistanceAtIndex(path, path.firstPointIndexes[strokeIndex] + index + fraction);
      const excessMeters = Math.max(0, range.start - distance, distance - range.end);
      const cost = distanceMeters + excessMeters + EXPECTED_DISTANCE_WEIGHT * Math.abs(distance - expectedDistance);
      if (cost < best.cost) best = { distance, cost };
    });
  });
  return best.distance;
}
