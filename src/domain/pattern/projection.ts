import type { Point } from '../program/types';
import type { Size, Vector } from './geometry';
import { RINK_LENGTH_METERS, RINK_WIDTH_METERS } from './rink';

/** Maps the rink to a view. */
export interface RinkProjection {
  /** The view position of the rink's centre. */
  center: Vector;
  /** Screen points per metre. */
  scale: number;
  /** Turned a quarter clockwise, which moves the judges from the bottom to the left. */
  isRotated: boolean;
}

/** Returns the rink's extent along the view's axes. */
export function getRinkSize({ scale, isRotated }: Omit<RinkProjection, 'center'>): Size {
  'worklet';
  const length = RINK_LENGTH_METERS * scale;
  const width = RINK_WIDTH_METERS * scale;
  return isRotated ? { width, height: length } : { width: length, height: width };
}

/** Centres the largest rink that fits `size`, leaving `endMargin` at its ends and `sideMargin` along its long sides. */
export function fitRink(size: Size, endMargin = 0, sideMargin = endMargin): RinkProjection {
  const longSide = Math.max(size.width, size.height) - 2 * endMargin;
  const shortSide = Math.min(size.width, size.height) - 2 * sideMargin;
  return {
    center: { x: size.width / 2, y: size.height / 2 },
    scale: Math.max(1, Math.min(longSide / RINK_LENGTH_METERS, shortSide / RINK_WIDTH_METERS)),
    isRotated: size.height > size.width,
  };
}

export function projectPoint({ center, scale, isRotated }: RinkProjection, point: Point): Vector {
  'worklet';
  const along = (point.x - 0.5) * RINK_LENGTH_METERS * scale;
  const across = (point.y - 0.5) * RINK_WIDTH_METERS * scale;
  return isRotated ? { x: center.x - across, y: center.y + along } : { x: center.x + along, y: center.y + across };
}

/** The inverse of `projectPoint`. The result can lie outside the rink. */
export function unprojectPosition({ center, scale, isRotated }: RinkProjection, position: Vector): Point {
  'worklet';
  const along = isRotated ? position.y - center.y : position.x - center.x;
  const across = isRotated ? center.x - position.x : position.y - center.y;
  return { x: along / (RINK_LENGTH_METERS * scale) + 0.5, y: across / (RINK_WIDTH_METERS * scale) + 0.5 };
}

/** Returns the SVG transform that maps rink metres to the view. */
export function formatSvgTransform(projection: RinkProjection): string {
  const { x, y } = projectPoint(projection, { x: 0, y: 0 });
  return `translate(${x} ${y}) rotate(${projection.isRotated ? 90 : 0}) scale(${projection.scale})`;
}
