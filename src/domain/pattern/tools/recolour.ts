import type { Point, Program, Stroke } from '../../program/types';
import { findFractionalIndex, type Interval, invertIntervals } from '../geometry';
import { createStrokeMarker } from '../markers';
import { createPiece, mapStrokeMarkers, replaceStrokes, type StrokePiece } from '../replaceStrokes';
import { getDistanceMeters } from '../rink';
import {
  createRunPath,
  getDistanceAtIndex,
  isContinuation,
  listCoveredStrokes,
  type SkatingPath,
} from '../skatingPath';
import { findNearestLocation, projectOntoSegment, type StrokeLocation } from '../strokeSearch';
import { addToSelection, getSelectionPathData, type StrokeParts, type StrokeSelection } from './strokeSelection';
import { isWithinTapSlop, type ToolGesture, type ToolPreview, type ToolScene } from './toolGesture';

// Sizes in screen points.
const BRUSH_RADIUS = 22;
/** The brush must travel this far along a line, so that crossing one colours nothing. */
const MIN_BRUSHED_LENGTH = 16;
/** A brush that comes this near to the end of a line colours it to the end. */
const END_SNAP_LENGTH = 10;

/** The brush's progress along one unbroken line. Distances are metres along `path`. */
interface BrushTrack {
  path: SkatingPath;
  distance: number;
  start: number;
  end: number;
}

/** Returns the distance nearest to `point` within `searchRange` of the track's own, or null if the brush has left the line. */
function followTrack({ path, distance }: BrushTrack, point: Point, searchRange: number, radius: number): number | null {
  const endIndex = Math.ceil(findFractionalIndex(path.distances, distance + searchRange));
  let nearestIndex = null;
  let nearestDistance = radius;
  for (
    let index = Math.floor(findFractionalIndex(path.distances, distance - searchRange));
    index < endIndex;
    index += 1
  ) {
    const { fraction, distanceMeters } = projectOntoSegment(path.points[index], path.points[index + 1], point);
    if (distanceMeters > nearestDistance) continue;
    nearestDistance = distanceMeters;
    nearestIndex = index + fraction;
  }
  return nearestIndex === null ? null : getDistanceAtIndex(path, nearestIndex);
}

function snapToEnds({ path, start, end }: BrushTrack, snapMeters: number): Interval {
  return { start: start < snapMeters ? 0 : start, end: end > path.lengthMeters - snapMeters ? path.lengthMeters : end };
}

function listColouredPieces({ stroke, intervals }: StrokeParts, colour: string, createId: () => string): StrokePiece[] {
  return [
    ...intervals.map((interval) => ({ interval, colour })),
    ...invertIntervals(intervals, stroke.points.length - 1).map((interval) => ({ interval, colour: stroke.colour })),
  ]
    .sort((first, second) => first.interval.start - second.interval.start)
    .map((part, index) =>
      createPiece(stroke, part.interval, { id: index === 0 ? stroke.id : createId(), colour: part.colour }),
    );
}

/** Joins each stroke of `colour` to the previous one if it continues it in that colour, which undoes a highlight. */
function joinContinuations(program: Program, colour: string): Program {
  const strokes: Stroke[] = [];
  const joinLocations = new Map<string, StrokeLocation>();
  for (const stroke of program.strokes) {
    const previous = strokes.at(-1);
    if (previous?.colour === colour && stroke.colour === colour && isContinuation(previous, stroke)) {
      joinLocations.set(stroke.id, { strokeId: previous.id, pointIndex: previous.points.length - 1 });
      strokes[strokes.length - 1] = { ...previous, points: previous.points.concat(stroke.points.slice(1)) };
    } else {
      strokes.push(stroke);
    }
  }
  const elements = mapStrokeMarkers(program, (marker) => {
    const join = joinLocations.get(marker.strokeId);
    return join ? createStrokeMarker({ ...join, pointIndex: join.pointIndex + marker.pointIndex }) : marker;
  });
  return { ...program, strokes, elements };
}

/** A tap recolours the nearest stroke. A drag follows one line at a time and recolours the part that it covers. */
export function startRecolour({ strokes, scale }: ToolScene, startPoint: Point, colour: string): ToolGesture {
  const radius = BRUSH_RADIUS / scale;
  const selection: StrokeSelection = new Map();
  const preview: ToolPreview = { lines: [{ colour, isDashed: false }], cursorRadius: BRUSH_RADIUS };
  let track: BrushTrack | null = null;
  let previousPoint = startPoint;
  let isTap = true;

  function findTrack(point: Point): BrushTrack | null {
    const location = findNearestLocation(strokes, point, radius);
    if (location === null) return null;
    const { path, distance } = createRunPath(strokes, location);
    return { path, distance, start: distance, end: distance };
  }

  function advanceTrack(point: Point): BrushTrack | null {
    const distance = track && followTrack(track, point, 2 * getDistanceMeters(previousPoint, point) + radius, radius);
    if (track === null || distance === null) return findTrack(point);
    return { ...track, distance, start: Math.min(track.start, distance), end: Math.max(track.end, distance) };
  }

  function listTappedParts(): StrokeParts[] {
    const strokeId = findNearestLocation(strokes, startPoint, radius)?.strokeId;
    return strokes
      .filter(({ id }) => id === strokeId)
      .map((stroke) => ({ stroke, intervals: [{ start: 0, end: stroke.points.length - 1 }] }));
  }

  return {
    addSample(point) {
      isTap &&= isWithinTapSlop(startPoint, point, scale);
      track = advanceTrack(point);
      previousPoint = point;
      if (track && !isTap && (track.end - track.start) * scale >= MIN_BRUSHED_LENGTH) {
        for (const { stroke, interval } of listCoveredStrokes(track.path, snapToEnds(track, END_SNAP_LENGTH / scale))) {
          addToSelection(selection, stroke, [interval]);
        }
      }
      return { linePaths: [getSelectionPathData(selection)], cursorPoint: point };
    },
    getPreview: () => preview,
    apply(program, createId) {
      const changedParts = (isTap ? listTappedParts() : [...selection.values()]).filter(
        ({ stroke }) => stroke.colour !== colour,
      );
      if (changedParts.length === 0) return program;
      const pieces = new Map(
        changedParts.map((parts) => [parts.stroke.id, listColouredPieces(parts, colour, createId)]),
      );
      return joinContinuations(replaceStrokes(program, pieces), colour);
    },
  };
}
