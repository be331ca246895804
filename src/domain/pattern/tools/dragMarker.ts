import type { ProgramEntry } from '../../program/entries';
import type { Marker, Point } from '../../program/types';
import { getMarkerPoint, setMarker, snapMarker } from '../markers';
import { isWithinTapSlop, type ToolGesture, type ToolScene } from './toolGesture';

/** In screen points. */
const SNAP_RADIUS = 18;

/** Drags the marker of `entry`. An entry from the tray lands under the finger; a placed one ignores a tap. */
export function startMarkerDrag(scene: ToolScene, startPoint: Point, entry: ProgramEntry): ToolGesture {
  const { strokes, placedEntries, partnerView, scale } = scene;
  const placedPoint = placedEntries.find((placedEntry) => placedEntry.entry.id === entry.id)?.point;
  const origin = placedPoint ?? startPoint;
  const preview = { movingEntries: [{ entry, point: origin }] };
  let marker: Marker | null = null;

  return {
    addSample(point) {
      const isTap = marker === null && placedPoint && isWithinTapSlop(startPoint, point, scale);
      if (isTap) return { markerPoints: [origin] };
      const target = { x: origin.x + point.x - startPoint.x, y: origin.y + point.y - startPoint.y };
      marker = snapMarker(strokes, entry, partnerView, target, SNAP_RADIUS / scale);
      return { markerPoints: [getMarkerPoint(strokes, marker)] };
    },
    getPreview: () => preview,
    apply: (program) => (marker === null ? program : setMarker(program, entry.id, marker)),
  };
}
