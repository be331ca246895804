import type { Point } from '../program/types';
import { memoizeByReference } from './memoizeByReference';
import { RINK_LENGTH_METERS, RINK_WIDTH_METERS } from './rink';

/** The dash and gap of the lady's strokes, in line widths. */
const DASH_PATTERN = [2.2, 2.4];

export function getDashArray(lineWidth: number): number[] {
  return DASH_PATTERN.map((length) => length * lineWidth);
}

/** Returns SVG path data through `points`, in rink metres to the millimetre. */
export function formatPathData(points: Point[]): string {
  const coordinates = points.map(
    ({ x, y }) =>
      `${Math.round(x * RINK_LENGTH_METERS * 1000) / 1000} ${Math.round(y * RINK_WIDTH_METERS * 1000) / 1000}`,
  );
  return `M${coordinates.join('L')}`;
}

/** `formatPathData` for a stroke's points, computed once for each array. */
export const getStrokePathData = memoizeByReference(formatPathData);
