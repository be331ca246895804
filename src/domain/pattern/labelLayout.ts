import type { Point, Stroke } from '../program/types';
import { type Bounds, createBounds, getBounds, type Vector } from './geometry';
import { createOccupancyGrid } from './occupancyGrid';
import { projectPoint, type RinkProjection, unprojectPosition } from './projection';
import { isInsideRink } from './rink';
import { visitNearbySegments } from './strokeSearch';

// Sizes in screen points, for 12-point text.
export const MARKER_RADIUS = 12;
export const LABEL_HEIGHT = 22;
const LABEL_PADDING = 7;
const LABEL_GAP = 3;
/** Free space beyond a label, so that it is clearly nearer to its own marker than to the next one. */
const LABEL_CLEARANCE = 10;

/** Beyond this many segments the pattern leaves few clear positions, so labels stop looking for one. */
const MAX_AVOIDED_SEGMENT_COUNT = 10_000;

/** The directions from a marker to its label, in order of preference. */
const LABEL_DIRECTIONS: Vector[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 0.6, y: 1 },
  { x: -0.6, y: 1 },
  { x: 0.6, y: -1 },
  { x: -0.6, y: -1 },
];

export interface LabelRequest {
  point: Point;
  text: string;
}

export interface LabelBox {
  /** From the marker's centre to the label's centre, in screen points. */
  offset: Vector;
  width: number;
}

function estimateCharacterWidth(character: string): number {
  if (/[MWmw]/.test(character)) return 11.5;
  if (/[Iijl!.,' ]/.test(character)) return 3.8;
  if (/[frt-]/.test(character)) return 5.4;
  return /[A-Z+<]/.test(character) ? 8.6 : 7.6;
}

export function estimateLabelWidth(text: string): number {
  return Math.ceil(
    [...text].reduce((width, character) => width + estimateCharacterWidth(character), 2 * LABEL_PADDING),
  );
}

function listCornerPoints(projection: RinkProjection, { minX, minY, maxX, maxY }: Bounds): Point[] {
  return [minX, maxX].flatMap((x) => [minY, maxY].map((y) => unprojectPosition(projection, { x, y })));
}

function coversStroke(strokes: Stroke[], rinkBounds: Bounds): boolean {
  let isCovering = false;
  visitNearbySegments(strokes, rinkBounds, () => (isCovering = true));
  return isCovering;
}

/**
 * Returns a box for each request, or null where there is no room. A box stays inside the boards, avoids every marker
 * and earlier label, and avoids `strokes` where it can. The result does not depend on the projection's centre.
 */
export function layoutLabels(
  requests: LabelRequest[],
  strokes: Stroke[],
  { scale, isRotated }: Omit<RinkProjection, 'center'>,
): (LabelBox | null)[] {
  const projection = { center: { x: 0, y: 0 }, scale, isRotated };
  const segmentCount = strokes.reduce((count, { points }) => count + points.length - 1, 0);
  const avoidedStrokes = segmentCount > MAX_AVOIDED_SEGMENT_COUNT ? [] : strokes;
  const positions = requests.map(({ point }) => projectPoint(projection, point));
  const grid = createOccupancyGrid();
  for (const position of positions) grid.add(createBounds(position, 2 * MARKER_RADIUS, 2 * MARKER_RADIUS));

  return requests.map(({ text }, index) => {
    const width = estimateLabelWidth(text);
    const candidates = LABEL_DIRECTIONS.map((direction) => {
      const offset = {
        x: direction.x * (MARKER_RADIUS + LABEL_GAP + width / 2),
        y: direction.y * (MARKER_RADIUS + LABEL_GAP + LABEL_HEIGHT / 2),
      };
      const center = { x: positions[index].x + offset.x, y: positions[index].y + offset.y };
      const [bounds, outerBounds] = [0, LABEL_CLEARANCE].map((shift) =>
        createBounds(
          { x: center.x + direction.x * shift, y: center.y + direction.y * shift },
          width + LABEL_GAP,
          LABEL_HEIGHT + LABEL_GAP,
        ),
      );
      return { offset, bounds, outerBounds };
    }).filter(
      ({ bounds, outerBounds }) =>
        grid.isFree(bounds) && grid.isFree(outerBounds) && listCornerPoints(projection, bounds).every(isInsideRink),
    );
    if (candidates.length === 0) return null;

    const { offset, bounds } =
      candidates.find((candidate) => {
        return !coversStroke(avoidedStrokes, getBounds(listCornerPoints(projection, candidate.bounds)));
      }) ?? candidates[0];
    grid.add(bounds);
    return { offset, width };
  });
}
