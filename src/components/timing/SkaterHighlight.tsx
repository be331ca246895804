import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { projectPoint, type RinkProjection } from '../../domain/pattern/projection';
import type { ReplayRoute } from '../../domain/timing/replayRoute';
import { useReplayFrame } from '../../hooks/timing/useReplayFrame';
import { getDisplayColour } from '../../theme/swatches';
import { radii } from '../../theme/tokens';
import { SKATER_STYLES } from './skaterStyles';

const FRAME_SIZE = 40;
/** On a rink drawn at fewer points per metre than this, the highlight shrinks with it. */
const FULL_SIZE_SCALE = 5;

interface SkaterHighlightProps {
  route: ReplayRoute;
  projection: DerivedValue<RinkProjection>;
}

export function SkaterHighlight({ route, projection }: SkaterHighlightProps): ReactElement {
  const { colors, isDark } = useTheme();
  const frame = useReplayFrame(route);
  const { colour, dotSize } = SKATER_STYLES[route.skater];
  const backgroundColor = getDisplayColour(colour, isDark);

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = projectPoint(projection.get(), frame.get().point);
    const scale = Math.min(1, projection.get().scale / FULL_SIZE_SCALE);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View testID={`replay-highlight-${route.skater}`} style={[styles.frame, positionStyle]}>
      <View style={[styles.halo, { width: 2 * dotSize, height: 2 * dotSize, backgroundColor }]} />
      <View style={[styles.dot, { width: dotSize, height: dotSize, backgroundColor, borderColor: colors.surface }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: -FRAME_SIZE / 2,
    top: -FRAME_SIZE / 2,
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  halo: { position: 'absolute', borderRadius: radii.pill, opacity: 0.25 },
  dot: { borderRadius: radii.pill, borderWidth: 1.5 },
});
