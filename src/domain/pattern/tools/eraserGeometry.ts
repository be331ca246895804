import type { Point, Stroke } from '../../program/types';
import { getDistance, type Interval, type Vector } from '../geometry';
import { convertToMeters } from '../rink';
import { getSearchBounds, visitNearbySegments } from '../strokeSearch';

export interface Segment {
  start: Point;
  end: Point;
}

const EMPTY_INTERVAL: Interval = { start: Infinity, end: -Infinity };

/** Returns the values of t for which `origin + t * direction` lies within `radius` of the coordinate origin. */
function clipToCircle(origin: Vector, direction: Vector, radius: number): Interval {
  const squaredLength = direction.x ** 2 + direction.y ** 2;
  const squaredExcess = origin.x ** 2 + origin.y ** 2 - radius ** 2;
  if (squaredLength === 0) return squaredExcess <= 0 ? { start: 0, end: 1 } : EMPTY_INTERVAL;
  const middle = -(origin.x * direction.x + origin.y * direction.y) / squaredLength;
  const squaredHalfWidth = middle ** 2 - squaredExcess / squaredLength;
  if (squaredHalfWidth < 0) return EMPTY_INTERVAL;
  return { start: middle - Math.sqrt(squaredHalfWidth), end: middle + Math.sqrt(squaredHalfWidth) };
}

/** Returns the values of t for which `origin + t * direction` lies between `minimum` and `maximum`. */
function clipToRange(origin: number, direction: number, minimum: number, maximum: number): Interval {
  if (direction === 0) return origin >= minimum && origin <= maximum ? { start: 0, end: 1 } : EMPTY_INTERVAL;
  const first = (minimum - origin) / direction;
  const second = (maximum - origin) / direction;
  return { start: Math.min(first, second), end: Math.max(first, second) };
}

/**
 * Returns a function that gives the fractions of a segment that lie within `radiusMeters` of `eraserSegment`, or null.
 * The swept area is a rectangle with a circle at each end, so nothing between two samples escapes.
 */
export function createEraserClip(
  eraserSegment: Segment,
  radiusMeters: number,
): (start: Point, end: Point) => Interval | null {
  const eraserStart = convertToMeters(eraserSegment.start);
  const eraserEnd = convertToMeters(eraserSegment.end);
  const length = getDistance(eraserStart, eraserEnd);
  const cosine = length === 0 ? 1 : (eraserEnd.x - eraserStart.x) / length;
  const sine = length === 0 ? 0 : (eraserEnd.y - eraserStart.y) / length;

  /** In these coordinates the eraser runs along the x axis from 0 to `length`. */
  function convertToEraserAxes(point: Point): Vector {
    const { x, y } = convertToMeters(point);
    return {
      x: (x - eraserStart.x) * cosine + (y - eraserStart.y) * sine,
      y: (y - eraserStart.y) * cosine - (x - eraserStart.x) * sine,
    };
  }

  const isInEndCircle = ({ x, y }: Vector): boolean =>
    (x - length) * (x - length) + y * y < radiusMeters * radiusMeters;

  return (startPoint, endPoint) => {
    const origin = convertToEraserAxes(startPoint);
    const target = convertToEraserAxes(endPoint);
    // Most nearby segments are short and lie wholly under the finger, which needs no clipping.
    if (isInEndCircle(origin) && isInEndCircle(target)) return { start: 0, end: 1 };

    const direction = { x: target.x - origin.x, y: target.y - origin.y };
    const along = clipToRange(origin.x, direction.x, 0, length);
    const across = clipToRange(origin.y, direction.y, -radiusMeters, radiusMeters);
    const overlap = { start: Math.max(along.start, across.start), end: Math.min(along.end, across.end) };
    const rectangle = overlap.start <= overlap.end ? overlap : EMPTY_INTERVAL;
    const startCircle = clipToCircle(origin, direction, radiusMeters);
    const endCircle = clipToCircle({ x: origin.x - length, y: origin.y }, direction, radiusMeters);
    // The area is convex, so the three intervals form one.
    const start = Math.max(0, Math.min(rectangle.start, startCircle.start, endCircle.start));
    const end = Math.min(1, Math.max(rectangle.end, startCircle.end, endCircle.end));
    return start < end ? { start, end } : null;
  };
}

/** Returns, for each stroke within `radiusMeters` of `eraserSegment`, the intervals of point indexes that are. */
export function findErasedIntervals(
  strokes: Stroke[],
  eraserSegment: Segment,
  radiusMeters: number,
): Map<Stroke, Interval[]> {
  const clipSegment = createEraserClip(eraserSegment, radiusMeters);
  const bounds = getSearchBounds([eraserSegment.start, eraserSegment.end], radiusMeters);
  const intervalsByStroke = new Map<Stroke, Interval[]>();
  visitNearbySegments(strokes, bounds, (stroke, index) => {
    const fractions = clipSegment(stroke.points[index], stroke.points[index + 1]);
    if (fractions === null) return;
    const intervals = intervalsByStroke.get(stroke) ?? [];
    const lastInterval = intervals.at(-1);
    if (lastInterval?.end === index + fractions.start) lastInterval.end = index + fractions.end;
    else intervals.push({ start: index + fractions.start, end: index + fractions.end });
    intervalsByStroke.set(stroke, intervals);
  });
  return intervalsByStroke;
}
