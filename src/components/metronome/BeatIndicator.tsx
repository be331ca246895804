import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { getBeatInBar } from '../../domain/metronome/clickTrack';
import { BEATS_PER_BAR, type Rhythm, type Signature } from '../../domain/metronome/tempo';
import { usePlaybackPosition } from '../../hooks/audio/usePlaybackPosition';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../common/Text';

interface BeatLightProps {
  beatIndex: number;
  currentBeatIndex: Readonly<SharedValue<number | null>>;
}

function BeatLight({ beatIndex, currentBeatIndex }: BeatLightProps): ReactElement {
  const { colors } = useTheme();
  const activeStyle = useAnimatedStyle(() => ({ opacity: currentBeatIndex.get() === beatIndex ? 1 : 0 }));
  const isAccented = beatIndex === 0;
  const activeColor = isAccented ? colors.text : colors.primary;

  return (
    <View style={styles.light}>
      <View style={[styles.dot, isAccented && styles.accentedDot, { backgroundColor: colors.disabled }]} />
      <Animated.View
        testID={`beat-light-${beatIndex + 1}`}
        style={[StyleSheet.absoluteFill, styles.light, { backgroundColor: activeColor }, activeStyle]}
      >
        <Text variant="title" color="onPrimary" isFigure>
          {beatIndex + 1}
        </Text>
      </Animated.View>
    </View>
  );
}

interface BeatIndicatorProps {
  signature: Signature;
  /** The rhythm of the playing track. Null leaves every light off. */
  audibleRhythm: Rhythm | null;
  height: number;
}

/** One light for each beat of the bar, switched on the UI thread from the player's position. */
export function BeatIndicator({ signature, audibleRhythm, height }: BeatIndicatorProps): ReactElement {
  const positionMs = usePlaybackPosition('metronome');
  const currentBeatIndex = useDerivedValue(() =>
    audibleRhythm === null ? null : Math.floor(getBeatInBar(positionMs.get(), audibleRhythm)),
  );

  return (
    <View aria-hidden style={[styles.lights, { height }]}>
      {Array.from({ length: BEATS_PER_BAR[signature] }, (_, beatIndex) => (
        <BeatLight key={beatIndex} beatIndex={beatIndex} currentBeatIndex={currentBeatIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lights: { flexDirection: 'row', gap: spacing.sm },
  light: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  dot: { width: 16, height: 16, borderRadius: radii.pill, opacity: 0.6 },
  accentedDot: { width: 26, height: 26 },
});
