import type { Point } from '../program/types';
import { clampValue, type Vector } from './geometry';

export const RINK_LENGTH_METERS = 60;
export const RINK_WIDTH_METERS = 30;
export const CORNER_RADIUS_METERS = 8.5;
export const RINK_CENTER: Point = { x: 0.5, y: 0.5 };

/** Keeps a clamped point, once rounded, clear of the boards. */
const BOARD_CLEARANCE_METERS = 0.1;
/** Five decimals resolve 0.6 mm, which is invisible at the highest zoom. */
const COORDINATE_FACTOR = 100_000;

export interface RinkLine {
  x: number;
  minY: number;
  maxY: number;
  tone: 'red' | 'blue';
  isWide: boolean;
}

export interface RinkCircle extends Vector {
  radius: number;
  tone: 'red' | 'blue';
}

function createLine(offsetFromCenter: number, tone: RinkLine['tone'], isWide: boolean): RinkLine {
  const cornerDepth = Math.max(0, Math.abs(offsetFromCenter) - (RINK_LENGTH_METERS / 2 - CORNER_RADIUS_METERS));
  const minY = CORNER_RADIUS_METERS - Math.sqrt(CORNER_RADIUS_METERS ** 2 - cornerDepth ** 2);
  return { x: RINK_LENGTH_METERS / 2 + offsetFromCenter, minY, maxY: RINK_WIDTH_METERS - minY, tone, isWide };
}

function createQuadrantCircles(offsetX: number, offsetY: number, radius: number): RinkCircle[] {
  return [-offsetX, offsetX].flatMap((x) =>
    [-offsetY, offsetY].map((y): RinkCircle => {
      return { x: RINK_LENGTH_METERS / 2 + x, y: RINK_WIDTH_METERS / 2 + y, radius, tone: 'red' };
    }),
  );
}

/** In metres from the corner at point (0, 0). The judges sit along y = 30. Circles are outlined and spots are filled. */
export const RINK_MARKINGS: { lines: RinkLine[]; circles: RinkCircle[]; spots: RinkCircle[] } = {
  lines: [
    createLine(-26, 'red', false),
    createLine(-7.14, 'blue', true),
    createLine(0, 'red', true),
    createLine(7.14, 'blue', true),
    createLine(26, 'red', false),
  ],
  circles: [
    { x: RINK_LENGTH_METERS / 2, y: RINK_WIDTH_METERS / 2, radius: 4.5, tone: 'blue' },
    ...createQuadrantCircles(20, 7, 4.5),
  ],
  spots: [...createQuadrantCircles(20, 7, 0.3), ...createQuadrantCircles(5.64, 7, 0.3)],
};

export function convertToMeters({ x, y }: Point): Vector {
  'worklet';
  return { x: x * RINK_LENGTH_METERS, y: y * RINK_WIDTH_METERS };
}

export function convertFromMeters({ x, y }: Vector): Point {
  'worklet';
  return { x: x / RINK_LENGTH_METERS, y: y / RINK_WIDTH_METERS };
}

export function getDistanceMeters(first: Point, second: Point): number {
  'worklet';
  const deltaX = (second.x - first.x) * RINK_LENGTH_METERS;
  const deltaY = (second.y - first.y) * RINK_WIDTH_METERS;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns `point` itself if it is at least `clearanceMeters` inside the boards, else the nearest point that is. */
function clampWithClearance(point: Point, clearanceMeters: number): Point {
  'worklet';
  const { x, y } = convertToMeters(point);
  // The rink is every position within the corner radius of an inner rectangle.
  const innerX = clampValue(x, CORNER_RADIUS_METERS, RINK_LENGTH_METERS - CORNER_RADIUS_METERS);
  const innerY = clampValue(y, CORNER_RADIUS_METERS, RINK_WIDTH_METERS - CORNER_RADIUS_METERS);
  const ratio = (CORNER_RADIUS_METERS - clearanceMeters) / Math.hypot(x - innerX, y - innerY);
  if (ratio >= 1) return point;
  return convertFromMeters({ x: innerX + (x - innerX) * ratio, y: innerY + (y - innerY) * ratio });
}

export function clampToRink(point: Point): Point {
  'worklet';
  return clampWithClearance(point, BOARD_CLEARANCE_METERS);
}

export function isInsideRink(point: Point): boolean {
  return clampWithClearance(point, 0) === point;
}

/** Returns `point` as it is stored: inside the boards and rounded. */
export function createStoredPoint(point: Point): Point {
  const { x, y } = clampToRink(point);
  return {
    x: Math.round(x * COORDINATE_FACTOR) / COORDINATE_FACTOR,
    y: Math.round(y * COORDINATE_FACTOR) / COORDINATE_FACTOR,
  };
}
