import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  type DialOffset,
  getDraggedFraction,
  getFractionTempo,
  getTempoFraction,
  isOnDialArc,
} from '../../domain/metronome/dial';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS } from '../../theme/tokens';

interface DialGestureOptions {
  tempoBpm: number;
  /** The distance of the dial's centre from the top and left of the view that has the gesture. */
  center: number;
  radius: number;
  /** Called when a drag reaches another whole tempo. */
  onPreview(tempoBpm: number): void;
  onCommit(tempoBpm: number): void;
}

interface DialGesture {
  gesture: PanGesture;
  /** Follows the finger during a drag, and `tempoBpm` otherwise. */
  fraction: Readonly<SharedValue<number>>;
}

export function useDialGesture({ tempoBpm, center, radius, onPreview, onCommit }: DialGestureOptions): DialGesture {
  const committedFraction = useSharedValue(getTempoFraction(tempoBpm));
  const draggedFraction = useSharedValue<number | null>(null);
  const fraction = useDerivedValue(() => draggedFraction.get() ?? committedFraction.get());

  useEffect(() => {
    committedFraction.set(withTiming(getTempoFraction(tempoBpm), { duration: MOTION_DURATION_MS }));
  }, [tempoBpm, committedFraction]);

  const gesture = useMemo(() => {
    function getOffset({ x, y }: DialOffset): DialOffset {
      'worklet';
      return { x: x - center, y: y - center };
    }

    function isOnArc(touch: DialOffset): boolean {
      'worklet';
      return isOnDialArc(getOffset(touch), radius, MIN_TOUCH_SIZE / 2);
    }

    function updateDraggedFraction(touch: DialOffset): void {
      'worklet';
      const previousFraction = draggedFraction.get();
      const nextFraction = getDraggedFraction(getOffset(touch), previousFraction);
      draggedFraction.set(nextFraction);
      const nextTempoBpm = getFractionTempo(nextFraction);
      if (previousFraction === null || nextTempoBpm !== getFractionTempo(previousFraction)) {
        scheduleOnRN(onPreview, nextTempoBpm);
      }
    }

    // A touch on the arc is claimed before a scroll view's threshold. Any other touch is left to the scroll view.
    return Gesture.Pan()
      .withTestId('tempo-dial')
      .minDistance(0)
      .maxPointers(1)
      .onTouchesDown((event, stateManager) => {
        if (!isOnArc(event.changedTouches[0])) stateManager.fail();
      })
      .onBegin((event) => {
        if (isOnArc(event)) updateDraggedFraction(event);
      })
      .onUpdate((event) => {
        if (draggedFraction.get() !== null) updateDraggedFraction(event);
      })
      .onFinalize(() => {
        const finalFraction = draggedFraction.get();
        if (finalFraction === null) return;
        committedFraction.set(finalFraction);
        draggedFraction.set(null);
        scheduleOnRN(onCommit, getFractionTempo(finalFraction));
      });
  }, [center, radius, onPreview, onCommit, draggedFraction, committedFraction]);

  return { gesture, fraction };
}
