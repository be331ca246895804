import { Gesture, type PanGesture, State } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Vector } from '../../domain/pattern/geometry';
import { MARKER_RADIUS } from '../../domain/pattern/labelLayout';
import { unprojectPosition } from '../../domain/pattern/projection';
import { getDistanceMeters } from '../../domain/pattern/rink';
import type { Point } from '../../domain/program/types';
import { useAppSelector } from '../../state/hooks';
import { selectPlacingEntry } from '../../state/patternSelectors';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import type { InkControls } from './useLiveInk';
import type { NumberedMarker } from './useMarkerLayout';
import type { RinkViewport } from './useRinkViewport';
import type { ToolControls } from './useToolGesture';

/** `pinch` lasts from a second finger's arrival until every finger has lifted. */
type TouchMode = 'idle' | 'ink' | 'tool' | 'pinch';

function findNearestEntryId(markers: NumberedMarker[], point: Point, radiusMeters: number): string | null {
  'worklet';
  let nearestEntryId = null;
  let nearestDistance = radiusMeters;
  for (const marker of markers) {
    const distance = getDistanceMeters(marker.point, point);
    if (distance > nearestDistance) continue;
    nearestDistance = distance;
    nearestEntryId = marker.entryId;
  }
  return nearestEntryId;
}

/** Routes the rink's touches: one finger to a marker or the active tool, and two fingers to the viewport. */
export function useCanvasGesture(
  { liveProjection, updatePinch, endPinch }: RinkViewport,
  markers: NumberedMarker[],
  { startInk, extendInk, releaseInk, discardInk }: InkControls,
  { startTool, moveTool, endTool }: ToolControls,
): PanGesture {
  const isDrawing = useAppSelector((state) => state.patternTools.tool === 'draw');
  const placingEntryId = useAppSelector((state) => selectPlacingEntry(state)?.id);
  // The other tools work on the line beside a marker, so they leave the marker only its visible disc.
  const markerRadius = isDrawing ? MIN_TOUCH_SIZE / 2 : MARKER_RADIUS + 2;
  const touchMode = useSharedValue<TouchMode>('idle');

  function startTouch({ x, y }: Vector): void {
    'worklet';
    if (touchMode.get() !== 'idle') return;
    const projection = liveProjection.get();
    const point = unprojectPosition(projection, { x, y });
    const entryId = placingEntryId ?? findNearestEntryId(markers, point, markerRadius / projection.scale);
    if (isDrawing && entryId === null) {
      touchMode.set('ink');
      startInk({ x, y });
    } else {
      touchMode.set('tool');
      scheduleOnRN(startTool, { point, scale: projection.scale, entryId });
    }
  }

  function moveTouch({ x, y }: Vector): void {
    'worklet';
    if (touchMode.get() === 'ink') extendInk({ x, y });
    else if (touchMode.get() === 'tool') scheduleOnRN(moveTool, unprojectPosition(liveProjection.get(), { x, y }));
  }

  function endTouch(isCancelled: boolean, nextMode: TouchMode): void {
    'worklet';
    const mode = touchMode.get();
    touchMode.set(nextMode);
    if (mode === 'tool') scheduleOnRN(endTool, isCancelled);
    else if (mode === 'pinch') endPinch();
    else if (isCancelled) discardInk();
    else releaseInk();
  }

  return Gesture.Pan()
    .withTestId('rink')
    .minDistance(0)
    .onBegin(startTouch)
    .onStart(moveTouch)
    .onUpdate(moveTouch)
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) endTouch(true, 'pinch');
    })
    .onTouchesMove(({ allTouches }) => {
      if (touchMode.get() === 'pinch' && allTouches.length > 1) updatePinch(allTouches);
    })
    .onTouchesUp(endPinch)
    .onFinalize(({ state }) => endTouch(state === State.CANCELLED, 'idle'));
}
