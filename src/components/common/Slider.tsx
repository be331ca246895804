import { type ReactElement, type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, radii } from '../../theme/tokens';

const THUMB_SIZE = 22;
const TRACK_HEIGHT = 8;

interface SliderProps {
  label: string;
  /** The spoken value, such as "50 %". */
  valueText: string;
  /** The resting position, from 0 to 1. The slider only reads it. */
  fraction: Readonly<SharedValue<number>>;
  /** The change for one screen-reader swipe. */
  accessibilityStep: number;
  /** A worklet, called for each drag sample. */
  onDrag?(fraction: number): void;
  onCommit(fraction: number): void;
  /** Drawn over the track and under the thumb. */
  children?: ReactNode;
  testID?: string;
}

/** A slider that moves on the UI thread, so neither dragging nor an animated `fraction` renders React. */
export function Slider(props: SliderProps): ReactElement {
  const { label, valueText, fraction, accessibilityStep, onDrag, onCommit, children, testID = 'slider' } = props;
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(1);
  const draggedFraction = useSharedValue<number | null>(null);

  function commitFraction(nextFraction: number): void {
    onCommit(Math.min(1, Math.max(0, nextFraction)));
    draggedFraction.set(null);
  }

  function handleDragSample({ x }: { x: number }): void {
    'worklet';
    const nextFraction = Math.min(1, Math.max(0, (x - THUMB_SIZE / 2) / trackWidth));
    draggedFraction.set(nextFraction);
    onDrag?.(nextFraction);
  }

  const pan = Gesture.Pan()
    .withTestId(testID)
    .minDistance(0)
    .onBegin(handleDragSample)
    .onUpdate(handleDragSample)
    .onFinalize(() => scheduleOnRN(commitFraction, draggedFraction.get() ?? fraction.get()));

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (draggedFraction.get() ?? fraction.get()) * trackWidth }],
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    commitFraction(fraction.get() + (nativeEvent.actionName === 'increment' ? accessibilityStep : -accessibilityStep));
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setTrackWidth(Math.max(1, nativeEvent.layout.width - THUMB_SIZE))}
        style={styles.target}
      >
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          <Animated.View style={[styles.fill, { backgroundColor: colors.primary }, offsetStyle]} />
        </View>
        <View style={styles.decorations}>{children}</View>
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.primary, borderColor: colors.surface }, offsetStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, marginHorizontal: THUMB_SIZE / 2, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { width: '100%', height: TRACK_HEIGHT, left: '-100%' },
  decorations: { position: 'absolute', top: 0, bottom: 0, left: THUMB_SIZE / 2, right: THUMB_SIZE / 2 },
  thumb: { position: 'absolute', width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, borderWidth: 2 },
});
