import { findFractionalIndex } from '../pattern/geometry';
import { listPlacedEntries, type PlacedEntry } from '../pattern/markers';
import { getDistanceAtLocation, getPointAtDistance, type SkatingPath } from '../pattern/skatingPath';
import { hasPartners, isVisibleInView } from '../program/disciplines';
import { listEntries } from '../program/entries';
import type { Partner, Point, Program } from '../program/types';
import { findPassDistance, getReplayPath } from './replayPath';
import { listSkaters, type Skater } from './skaters';
import type { Cue, Timeline } from './timeline';

/** The part of the time between two keyframes in which the highlight is off the path for a marker that lies off it. */
const DETOUR_FRACTION = 0.3;
const NO_OFFSET: Point = { x: 0, y: 0 };

/** Parallel arrays, in order of time. */
export interface Keyframes {
  timesMs: number[];
  /** The distance along the path. */
  distances: number[];
  /** From the path to the marker, in normalised units. */
  offsets: Point[];
}

/** Where one skater is throughout a replay. */
export interface ReplayRoute {
  skater: Skater;
  path: SkatingPath;
  keyframes: Keyframes;
}

export interface ReplayFrame {
  distance: number;
  point: Point;
}

/** The input for one keyframe. It has a `distance` if that is known without a search, and otherwise a `placement`. */
type Waypoint = { timeMs: number; distance: number } | { timeMs: number; distance: null; placement: PlacedEntry };

function listWaypoints(path: SkatingPath, cues: Cue[], placements: PlacedEntry[], timeline: Timeline): Waypoint[] {
  const placementsById = new Map(placements.map((placement) => [placement.entry.id, placement]));
  const waypoints = cues.flatMap(({ entryId, startMs: timeMs }): Waypoint[] => {
    const placement = placementsById.get(entryId);
    if (placement === undefined) return [];
    const { marker } = placement.entry.members[0];
    const distance = marker?.kind === 'stroke' ? getDistanceAtLocation(path, marker) : null;
    return [distance === null ? { timeMs, distance, placement } : { timeMs, distance }];
  });

  const endMs = cues.at(-1)?.endMs ?? timeline.endMs;
  if ((waypoints[0]?.timeMs ?? Infinity) > timeline.startMs)
    waypoints.unshift({ timeMs: timeline.startMs, distance: 0 });
  if (waypoints[waypoints.length - 1].timeMs < endMs) waypoints.push({ timeMs: endMs, distance: path.lengthMeters });
  return waypoints;
}

/** A skater leaves the path for a marker, unless that marker is on the other skater's stroke. */
function getMarkerOffset(path: SkatingPath, distance: number, { point, location }: PlacedEntry): Point {
  if (location !== null && getDistanceAtLocation(path, location) === null) return NO_OFFSET;
  const pathPoint = getPointAtDistance(path, distance);
  return { x: point.x - pathPoint.x, y: point.y - pathPoint.y };
}

function createKeyframes(path: SkatingPath, waypoints: Waypoint[]): Keyframes {
  const timesMs = waypoints.map(({ timeMs }) => timeMs);
  const distances: number[] = [];
  const offsets: Point[] = [];

  waypoints.forEach((waypoint, index) => {
    if (waypoint.distance !== null) {
      distances.push(waypoint.distance);
      offsets.push(NO_OFFSET);
      return;
    }
    const nextKnown = waypoints.slice(index).find(({ distance }) => distance !== null);
    const start = distances[index - 1] ?? 0;
    const end = Math.max(start, nextKnown?.distance ?? path.lengthMeters);
    const startMs = timesMs[Math.max(0, index - 1)];
    const spanMs = (nextKnown?.timeMs ?? timesMs[timesMs.length - 1]) - startMs;
    const expectedDistance = spanMs === 0 ? start : start + ((end - start) * (waypoint.timeMs - startMs)) / spanMs;

    const distance = findPassDistance(path, waypoint.placement.point, { start, end }, expectedDistance);
    distances.push(distance);
    offsets.push(getMarkerOffset(path, distance, waypoint.placement));
  });
  return { timesMs, distances, offsets };
}

/** Returns a route for each skater who shows in `partnerView` and has strokes. A lone skater counts as the man. */
export function createReplayRoutes(
  { discipline, strokes, elements }: Pick<Program, 'discipline' | 'strokes' | 'elements'>,
  partnerView: Partner,
  timeline: Timeline,
): ReplayRoute[] {
  const placements = listPlacedEntries(strokes, listEntries(elements, partnerView), partnerView);
  return listSkaters(hasPartners(discipline) ? partnerView : 'man').flatMap((skater) => {
    const path = getReplayPath[skater](strokes);
    if (path.points.length === 0) return [];
    const cues = timeline.cues.filter(({ partner }) => isVisibleInView(partner, skater));
    return { skater, path, keyframes: createKeyframes(path, listWaypoints(path, cues, placements, timeline)) };
  });
}

/** Returns where the skater is at `positionMs` of the track. */
export function getReplayFrame(
  path: Pick<SkatingPath, 'points' | 'distances'>,
  { timesMs, distances, offsets }: Keyframes,
  positionMs: number,
): ReplayFrame {
  'worklet';
  const index = findFractionalIndex(timesMs, positionMs);
  const previousIndex = Math.floor(index);
  const nextIndex = Math.ceil(index);
  const fraction = index - previousIndex;
  const distance = distances[previousIndex] + (distances[nextIndex] - distances[previousIndex]) * fraction;

  const { x, y } = getPointAtDistance(path, distance);
  const offset = offsets[fraction < 0.5 ? previousIndex : nextIndex];
  const weight = Math.max(0, 1 - Math.min(fraction, 1 - fraction) / DETOUR_FRACTION);
  return { distance, point: { x: x + offset.x * weight, y: y + offset.y * weight } };
}
