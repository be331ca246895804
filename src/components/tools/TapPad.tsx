import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { useTouchDownHandlers } from '../../hooks/common/useTouchDownHandlers';
import { MOTION_DURATION_MS, radii, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';

const MAX_RING_SIZE = 380;
const RING_SIZE_RATIO = 0.86;
const MIN_DISC_SIZE = 92;

function getCircleStyle(size: number): { width: number; height: number; borderRadius: number } {
  return { width: size, height: size, borderRadius: size / 2 };
}

/** A card that fills the spare height. All of it reports a tap at touch-down. */
export function TapPad({ onTap }: { onTap(): void }): ReactElement {
  const { colors, accentShadow } = useTheme();
  const [ringSize, setRingSize] = useState(0);
  const pulse = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.08 * pulse.get() }] }));

  const touchDownHandlers = useTouchDownHandlers(() => {
    onTap();
    pulse.set(withSequence(withTiming(1, { duration: 0 }), withTiming(0, { duration: MOTION_DURATION_MS })));
  });

  return (
    <Card isFlush style={styles.card}>
      <Pressable
        role="button"
        aria-label="Tap the beat"
        {...touchDownHandlers}
        onLayout={({ nativeEvent: { layout } }) =>
          setRingSize(Math.min(MAX_RING_SIZE, RING_SIZE_RATIO * Math.min(layout.width, layout.height)))
        }
        style={layoutStyles.fill}
      >
        {({ pressed }) => (
          <View style={[StyleSheet.absoluteFill, styles.centered, pressed && { backgroundColor: colors.background }]}>
            <View style={[styles.ring, getCircleStyle(ringSize), { borderWidth: 1.5, borderColor: colors.border }]} />
            <Animated.View
              style={[
                styles.ring,
                getCircleStyle(ringSize * 0.8),
                { backgroundColor: colors.primaryContainer },
                pulseStyle,
              ]}
            />
            <View
              style={[
                styles.centered,
                getCircleStyle(Math.max(MIN_DISC_SIZE, ringSize * 0.58)),
                { backgroundColor: colors.primary },
                accentShadow,
              ]}
            >
              <Icon name="musical-notes" size={Math.max(28, ringSize * 0.17)} color="onPrimary" />
              <Text variant="cardTitle" color="onPrimary" maxFontSizeMultiplier={1.3}>
                Tap
              </Text>
            </View>
          </View>
        )}
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 132, borderRadius: radii.hero },
  centered: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  ring: { position: 'absolute' },
});
