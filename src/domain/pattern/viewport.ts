import type { Point } from '../program/types';
import { clampValue, getDistance, interpolateVector, type Size, type Vector } from './geometry';
import { getRinkSize, projectPoint, type RinkProjection, unprojectPosition } from './projection';
import { RINK_CENTER } from './rink';

const MAX_ZOOM = 6;
/** How far, in screen points, a zoomed rink's boards can be pulled in from the edge of the view. */
const PAN_MARGIN = 64;

/** The part of the rink in view. It does not depend on the view's size, so it survives a rotation of the device. */
export interface Viewport {
  zoom: number;
  /** The rink point at the centre of the view. */
  focus: Point;
}

export const FITTED_VIEWPORT: Viewport = { zoom: 1, focus: RINK_CENTER };

/** Returns the projection that shows `viewport`, given the projection that fits the whole rink. */
export function applyViewport(fit: RinkProjection, { zoom, focus }: Viewport): RinkProjection {
  'worklet';
  const zoomed = { ...fit, scale: fit.scale * zoom };
  const { x, y } = projectPoint(zoomed, focus);
  return { ...zoomed, center: { x: 2 * fit.center.x - x, y: 2 * fit.center.y - y } };
}

/** Returns the viewport that keeps the rink under two fingers as they move from `startTouches` to `touches`. */
export function pinchViewport(
  fit: RinkProjection,
  viewSize: Size,
  startViewport: Viewport,
  startTouches: Vector[],
  touches: Vector[],
): Viewport {
  'worklet';
  const spanRatio = getDistance(touches[0], touches[1]) / Math.max(1, getDistance(startTouches[0], startTouches[1]));
  const zoom = clampValue(startViewport.zoom * spanRatio, 1, MAX_ZOOM);
  const startMidpoint = interpolateVector(startTouches[0], startTouches[1], 0.5);
  const midpoint = interpolateVector(touches[0], touches[1], 0.5);
  const startCenter = applyViewport(fit, startViewport).center;
  const growth = zoom / startViewport.zoom;

  const zoomed = { ...fit, scale: fit.scale * zoom };
  const rinkSize = getRinkSize(zoomed);
  const margin = PAN_MARGIN * Math.min(1, zoom - 1);
  const limitX = Math.max(0, (rinkSize.width - viewSize.width) / 2) + margin;
  const limitY = Math.max(0, (rinkSize.height - viewSize.height) / 2) + margin;
  const center = {
    x: clampValue(
      midpoint.x + (startCenter.x - startMidpoint.x) * growth,
      fit.center.x - limitX,
      fit.center.x + limitX,
    ),
    y: clampValue(
      midpoint.y + (startCenter.y - startMidpoint.y) * growth,
      fit.center.y - limitY,
      fit.center.y + limitY,
    ),
  };
  return { zoom, focus: unprojectPosition({ ...zoomed, center }, fit.center) };
}

/** Returns the view transform, about the view's centre, that moves content drawn under `source` to match `target`. */
export function getViewTransform(
  source: RinkProjection,
  target: RinkProjection,
  viewCenter: Vector,
): [{ translateX: number }, { translateY: number }, { scale: number }] {
  'worklet';
  const scale = target.scale / source.scale;
  return [
    { translateX: target.center.x - viewCenter.x - (source.center.x - viewCenter.x) * scale },
    { translateY: target.center.y - viewCenter.y - (source.center.y - viewCenter.y) * scale },
    { scale },
  ];
}
