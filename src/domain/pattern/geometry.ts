/** A position or offset on axes of equal scale: metres or screen points. */
export interface Vector {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** A closed interval with `start` <= `end`. */
export interface Interval {
  start: number;
  end: number;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function getDistance(first: Vector, second: Vector): number {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function interpolateVector(start: Vector, end: Vector, fraction: number): Vector {
  'worklet';
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns the vertex at a fractional `index`, which is clamped to the polyline. An integer returns the same object. */
export function interpolatePolyline(vertices: Vector[], index: number): Vector {
  'worklet';
  const clampedIndex = clampValue(index, 0, vertices.length - 1);
  const lowerIndex = Math.floor(clampedIndex);
  if (lowerIndex === clampedIndex) return vertices[lowerIndex];
  return interpolateVector(vertices[lowerIndex], vertices[lowerIndex + 1], clampedIndex - lowerIndex);
}

/** Returns the fractional index at which the ascending `values` reach `target`, clamped to the array. */
export function findFractionalIndex(values: number[], target: number): number {
  'worklet';
  let lowerIndex = 0;
  let upperIndex = values.length - 1;
  if (target <= values[lowerIndex]) return lowerIndex;
  if (target >= values[upperIndex]) return upperIndex;
  while (upperIndex - lowerIndex > 1) {
    const middleIndex = (lowerIndex + upperIndex) >> 1;
    if (values[middleIndex] <= target) lowerIndex = middleIndex;
    else upperIndex = middleIndex;
  }
  return lowerIndex + (target - values[lowerIndex]) / (values[upperIndex] - values[lowerIndex]);
}

/** Returns the indexes of `interval`: its two ends and every integer between them. */
export function listIntervalIndexes({ start, end }: Interval): number[] {
  const indexes = [start];
  for (let index = Math.floor(start) + 1; index < end; index += 1) indexes.push(index);
  indexes.push(end);
  return indexes;
}

export function slicePolyline(vertices: Vector[], interval: Interval): Vector[] {
  return listIntervalIndexes(interval).map((index) => interpolatePolyline(vertices, index));
}

/** Returns the union of `intervals` as disjoint intervals in ascending order. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const mergedIntervals: Interval[] = [];
  for (const { start, end } of [...intervals].sort((first, second) => first.start - second.start)) {
    const previousInterval = mergedIntervals.at(-1);
    if (previousInterval && start <= previousInterval.end) previousInterval.end = Math.max(previousInterval.end, end);
    else mergedIntervals.push({ start, end });
  }
  return mergedIntervals;
}

/** Returns the parts of 0 to `end` that the disjoint, ascending `intervals` leave uncovered. */
export function invertIntervals(intervals: Interval[], end: number): Interval[] {
  const starts = [0, ...intervals.map((interval) => interval.end)];
  return starts
    .map((start, index) => ({ start, end: intervals[index]?.start ?? end }))
    .filter((interval) => interval.end > interval.start);
}

export function getBounds(vertices: Vector[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of vertices) {
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  return bounds;
}

export function createBounds(center: Vector, width: number, height: number): Bounds {
  const minX = center.x - width / 2;
  const minY = center.y - height / 2;
  return { minX, minY, maxX: minX + width, maxY: minY + height };
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.minX <= second.maxX && first.maxX >= second.minX && first.minY <= second.maxY && first.maxY >= second.minY
  );
}

/** Falls from 1 at `distance` 0 to 0 at `range`. Slope and curvature are zero at both ends, so it adds no kink. */
export function getFalloffWeight(distance: number, range: number): number {
  const fraction = Math.min(1, Math.abs(distance) / range);
  return 1 - fraction * fraction * fraction * (fraction * (fraction * 6 - 15) + 10);
}
