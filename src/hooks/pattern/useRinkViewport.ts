import { useMemo, useState } from 'react';
import { type DerivedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size, Vector } from '../../domain/pattern/geometry';
import { fitRink, type RinkProjection } from '../../domain/pattern/projection';
import { getDistanceMeters } from '../../domain/pattern/rink';
import { applyViewport, FITTED_VIEWPORT, pinchViewport, type Viewport } from '../../domain/pattern/viewport';

// Sizes in screen points. The side margin holds the judges' label and clears the system's back gesture.
const END_MARGIN = 12;
const SIDE_MARGIN = 28;

/** During a pinch, the drawn layers are only transformed until they are this far from the live viewport. */
const MAX_ZOOM_DRIFT = 0.12;
const MAX_PAN_DRIFT = 32;

export interface RinkViewport {
  size: Size;
  /** Shows the whole rink. */
  fit: RinkProjection;
  /** What React draws. It equals `liveProjection` except during a pinch. */
  projection: RinkProjection;
  liveProjection: DerivedValue<RinkProjection>;
  isZoomed: boolean;
  /** A worklet. The first call after `endPinch` anchors the two touches. */
  updatePinch(touches: Vector[]): void;
  /** A worklet. */
  endPinch(): void;
  resetViewport(): void;
}

export function useRinkViewport(size: Size): RinkViewport {
  const fit = useMemo(() => fitRink(size, END_MARGIN, SIDE_MARGIN), [size]);
  const [viewport, setViewport] = useState(FITTED_VIEWPORT);
  const liveViewport = useSharedValue(FITTED_VIEWPORT);
  const publishedViewport = useSharedValue(FITTED_VIEWPORT);
  const pinchStart = useSharedValue<{ viewport: Viewport; touches: Vector[] } | null>(null);
  const liveProjection = useDerivedValue(() => applyViewport(fit, liveViewport.get()));
  const projection = useMemo(() => applyViewport(fit, viewport), [fit, viewport]);

  function publishViewport(): void {
    'worklet';
    publishedViewport.set(liveViewport.get());
    scheduleOnRN(setViewport, liveViewport.get());
  }

  function updatePinch(touches: Vector[]): void {
    'worklet';
    const start = pinchStart.get();
    if (start === null) {
      pinchStart.set({ viewport: liveViewport.get(), touches });
      return;
    }
    const { zoom, focus } = pinchViewport(fit, size, start.viewport, start.touches, touches);
    liveViewport.set({ zoom, focus });
    const published = publishedViewport.get();
    const panDrift = getDistanceMeters(focus, published.focus) * fit.scale * zoom;
    if (Math.abs(zoom / published.zoom - 1) > MAX_ZOOM_DRIFT || panDrift > MAX_PAN_DRIFT) publishViewport();
  }

  function endPinch(): void {
    'worklet';
    if (pinchStart.get() === null) return;
    pinchStart.set(null);
    publishViewport();
  }

  function resetViewport(): void {
    liveViewport.set(FITTED_VIEWPORT);
    publishedViewport.set(FITTED_VIEWPORT);
    setViewport(FITTED_VIEWPORT);
  }

  return { size, fit, projection, liveProjection, isZoomed: viewport.zoom > 1, updatePinch, endPinch, resetViewport };
}
