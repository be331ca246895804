import { isVisibleInView } from '../program/disciplines';
import type { Partner, Point, Stroke } from '../program/types';
import { clampValue, findFractionalIndex, interpolatePolyline, type Interval } from './geometry';
import { getDistanceMeters } from './rink';
import type { StrokeLocation } from './strokeSearch';

/** Strokes joined end to end in skating order. The gap between two strokes has no length. */
export interface SkatingPath {
  strokes: Stroke[];
  /** The index in `points` of each stroke's first point. */
  firstPointIndexes: number[];
  points: Point[];
  /** The drawn length in metres up to each of `points`. */
  distances: number[];
  lengthMeters: number;
}

export function listVisibleStrokes(strokes: Stroke[], partnerView: Partner): Stroke[] {
  return strokes.filter((stroke) => isVisibleInView(stroke.partner, partnerView));
}

export function createSkatingPath(strokes: Stroke[]): SkatingPath {
  const firstPointIndexes: number[] = [];
  const points: Point[] = [];
  const distances: number[] = [];
  let lengthMeters = 0;
  for (const stroke of strokes) {
    firstPointIndexes.push(points.length);
    let previousPoint = stroke.points[0];
    for (const point of stroke.points) {
      lengthMeters += getDistanceMeters(previousPoint, point);
      points.push(point);
      distances.push(lengthMeters);
      previousPoint = point;
    }
  }
  return { strokes, firstPointIndexes, points, distances, lengthMeters };
}

/** Returns the path of `partner`. For `both`, that is the man's and shared strokes or, without any, the lady's. */
export function createPartnerPath(strokes: Stroke[], partner: Partner): SkatingPath {
  const partnerStrokes = listVisibleStrokes(strokes, partner === 'both' ? 'man' : partner);
  return createSkatingPath(partner === 'both' && partnerStrokes.length === 0 ? strokes : partnerStrokes);
}

/** Returns the point at `distanceMeters` along a path that is not empty. The distance is clamped to the path. */
export function getPointAtDistance(path: Pick<SkatingPath, 'points' | 'distances'>, distanceMeters: number): Point {
  'worklet';
  return interpolatePolyline(path.points, findFractionalIndex(path.distances, distanceMeters));
}

export function getLocationAtDistance(path: SkatingPath, distanceMeters: number): StrokeLocation {
  const index = findFractionalIndex(path.distances, distanceMeters);
  const strokeIndex = Math.floor(findFractionalIndex(path.firstPointIndexes, index));
  return { strokeId: path.strokes[strokeIndex].id, pointIndex: index - path.firstPointIndexes[strokeIndex] };
}

/** Returns the distance along `path` of a fractional index into `path.points`. */
export function getDistanceAtIndex({ distances }: SkatingPath, index: number): number {
  const lowerIndex = Math.floor(index);
  const upperDistance = distances[lowerIndex + 1] ?? distances[lowerIndex];
  return distances[lowerIndex] + (upperDistance - distances[lowerIndex]) * (index - lowerIndex);
}

/** Returns the distance of `location` along `path`, or null if its stroke is not part of the path. */
export function getDistanceAtLocation(path: SkatingPath, { strokeId, pointIndex }: StrokeLocation): number | null {
  const strokeIndex = path.strokes.findIndex(({ id }) => id === strokeId);
  return strokeIndex < 0 ? null : getDistanceAtIndex(path, path.firstPointIndexes[strokeIndex] + pointIndex);
}

/** Returns the strokes that the `distances` interval covers, each with the covered interval of its point indexes. */
export function listCoveredStrokes(path: SkatingPath, distances: Interval): { stroke: Stroke; interval: Interval }[] {
  const startIndex = findFractionalIndex(path.distances, distances.start);
  const endIndex = findFractionalIndex(path.distances, distances.end);
  return path.strokes.flatMap((stroke, strokeIndex) => {
    const [start, end] = [startIndex, endIndex].map((index) =>
      clampValue(index - path.firstPointIndexes[strokeIndex], 0, stroke.points.length - 1),
    );
    return end > start ? [{ stroke, interval: { start, end } }] : [];
  });
}

/** Returns whether `next` starts exactly where `previous` ends, as it does after a partial recolouring or a bridge. */
export function isContinuation(previous: Stroke, next: Stroke): boolean {
  const end = previous.points[previous.points.length - 1];
  return previous.partner === next.partner && end.x === next.points[0].x && end.y === next.points[0].y;
}

/** Groups `strokes` into runs that form one unbroken line. */
export function listContinuousRuns(strokes: Stroke[]): Stroke[][] {
  const runs: Stroke[][] = [];
  strokes.forEach((stroke, index) => {
    if (index > 0 && isContinuation(strokes[index - 1], stroke)) runs[runs.length - 1].push(stroke);
    else runs.push([stroke]);
  });
  return runs;
}

/** Returns the unbroken line through `location` as a path, and the distance of `location` along it. */
export function createRunPath(strokes: Stroke[], location: StrokeLocation): { path: SkatingPath; distance: number } {
  const run = listContinuousRuns(strokes).find((runStrokes) => runStrokes.some(({ id }) => id === location.strokeId));
  const path = createSkatingPath(run ?? []);
  const distance = getDistanceAtLocation(path, location);
  if (distance === null) throw new RangeError(`strokes has no stroke with strokeId ${location.strokeId}`);
  return { path, distance };
}
