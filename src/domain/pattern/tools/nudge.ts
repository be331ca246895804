import type { Point, Stroke } from '../../program/types';
import {
  clampValue,
  getFalloffWeight,
  interpolatePolyline,
  type Interval,
  invertIntervals,
  slicePolyline,
} from '../geometry';
import { formatPathData } from '../pathData';
import { replaceStrokes, type StrokePiece } from '../replaceStrokes';
import { clampToRink, createStoredPoint, getDistanceMeters } from '../rink';
import {
  createRunPath,
  getDistanceAtIndex,
  getDistanceAtLocation,
  listCoveredStrokes,
  type SkatingPath,
} from '../skatingPath';
import { findNearestLocation } from '../strokeSearch';
import type { ToolGesture, ToolPreview, ToolScene } from './toolGesture';

// Sizes in screen points.
const NUDGE_RADIUS = 40;
const MIN_FALLOFF_LENGTH = 70;
const MAX_FALLOFF_LENGTH = 400;
const MAX_VERTEX_SPACING = 4;
const MIN_DRAG_LENGTH = 1;

/** The falloff grows with the drag. Above 1.875, the weight's steepest slope, a drag along the line cannot fold it. */
const FALLOFF_PER_DRAG_LENGTH = 2.6;

interface Vertex {
  point: Point;
  /** Metres along the line from the grabbed point. */
  offset: number;
}

/** The part of one stroke that a drag can reach, subdivided finely enough to bend smoothly. */
interface Section {
  stroke: Stroke;
  /** Whole point indexes. */
  interval: Interval;
  vertices: (Vertex & { sourceIndex: number })[];
}

function createSection(
  path: SkatingPath,
  stroke: Stroke,
  coveredInterval: Interval,
  grabDistance: number,
  scale: number,
): Section {
  const firstPointIndex = path.firstPointIndexes[path.strokes.indexOf(stroke)];
  const interval = { start: Math.floor(coveredInterval.start), end: Math.ceil(coveredInterval.end) };
  const sourceIndexes = [];
  for (let index = interval.start; index < interval.end; index += 1) {
    const length = getDistanceMeters(stroke.points[index], stroke.points[index + 1]) * scale;
    const stepCount = Math.max(1, Math.ceil(length / MAX_VERTEX_SPACING));
    for (let step = 0; step < stepCount; step += 1) sourceIndexes.push(index + step / stepCount);
  }
  const vertices = [...sourceIndexes, interval.end].map((sourceIndex) => ({
    sourceIndex,
    point: interpolatePolyline(stroke.points, sourceIndex),
    offset: getDistanceAtIndex(path, firstPointIndex + sourceIndex) - grabDistance,
  }));
  return { stroke, interval, vertices };
}

/** Returns `strokes` without their sections, which the preview's lines show instead. */
function omitSections(strokes: Stroke[], sections: Section[]): Stroke[] {
  return strokes.flatMap((stroke) => {
    const section = sections.find((candidate) => candidate.stroke === stroke);
    if (!section) return [stroke];
    return invertIntervals([section.interval], stroke.points.length - 1).map((interval) => ({
      ...stroke,
      id: `${stroke.id}:${interval.start}`,
      points: slicePolyline(stroke.points, interval),
    }));
  });
}

