import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { getEfficiencyPercent } from '../../domain/log/duration';
import type { SessionSummary } from '../../domain/log/summary';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export const SESSION_BAR_OPACITY = 0.27;

const BAR_WIDTH = 28;
const MAX_BAR_HEIGHT = 132;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 7;
const MAX_LABEL_SCALE = 1.1;

interface PeriodBarProps {
  summary: SessionSummary;
  /** The session minutes that fill the chart's height. */
  scaleMinutes: number;
  axisLabel: string;
  periodName: string;
  isSelected: boolean;
  onPress(): void;
}

/** One period: ice time drawn over session time, under their ratio. */
export function PeriodBar(props: PeriodBarProps): ReactElement {
  const { summary, scaleMinutes, axisLabel, periodName, isSelected, onPress } = props;
  const { colors } = useTheme();
  const percent = getEfficiencyPercent(summary.iceMinutes, summary.sessionMinutes);
  const barHeight = Math.max(MIN_BAR_HEIGHT, (summary.sessionMinutes / scaleMinutes) * MAX_BAR_HEIGHT);
  const iceHeight = (summary.iceMinutes / scaleMinutes) * MAX_BAR_HEIGHT;

  return (
    <Touchable
      role="radio"
      aria-label={`${periodName}, ${percent === null ? 'no sessions' : `${percent} % on ice`}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.column, isSelected && { backgroundColor: colors.background }]}
    >
      <View style={styles.plot}>
        <Text
          variant="caption"
          color={isSelected ? 'primary' : 'text'}
          isFigure
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {percent === null ? '–' : `${percent}%`}
        </Text>
        <Svg width={BAR_WIDTH} height={barHeight}>
          <Rect
            width={BAR_WIDTH}
            height={barHeight}
            rx={Math.min(BAR_RADIUS, barHeight / 2)}
            fill={colors.primary}
            fillOpacity={SESSION_BAR_OPACITY}
          />
          <Rect
            y={barHeight - iceHeight}
            width={BAR_WIDTH}
            height={iceHeight}
            rx={Math.min(BAR_RADIUS, iceHeight / 2)}
            fill={colors.primary}
          />
        </Svg>
      </View>
      <Text
        variant="secondary"
        color={isSelected ? 'primary' : 'secondaryText'}
        weight={isSelected ? 'semibold' : 'regular'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.axisLabel}
      >
        {axisLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs, borderRadius: radii.input },
  // Touches go to the column, not to the native SVG view.
  plot: {
    pointerEvents: 'none',
    height: MAX_BAR_HEIGHT + spacing.xl,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  axisLabel: { fontSize: 11 },
});
