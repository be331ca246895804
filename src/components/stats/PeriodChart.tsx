import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { formatDate, formatRange } from '../../domain/log/calendar';
import type { PeriodSummary } from '../../domain/log/summary';
import { useToday } from '../../hooks/common/useToday';
import { radii, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { PeriodBar, SESSION_BAR_OPACITY } from './PeriodBar';

export type ChartUnit = 'week' | 'month';

const AXIS_PATTERNS: Record<ChartUnit, string> = { week: 'd MMM', month: 'MMM' };
const LEGEND = [
  { label: 'On ice', opacity: 1 },
  { label: 'Rest of session', opacity: SESSION_BAR_OPACITY },
];

interface PeriodChartProps {
  unit: ChartUnit;
  periods: PeriodSummary[];
  selectedIndex: number;
  canShowEarlier: boolean;
  canShowLater: boolean;
  onSelect(index: number): void;
  onPage(direction: -1 | 1): void;
}

export function PeriodChart(props: PeriodChartProps): ReactElement {
  const { unit, periods, selectedIndex, canShowEarlier, canShowLater, onSelect, onPage } = props;
  const { colors } = useTheme();
  const today = useToday();
  const scaleMinutes = Math.max(1, ...periods.map((period) => period.sessionMinutes));

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="cardTitle" role="heading" style={layoutStyles.fill}>
          Ice and session time
        </Text>
        <IconButton
          icon="chevron-back"
          iconSize={20}
          color="primary"
          label={`Earlier ${unit}s`}
          disabled={!canShowEarlier}
          onPress={() => onPage(-1)}
        />
        <IconButton
          icon="chevron-forward"
          iconSize={20}
          color="primary"
          label={`Later ${unit}s`}
          disabled={!canShowLater}
          onPress={() => onPage(1)}
        />
      </View>
      <View role="radiogroup" aria-label="Period" style={styles.bars}>
        {periods.map((period, index) => (
          <PeriodBar
            key={period.range.firstDate}
            summary={period}
            scaleMinutes={scaleMinutes}
            axisLabel={formatDate(period.range.firstDate, AXIS_PATTERNS[unit])}
            periodName={formatRange(period.range, today)}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {LEGEND.map(({ label, opacity }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colors.primary, opacity }]} />
            <Text variant="secondary">{label}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  bars: { flexDirection: 'row' },
  legend: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg, marginTop: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
});
