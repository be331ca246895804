import type { Point, Stroke } from '../../program/types';
import { type Interval, invertIntervals, slicePolyline } from '../geometry';
import { createPiece, replaceStrokes, type StrokePiece } from '../replaceStrokes';
import { getDistanceMeters } from '../rink';
import { findErasedIntervals } from './eraserGeometry';
import { addToSelection, getSelectionPathData, type StrokeParts, type StrokeSelection } from './strokeSelection';
import type { ToolGesture, ToolPreview, ToolScene } from './toolGesture';

// Sizes in screen points.
export const ERASER_RADIUS = 14;
/** A remnant that stays this near to its first point is erased too, because it renders as a dot. */
const MIN_PIECE_EXTENT = 12;

export type EraseMode = 'whole' | 'part';

/** Returns a function that gives what the eraser sweeps of `strokes` between its previous sample and `point`. */
function createEraserSweep(scale: number): (strokes: Stroke[], point: Point) => Map<Stroke, Interval[]> {
  let previousPoint: Point | null = null;
  return (strokes, point) => {
    const eraserSegment = { start: previousPoint ?? point, end: point };
    previousPoint = point;
    return findErasedIntervals(strokes, eraserSegment, ERASER_RADIUS / scale);
  };
}

function startWholeErase(scene: ToolScene): ToolGesture {
  const findSweptIntervals = createEraserSweep(scene.scale);
  let remainingStrokes = scene.strokes;
  let preview = { fadedStrokeIds: new Set<string>(), cursorRadius: ERASER_RADIUS };

  return {
    addSample(point) {
      const addedIds = [...findSweptIntervals(remainingStrokes, point).keys()].map(({ id }) => id);
      if (addedIds.length > 0) {
        preview = { ...preview, fadedStrokeIds: new Set([...preview.fadedStrokeIds, ...addedIds]) };
        remainingStrokes = remainingStrokes.filter(({ id }) => !addedIds.includes(id));
      }
      return { cursorPoint: point };
    },
    getPreview: () => preview,
    apply: (program) => replaceStrokes(program, new Map([...preview.fadedStrokeIds].map((id) => [id, []]))),
  };
}

function listRemainingPieces({ stroke, intervals }: StrokeParts, scale: number, createId: () => string): StrokePiece[] {
  function exceedsMinExtent(interval: Interval): boolean {
    const points = slicePolyline(stroke.points, interval);
    return points.some((point) => getDistanceMeters(points[0], point) * scale >= MIN_PIECE_EXTENT);
  }

  return invertIntervals(intervals, stroke.points.length - 1)
    .filter(exceedsMinExtent)
    .map((interval, index) => createPiece(stroke, interval, { id: index === 0 ? stroke.id : createId() }));
}

function startPartErase(scene: ToolScene): ToolGesture {
  const findSweptIntervals = createEraserSweep(scene.scale);
  const selection: StrokeSelection = new Map();
  const preview: ToolPreview = { lines: [{ colour: null, isDashed: false }], cursorRadius: ERASER_RADIUS };

  return {
    addSample(point) {
      findSweptIntervals(scene.strokes, point).forEach((intervals, stroke) =>
        addToSelection(selection, stroke, intervals),
      );
      return { linePaths: [getSelectionPathData(selection)], cursorPoint: point };
    },
    getPreview: () => preview,
    apply: (program, createId) =>
      replaceStrokes(
        program,
        new Map([...selection].map(([id, parts]) => [id, listRemainingPieces(parts, scene.scale, createId)])),
      ),
  };
}

export function startErase(scene: ToolScene, mode: EraseMode): ToolGesture {
  return mode === 'whole' ? startWholeErase(scene) : startPartErase(scene);
}
