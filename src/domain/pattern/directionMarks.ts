import type { Point, Stroke } from '../program/types';
import { findFractionalIndex } from './geometry';
import { memoizeByReference } from './memoizeByReference';
import { formatPathData } from './pathData';
import { convertFromMeters, convertToMeters, getDistanceMeters } from './rink';
import { createSkatingPath, getPointAtDistance, listContinuousRuns, type SkatingPath } from './skatingPath';

// Sizes in screen points.
const ARROW_SPACING = 270;
const ARROW_LENGTH = 7;
const ARROW_HALF_WIDTH = 4.5;
const MIN_LINE_LENGTH = 36;
const MARKER_CLEARANCE = 22;
/** An arrow under a marker or in a tight turn tries these shifts along the line. */
const ARROW_SHIFTS = [0, 32, -32, 56, -56];
/** The line on each side of an arrow's tip that must be nearly straight. */
const STRAIGHT_LENGTH = 14;

/** The chord of a nearly straight line, as a fraction of its length. */
const MIN_CHORD_RATIO = 0.93;

/** A long pattern spaces its arrows more widely rather than exceed this count. */
const MAX_SPACED_ARROW_COUNT = 120;

export interface DirectionArrow {
  stroke: Stroke;
  /** An open arrowhead, in rink metres. */
  pathData: string;
}

/** Returns the strokes at which the man's and the lady's paths start: one stroke if they share it. */
export function listStartStrokes(strokes: Stroke[]): Stroke[] {
  const manStroke = strokes.find(({ partner }) => partner !== 'lady');
  const ladyStroke = strokes.find(({ partner }) => partner !== 'man');
  return strokes.filter((stroke) => stroke === manStroke || stroke === ladyStroke);
}

const getStrokePath = memoizeByReference((stroke: Stroke) => createSkatingPath([stroke]));

/** Most runs are one stroke, whose measurements survive every edit of another stroke. */
function getRunPath(run: Stroke[]): SkatingPath {
  return run.length === 1 ? getStrokePath(run[0]) : createSkatingPath(run);
}

function createArrow(path: SkatingPath, distance: number, scale: number): DirectionArrow {
  const tip = getPointAtDistance(path, distance);
  const head = convertToMeters(tip);
  const tail = convertToMeters(getPointAtDistance(path, distance - ARROW_LENGTH / scale));
  const [leftCorner, rightCorner] = [1, -1].map((side) => {
    const ratio = (side * ARROW_HALF_WIDTH) / ARROW_LENGTH;
    return convertFromMeters({ x: tail.x - (head.y - tail.y) * ratio, y: tail.y + (head.x - tail.x) * ratio });
  });
  const strokeIndex = findFractionalIndex(path.firstPointIndexes, findFractionalIndex(path.distances, distance));
  return { stroke: path.strokes[Math.floor(strokeIndex)], pathData: formatPathData([leftCorner, tip, rightCorner]) };
}

function isNearlyStraight(path: SkatingPath, distance: number, scale: number): boolean {
  const startDistance = Math.max(0, distance - STRAIGHT_LENGTH / scale);
  const endDistance = Math.min(path.lengthMeters, distance + STRAIGHT_LENGTH / scale);
  const chordLength = getDistanceMeters(getPointAtDistance(path, startDistance), getPointAtDistance(path, endDistance));
  return chordLength >= MIN_CHORD_RATIO * (endDistance - startDistance);
}

/** Returns evenly spaced arrows for each unbroken line, sized for `scale` points per metre, off markers and cusps. */
export function listDirectionArrows(strokes: Stroke[], scale: number, markerPoints: Point[] = []): DirectionArrow[] {
  const paths = listContinuousRuns(strokes).map(getRunPath);
  const totalLength = paths.reduce((length, path) => length + path.lengthMeters, 0);
  const spacing = Math.max(ARROW_SPACING / scale, totalLength / MAX_SPACED_ARROW_COUNT);

  return paths.flatMap((path) => {
    if (path.lengthMeters * scale < MIN_LINE_LENGTH) return [];
    const avoidsMarkers = (distance: number): boolean => {
      if (distance * scale < ARROW_LENGTH || distance > path.lengthMeters) return false;
      const point = getPointAtDistance(path, distance);
      return markerPoints.every((markerPoint) => getDistanceMeters(markerPoint, point) * scale > MARKER_CLEARANCE);
    };
    const arrowCount = Math.max(1, Math.round(path.lengthMeters / spacing));
    return Array.from({ length: arrowCount }, (_, index) => {
      const evenDistance = ((index + 0.5) * path.lengthMeters) / arrowCount;
      const candidates = ARROW_SHIFTS.map((shift) => evenDistance + shift / scale);
      const distance =
        candidates.find((candidate) => avoidsMarkers(candidate) && isNearlyStraight(path, candidate, scale)) ??
        candidates.find(avoidsMarkers);
      return distance === undefined ? [] : [createArrow(path, distance, scale)];
    }).flat();
  });
}
