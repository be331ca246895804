import type { Vector } from '../../src/domain/pattern/geometry';
import { convertFromMeters, convertToMeters, createStoredPoint, RINK_CENTER } from '../../src/domain/pattern/rink';
import type { Point } from '../../src/domain/program/types';

const CENTER = convertToMeters(RINK_CENTER);
const POINTS_PER_SPAN = 30;

/** Parses "x,y x,y …" in metres from the centre of the rink. */
function parseWaypoints(text: string): Vector[] {
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });
}

/** Returns a uniform cubic B-spline that starts and ends on the outer `controlPoints`. */
function interpolateSpline(controlPoints: Vector[]): Point[] {
  const getControlPoint = (index: number): Vector =>
    controlPoints[Math.min(controlPoints.length - 1, Math.max(0, index))];
  return Array.from({ length: controlPoints.length * POINTS_PER_SPAN + 1 }, (_, pointIndex) => {
    const position = pointIndex / POINTS_PER_SPAN - 0.5;
    const spanIndex = Math.floor(position);
    const t = position - spanIndex;
    const weights = [(1 - t) ** 3, 3 * t ** 3 - 6 * t ** 2 + 4, -3 * t ** 3 + 3 * t ** 2 + 3 * t + 1, t ** 3];
    const blendAxis = (axis: 'x' | 'y'): number =>
      weights.reduce((sum, weight, index) => sum + (weight / 6) * getControlPoint(spanIndex - 1 + index)[axis], 0);
    return createStoredPoint(convertFromMeters({ x: CENTER.x + blendAxis('x'), y: CENTER.y + blendAxis('y') }));
  });
}

/** Returns an anticlockwise circuit of lobes, `insetMeters` inside the outermost one. */
export function createLobePattern(insetMeters: number): Point[] {
  const waypoints = parseWaypoints(
    '-25,4 -19,13 -10,4.5 -2,14 6,4.5 15,14 25,9 28,0 25,-9 15,-14 6,-4.5 -2,-14 -10,-4.5 -19,-13 -25,-4',
  );
  return interpolateSpline(
    waypoints.map(({ x, y }) => ({ x: x * (1 - insetMeters / 27), y: y - Math.sign(y) * insetMeters })),
  );
}

export const SHORT_PROGRAM_PATTERN = interpolateSpline(
  parseWaypoints(
    '0,0 -5,-9 -17,-13 -27,-7 -27,6 -16,13 -2,7 7,-2 15,-13 26,-9 27,5 17,12 9,5 15,-4 22,-1 19,6 10,1 2,-9 -6,-5 -9,4 -17,3 -16,-3',
  ),
);

export const FREE_SKATE_PATTERN = interpolateSpline(
  parseWaypoints(
    '-3,0 4,10 16,13 28,6 27,-9 13,-13 3,-2 -6,10 -20,14 -29,2 -23,-12 -11,-11 -11,1 -20,5 -23,-3 -12,-5 0,-12 9,-6 12,5 21,6 21,-4',
  ),
);
