import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import type { Partner } from '../../domain/program/types';
import type { InkPaths } from '../../hooks/pattern/useLiveInk';
import { selectPartnerView } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../common/Text';
import { LINE_PROPS } from './StrokeLines';

const MAX_WIDTH = 220;

const TITLES: Record<Partner, string> = {
  both: 'Trace your pattern',
  man: 'Trace the man’s pattern',
  lady: 'Trace the lady’s pattern',
};

/** Invites the first stroke, and hides as soon as there is ink. */
export function EmptyRinkHint({ inkPaths, rinkWidth }: { inkPaths: InkPaths; rinkWidth: number }): ReactElement {
  const { tailPath, releasedInks } = inkPaths;
  const { colors, cardOutline } = useTheme();
  const partnerView = useAppSelector(selectPartnerView);
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: tailPath.get() === '' && releasedInks.get().length === 0 ? 1 : 0,
  }));
  const width = Math.min(MAX_WIDTH, rinkWidth - spacing.lg);

  return (
    <Animated.View style={[styles.container, opacityStyle]}>
      <View style={[styles.hint, cardOutline, { width, backgroundColor: colors.surface }]}>
        <Svg width={120} height={52}>
          <Path
            {...LINE_PROPS}
            d="M8 40C30 54 66 44 66 20C66 2 42 2 44 20C47 46 92 50 112 14"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeDasharray={[0.5, 6.5]}
          />
          <Circle cx={112} cy={14} r={5.5} fill={colors.primary} />
        </Svg>
        <Text variant="cardTitle" maxFontSizeMultiplier={1.3} style={styles.text}>
          {TITLES[partnerView]}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={1.3} style={styles.text}>
          One finger draws.{'\n'}Two fingers zoom.
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  hint: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.hero,
  },
  text: { textAlign: 'center' },
});