/** Returns the section's stroke with its vertices moved. It shares every point that is `falloff` or more away. */
function createNudgedPiece(section: Section, falloff: number, moveVertex: (vertex: Vertex) => Point): StrokePiece {
  const { stroke, interval, vertices } = section;
  const isMoved = (vertex?: Vertex): boolean => vertex !== undefined && Math.abs(vertex.offset) < falloff;
  // An inserted vertex is kept only if it moves or anchors a neighbour that does.
  const keptVertices = vertices.filter(
    (vertex, index) =>
      Number.isInteger(vertex.sourceIndex) || [vertices[index - 1], vertex, vertices[index + 1]].some(isMoved),
  );
  const sectionPoints = keptVertices.map((vertex) =>
    isMoved(vertex) || !Number.isInteger(vertex.sourceIndex) ? createStoredPoint(moveVertex(vertex)) : vertex.point,
  );
  const spliceSection = <Item>(items: Item[], sectionItems: Item[]): Item[] =>
    items.slice(0, interval.start).concat(sectionItems, items.slice(interval.end + 1));
  return {
    stroke: { ...stroke, points: spliceSection(stroke.points, sectionPoints) },
    sourceIndexes: spliceSection(
      [...stroke.points.keys()],
      keptVertices.map(({ sourceIndex }) => sourceIndex),
    ),
  };
}

/**
 * Grabs the nearest stroke point within `NUDGE_RADIUS`. Weights fall off along the line and not across the ice, so
 * where the line crosses itself only the grabbed pass moves. With nothing in reach, it only shows the radius.
 */
export function startNudge({ strokes, placedEntries, scale }: ToolScene, startPoint: Point): ToolGesture {
  const location = findNearestLocation(strokes, startPoint, NUDGE_RADIUS / scale);
  if (location === null) {
    const preview = { cursorRadius: NUDGE_RADIUS };
    return { addSample: (point) => ({ cursorPoint: point }), getPreview: () => preview, apply: (program) => program };
  }

  const { path, distance: grabDistance } = createRunPath(strokes, location);
  const maxFalloff = MAX_FALLOFF_LENGTH / scale;
  const sections = listCoveredStrokes(path, { start: grabDistance - maxFalloff, end: grabDistance + maxFalloff }).map(
    ({ stroke, interval }) => createSection(path, stroke, interval, grabDistance, scale),
  );
  const markerVertices = placedEntries.flatMap(({ entry, point, location: markerLocation }) => {
    const distance = markerLocation && getDistanceAtLocation(path, markerLocation);
    const offset = (distance ?? Infinity) - grabDistance;
    return Math.abs(offset) < maxFalloff ? [{ entry, point, offset }] : [];
  });
  const preview: ToolPreview = {
    strokes: omitSections(strokes, sections),
    lines: sections.map(({ stroke }) => ({ colour: stroke.colour, isDashed: stroke.partner === 'lady' })),
    movingEntries: markerVertices,
    cursorRadius: NUDGE_RADIUS,
  };
  const grabPoint = location.point;
  let handlePoint = grabPoint;
  let falloff = 0;

  function moveVertex({ point, offset }: Vertex): Point {
    if (Math.abs(offset) >= falloff) return point;
    const weight = getFalloffWeight(offset, falloff);
    return clampToRink({
      x: point.x + (handlePoint.x - grabPoint.x) * weight,
      y: point.y + (handlePoint.y - grabPoint.y) * weight,
    });
  }

  return {
    addSample(point) {
      handlePoint = clampToRink({ x: grabPoint.x + point.x - startPoint.x, y: grabPoint.y + point.y - startPoint.y });
      const dragLength = getDistanceMeters(grabPoint, handlePoint);
      falloff = clampValue(dragLength * FALLOFF_PER_DRAG_LENGTH, MIN_FALLOFF_LENGTH / scale, maxFalloff);
      if (getDistanceMeters(startPoint, point) * scale < MIN_DRAG_LENGTH) falloff = 0;
      return {
        linePaths: sections.map(({ vertices }) => formatPathData(vertices.map(moveVertex))),
        markerPoints: markerVertices.map(moveVertex),
        cursorPoint: handlePoint,
      };
    },
    getPreview: () => preview,
    apply(program) {
      const movedSections = sections.filter(({ vertices }) =>
        vertices.some(({ offset }) => Math.abs(offset) < falloff),
      );
      return replaceStrokes(
        program,
        new Map(movedSections.map((section) => [section.stroke.id, [createNudgedPiece(section, falloff, moveVertex)]])),
      );
    },
  };
}
