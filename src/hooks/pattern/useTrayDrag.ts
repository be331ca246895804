import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';
import { Gesture, type PanGesture, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';

import type { Vector } from '../../domain/pattern/geometry';
import { unprojectPosition } from '../../domain/pattern/projection';
import { useWindowLayout } from '../common/useWindowLayout';
import type { RinkViewport } from './useRinkViewport';
import type { ToolControls } from './useToolGesture';

/** Movement towards the rink, in screen points, that starts a drag. */
const ACTIVATION_OFFSET = 8;
/** Movement along the tray that leaves the touch to its scroll view. */
const SCROLL_OFFSET = 16;

export interface TrayGestures {
  createTrayGesture(entryId: string): PanGesture;
}

/** Lets an entry be dragged from the tray onto the view that has `canvasRef`. A drop short of that view cancels. */
export function useTrayDrag(
  { size, projection }: RinkViewport,
  { startTool, moveTool, endTool }: ToolControls,
): TrayGestures & { canvasRef: RefObject<View | null> } {
  const { isShort } = useWindowLayout();
  const canvasRef = useRef<View>(null);
  const canvasOrigin = useRef<Vector>({ x: 0, y: 0 });

  function getCanvasPosition({ absoluteX, absoluteY }: PanGestureHandlerEventPayload): Vector {
    return { x: absoluteX - canvasOrigin.current.x, y: absoluteY - canvasOrigin.current.y };
  }

  function createTrayGesture(entryId: string): PanGesture {
    const pan = isShort
      ? Gesture.Pan().activeOffsetX(-ACTIVATION_OFFSET).failOffsetY([-SCROLL_OFFSET, SCROLL_OFFSET])
      : Gesture.Pan().activeOffsetY(-ACTIVATION_OFFSET).failOffsetX([-SCROLL_OFFSET, SCROLL_OFFSET]);
    return pan
      .runOnJS(true)
      .onBegin(() => canvasRef.current?.measureInWindow((x, y) => (canvasOrigin.current = { x, y })))
      .onStart((event) => {
        startTool({ point: unprojectPosition(projection, getCanvasPosition(event)), scale: projection.scale, entryId });
      })
      .onUpdate((event) => moveTool(unprojectPosition(projection, getCanvasPosition(event))))
      .onEnd((event, isComplete) => {
        const { x, y } = getCanvasPosition(event);
        endTool(!isComplete || x > size.width || y > size.height);
      });
  }

  return { canvasRef, createTrayGesture };
}
