import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { getDialAngle, getDialArcLength, getDialOffset, getTempoFraction } from '../../domain/metronome/dial';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../domain/metronome/tempo';
import { radii } from '../../theme/tokens';

export const THUMB_SIZE = 30;
const ARC_WIDTH = 13;
const TICK_INSET = 14;
const TICK_INTERVAL_BPM = 5;
/** The two ticks at each end are omitted, which leaves room for a dance's name. */
const TICK_TEMPOS_BPM = Array.from(
  { length: (MAX_TEMPO_BPM - MIN_TEMPO_BPM) / TICK_INTERVAL_BPM + 1 },
  (_, index) => MIN_TEMPO_BPM + index * TICK_INTERVAL_BPM,
).slice(2, -2);

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DialFaceProps {
  size: number;
  radius: number;
  fraction: Readonly<SharedValue<number>>;
}

/** The dial's arc, ticks and thumb, which follow `fraction` on the UI thread. */
export const DialFace = memo(function DialFace({ size, radius, fraction }: DialFaceProps): ReactElement {
  const { colors } = useTheme();

  function formatPoint(pointFraction: number, pointRadius: number): string {
    const { x, y } = getDialOffset(pointFraction, pointRadius);
    return `${size / 2 + x} ${size / 2 + y}`;
  }

  const arcPath = `M${formatPoint(0, radius)}A${radius} ${radius} 0 1 1 ${formatPoint(1, radius)}`;
  const arcLength = getDialArcLength(radius);
  const tickPath = TICK_TEMPOS_BPM.map((tempoBpm, index) => {
    const tickFraction = getTempoFraction(tempoBpm);
    const innerRadius = radius - TICK_INSET - (index % 2 === 0 ? 5 : 2);
    return `M${formatPoint(tickFraction, radius - TICK_INSET)}L${formatPoint(tickFraction, innerRadius)}`;
  }).join('');

  const fillProps = useAnimatedProps(() => ({ strokeDashoffset: arcLength * (1 - fraction.get()) }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${getDialAngle(fraction.get())}deg` }, { translateY: -radius }],
  }));

  return (
    <View style={[styles.face, { width: size, height: size }]}>
      <Svg width={size} height={size} fill="none" strokeLinecap="round">
        <Path d={tickPath} stroke={colors.disabled} strokeWidth={1.5} />
        <Path d={arcPath} stroke={colors.segmentTrack} strokeWidth={ARC_WIDTH} />
        <AnimatedPath
          d={arcPath}
          stroke={colors.primary}
          strokeWidth={ARC_WIDTH}
          strokeDasharray={[arcLength, 2 * arcLength]}
          animatedProps={fillProps}
        />
      </Svg>
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.surface, borderColor: colors.primary }, thumbStyle]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  thumb: { position: 'absolute', width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, borderWidth: 4 },
});
