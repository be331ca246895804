import type { Point } from '../program/types';
import { memoizeByReference } from './memoizeByReference';
import { RINK_LENGTH_METERS, RINK_WIDTH_METERS } from './rink';

/** The dash and gap of the lady's strokes, in line widths. */
const DASH_PATTERN = [2.2, 2.4];

export function getDashArray(lineWidth: number): number[] {
  return DASH_PATTERN.map((length) => length * lineWidth);
}

/** Returns `point` in rink metres to the millimetre. */
function formatCoordinates({ x, y }: Point): string {
  return `${Math.round(x * RINK_LENGTH_METERS * 1000) / 1000} ${Math.round(y * RINK_WIDTH_METERS * 1000) / 1000}`;
}

/** Returns SVG path data through `points`, in rink metres. */
export function formatPathData(points: Point[]): string {
  return `M${points.map(formatCoordinates).join('L')}`;
}

/** Returns SVG path data with a one-millimetre segment at each of `points`, which a round line cap draws as a dot. */
export function formatDotPathData(points: Point[]): string {
  return points.map((point) => `M${formatCoordinates(point)}h0.001`).join('');
}

/** `formatPathData` for a stroke's points, computed once for each array. */
export const getStrokePathData = memoizeByReference(formatPathData);
