import { isVisibleInView } from '../program/disciplines';
import { type ProgramEntry, updateElements } from '../program/entries';
import type { Marker, Partner, Point, Program, Stroke } from '../program/types';
import { interpolatePolyline } from './geometry';
import { memoizeByReference } from './memoizeByReference';
import { clampToRink, createStoredPoint } from './rink';
import { getDistanceAtLocation, listVisibleStrokes, type SkatingPath } from './skatingPath';
import { findNearestLocation, type StrokeLocation } from './strokeSearch';

const POINT_INDEX_FACTOR = 1_000_000;

export interface PlacedEntry {
  entry: ProgramEntry;
  point: Point;
  /** Where `point` lies along a stroke, or null for a marker that is off the strokes. */
  location: StrokeLocation | null;
}

export function createStrokeMarker({ strokeId, pointIndex }: StrokeLocation): Marker {
  return { kind: 'stroke', strokeId, pointIndex: Math.round(pointIndex * POINT_INDEX_FACTOR) / POINT_INDEX_FACTOR };
}

const getStrokesById = memoizeByReference((strokes: Stroke[]) => new Map(strokes.map((stroke) => [stroke.id, stroke])));

function getMarkerStroke(strokes: Stroke[], strokeId: string): Stroke {
  const stroke = getStrokesById(strokes).get(strokeId);
  if (!stroke) throw new RangeError(`strokes has no stroke with the marker's strokeId ${strokeId}`);
  return stroke;
}

export function getMarkerPoint(strokes: Stroke[], marker: Marker): Point {
  if (marker.kind === 'free') return marker.point;
  return interpolatePolyline(getMarkerStroke(strokes, marker.strokeId).points, marker.pointIndex);
}

/** Returns the partner whose strokes carry the marker of `entry` in `partnerView`. */
export function getMarkerPartner(entry: ProgramEntry, partnerView: Partner): Partner {
  return entry.partner === 'both' ? partnerView : entry.partner;
}

function isSharedInPartnerView(entry: ProgramEntry, partnerView: Partner): boolean {
  return entry.partner === 'both' && partnerView !== 'both';
}

/**
 * Returns the placed ones of `entries` with their positions in `partnerView`. In one partner's view, a shared entry
 * shows at the nearest point of that partner's path. A partner's own step never shows on the other partner's stroke.
 */
export function listPlacedEntries(strokes: Stroke[], entries: ProgramEntry[], partnerView: Partner): PlacedEntry[] {
  return entries.flatMap((entry) => {
    const { marker } = entry.members[0];
    if (marker === null) return [];
    const partner = getMarkerPartner(entry, partnerView);
    const point = getMarkerPoint(strokes, marker);
    const isDisplaced =
      marker.kind === 'free'
        ? isSharedInPartnerView(entry, partnerView)
        : !isVisibleInView(getMarkerStroke(strokes, marker.strokeId).partner, partner);
    const nearestLocation = isDisplaced ? findNearestLocation(listVisibleStrokes(strokes, partner), point) : null;
    const location = nearestLocation ?? (marker.kind === 'stroke' ? marker : null);
    return [{ entry, point: nearestLocation?.point ?? point, location }];
  });
}

/** Returns the distance along `path` of `marker`, or of the path's nearest point to it. An empty path gives 0. */
export function getMarkerDistance(strokes: Stroke[], path: SkatingPath, marker: Marker): number {
  const distance = marker.kind === 'stroke' ? getDistanceAtLocation(path, marker) : null;
  if (distance !== null) return distance;
  const location = findNearestLocation(path.strokes, getMarkerPoint(strokes, marker));
  return (location && getDistanceAtLocation(path, location)) ?? 0;
}

/** Returns the marker for dropping `entry` at `point`: on its partner's nearest stroke if one is within the radius. */
export function snapMarker(
  strokes: Stroke[],
  entry: ProgramEntry,
  partnerView: Partner,
  point: Point,
  radiusMeters: number,
): Marker {
  const location = findNearestLocation(
    listVisibleStrokes(strokes, getMarkerPartner(entry, partnerView)),
    clampToRink(point),
    isSharedInPartnerView(entry, partnerView) ? undefined : radiusMeters,
  );
  return location ? createStrokeMarker(location) : { kind: 'free', point: createStoredPoint(point) };
}

/** A null `marker` returns the entry to the tray. */
export function setMarker(program: Program, entryId: string, marker: Marker | null): Program {
  return { ...program, elements: updateElements(program.elements, new Map([[entryId, { marker }]])) };
}
