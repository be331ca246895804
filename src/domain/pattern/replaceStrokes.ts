import type { Marker, Program, Stroke } from '../program/types';
import { findFractionalIndex, interpolatePolyline, type Interval, listIntervalIndexes } from './geometry';
import { createStrokeMarker, getMarkerPoint } from './markers';
import { createStoredPoint } from './rink';

/** A stroke made from part or all of another one. */
export interface StrokePiece {
  stroke: Stroke;
  /** For each point, the fractional index in the source stroke from which it derives, in ascending order. */
  sourceIndexes: number[];
}

/** Returns the part of `stroke` within an `interval` of its point indexes, sharing every whole point. */
export function createPiece(stroke: Stroke, interval: Interval, fields: Partial<Stroke>): StrokePiece {
  const sourceIndexes = listIntervalIndexes(interval);
  const points = sourceIndexes.map((index) =>
    Number.isInteger(index) ? stroke.points[index] : createStoredPoint(interpolatePolyline(stroke.points, index)),
  );
  return { stroke: { ...stroke, ...fields, points }, sourceIndexes };
}

/** Applies `mapMarker` to every marker that is on a stroke, and shares the elements whose marker it returns as is. */
export function mapStrokeMarkers(
  program: Program,
  mapMarker: (marker: Extract<Marker, { kind: 'stroke' }>) => Marker,
): Program['elements'] {
  const elements = program.elements.map((element) => {
    const marker = element.marker?.kind === 'stroke' ? mapMarker(element.marker) : element.marker;
    return marker === element.marker ? element : { ...element, marker };
  });
  return elements.some((element, index) => element !== program.elements[index]) ? elements : program.elements;
}

/**
 * Replaces each stroke that has an entry in `piecesByStrokeId` with its pieces, at the same position in the order.
 * A marker keeps its position along the piece that covers it. If no piece does, it stays on the ice as a free marker.
 */
export function replaceStrokes(program: Program, piecesByStrokeId: ReadonlyMap<string, StrokePiece[]>): Program {
  return {
    ...program,
    strokes: program.strokes.flatMap(
      (stroke) => piecesByStrokeId.get(stroke.id)?.map((piece) => piece.stroke) ?? [stroke],
    ),
    elements: mapStrokeMarkers(program, (marker) => {
      const pieces = piecesByStrokeId.get(marker.strokeId);
      if (!pieces) return marker;
      const piece = pieces.find(
        ({ sourceIndexes }) =>
          sourceIndexes[0] <= marker.pointIndex && marker.pointIndex <= sourceIndexes[sourceIndexes.length - 1],
      );
      if (!piece) return { kind: 'free', point: createStoredPoint(getMarkerPoint(program.strokes, marker)) };
      const pointIndex = findFractionalIndex(piece.sourceIndexes, marker.pointIndex);
      return createStrokeMarker({ strokeId: piece.stroke.id, pointIndex });
    }),
  };
}
