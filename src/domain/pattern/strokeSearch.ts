import type { Point, Stroke } from '../program/types';
import { type Bounds, clampValue, getBounds, interpolateVector, intersectsBounds } from './geometry';
import { memoizeByReference } from './memoizeByReference';
import { getDistanceMeters, RINK_LENGTH_METERS, RINK_WIDTH_METERS } from './rink';

const SEGMENTS_PER_CHUNK = 16;
const INITIAL_SEARCH_RADIUS_METERS = 1;
const MAX_SEARCH_RADIUS_METERS = 2 * RINK_LENGTH_METERS;

/** A position along a stroke: a fractional index into its points. */
export interface StrokeLocation {
  strokeId: string;
  pointIndex: number;
}

export interface NearestLocation extends StrokeLocation {
  point: Point;
  distanceMeters: number;
}

const getStrokeIndex = memoizeByReference((points: Point[]) => {
  const chunkBounds: Bounds[] = [];
  for (let index = 0; index < points.length - 1; index += SEGMENTS_PER_CHUNK) {
    chunkBounds.push(getBounds(points.slice(index, index + SEGMENTS_PER_CHUNK + 1)));
  }
  return { bounds: getBounds(points), chunkBounds };
});

/** Returns the normalised bounds of `points`, grown by `marginMeters` on every side. */
export function getSearchBounds(points: Point[], marginMeters: number): Bounds {
  const { minX, minY, maxX, maxY } = getBounds(points);
  const marginX = marginMeters / RINK_LENGTH_METERS;
  const marginY = marginMeters / RINK_WIDTH_METERS;
  return { minX: minX - marginX, minY: minY - marginY, maxX: maxX + marginX, maxY: maxY + marginY };
}

function intersectsSegmentBounds(start: Point, end: Point, bounds: Bounds): boolean {
  return (
    (start.x >= bounds.minX || end.x >= bounds.minX) &&
    (start.x <= bounds.maxX || end.x <= bounds.maxX) &&
    (start.y >= bounds.minY || end.y >= bounds.minY) &&
    (start.y <= bounds.maxY || end.y <= bounds.maxY)
  );
}

/** Visits each segment whose box meets `bounds`, in order. Segment `index` joins points `index` and `index + 1`. */
export function visitNearbySegments(
  strokes: Stroke[],
  bounds: Bounds,
  visitSegment: (stroke: Stroke, index: number) => void,
): void {
  for (const stroke of strokes) {
    const { bounds: strokeBounds, chunkBounds } = getStrokeIndex(stroke.points);
    if (!intersectsBounds(strokeBounds, bounds)) continue;
    for (let chunkIndex = 0; chunkIndex < chunkBounds.length; chunkIndex += 1) {
      if (!intersectsBounds(chunkBounds[chunkIndex], bounds)) continue;
      const endIndex = Math.min((chunkIndex + 1) * SEGMENTS_PER_CHUNK, stroke.points.length - 1);
      for (let index = chunkIndex * SEGMENTS_PER_CHUNK; index < endIndex; index += 1) {
        if (intersectsSegmentBounds(stroke.points[index], stroke.points[index + 1], bounds))
          visitSegment(stroke, index);
      }
    }
  }
}

/** Returns the point of the segment from `start` to `end` that is nearest to `target`, measured in metres. */
export function projectOntoSegment(
  start: Point,
  end: Point,
  target: Point,
): { fraction: number; point: Point; distanceMeters: number } {
  const deltaX = (end.x - start.x) * RINK_LENGTH_METERS;
  const deltaY = (end.y - start.y) * RINK_WIDTH_METERS;
  const dotProduct =
    (target.x - start.x) * RINK_LENGTH_METERS * deltaX + (target.y - start.y) * RINK_WIDTH_METERS * deltaY;
  const fraction = dotProduct <= 0 ? 0 : clampValue(dotProduct / (deltaX * deltaX + deltaY * deltaY), 0, 1);
  const point = interpolateVector(start, end, fraction);
  return { fraction, point, distanceMeters: getDistanceMeters(point, target) };
}

function findNearestWithin(strokes: Stroke[], target: Point, radiusMeters: number): NearestLocation | null {
  let nearestLocation: NearestLocation | null = null;
  visitNearbySegments(strokes, getSearchBounds([target], radiusMeters), ({ id, points }, index) => {
    const { fraction, point, distanceMeters } = projectOntoSegment(points[index], points[index + 1], target);
    if (distanceMeters > (nearestLocation?.distanceMeters ?? radiusMeters)) return;
    nearestLocation = { strokeId: id, pointIndex: index + fraction, point, distanceMeters };
  });
  return nearestLocation;
}

/** Returns the location on `strokes` nearest to `target`, or null if none is within `radiusMeters`. */
export function findNearestLocation(
  strokes: Stroke[],
  target: Point,
  radiusMeters = MAX_SEARCH_RADIUS_METERS,
): NearestLocation | null {
  // A growing radius keeps a wide search from testing every segment.
  for (let searchRadius = INITIAL_SEARCH_RADIUS_METERS; ; searchRadius *= 3) {
    const location = findNearestWithin(strokes, target, Math.min(searchRadius, radiusMeters));
    if (location !== null || searchRadius >= radiusMeters) return location;
  }
}
