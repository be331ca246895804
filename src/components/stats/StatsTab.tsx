import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatRange } from '../../domain/log/calendar';
import { formatDuration } from '../../domain/log/duration';
import { useToday } from '../../hooks/common/useToday';
import { useActivityTotals } from '../../hooks/log/useActivityTotals';
import { useMoneyFormatter } from '../../hooks/log/useMoneyFormatter';
import { usePeriodSeries } from '../../hooks/log/usePeriodSeries';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../common/Illustration';
import { layoutStyles } from '../common/layoutStyles';
import { type Option, SegmentedControl } from '../common/SegmentedControl';
import { BreakdownCard } from '../log/BreakdownCard';
import { EfficiencyCard } from './EfficiencyCard';
import { type ChartUnit, PeriodChart } from './PeriodChart';
import { StatTile } from './StatTile';

const UNIT_OPTIONS: Option<ChartUnit>[] = [
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
];
/** The narrowest window in which seven bars are each a full-size touch target. */
const MIN_SEVEN_BAR_WIDTH = 356;

export function StatsTab(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const formatMoney = useMoneyFormatter();
  const barCount = useWindowDimensions().width >= MIN_SEVEN_BAR_WIDTH ? 7 : 5;
  const [unit, setUnit] = useState<ChartUnit>('week');
  // Both offsets count periods after the current one.
  const [offsets, setOffsets] = useState({ lastBar: 0, selection: 0 });
  const { periods, hasEarlierSessions, hasLaterSessions } = usePeriodSeries(unit, offsets.lastBar, barCount);
  const firstBarOffset = offsets.lastBar - barCount + 1;
  const selectedIndex = Math.max(0, offsets.selection - firstBarOffset);
  const period = periods[selectedIndex];
  const activityTotals = useActivityTotals(period.range);

  function selectUnit(nextUnit: ChartUnit): void {
    setUnit(nextUnit);
    setOffsets({ lastBar: 0, selection: 0 });
  }

  function showPage(direction: -1 | 1): void {
    const lastBar = offsets.lastBar + direction * barCount;
    setOffsets({ lastBar, selection: lastBar });
  }

  if (!hasEarlierSessions && !hasLaterSessions && periods.every(({ sessionCount }) => sessionCount === 0)) {
    return (
      <ScrollView contentContainerStyle={layoutStyles.content}>
        <EmptyState
          illustration={<Illustration icon="stats-chart-outline" />}
          title="No stats yet"
          message="Log a session to see how much of your ice time you use each week and month."
          action={{ label: 'Log session', icon: 'add', onPress: () => navigation.navigate('SessionForm', {}) }}
        />
      </ScrollView>
    );
  }

  return (
    <ScrollView contentContainerStyle={layoutStyles.content}>
      <SegmentedControl label="Stats period" options={UNIT_OPTIONS} value={unit} onChange={selectUnit} />
      <EfficiencyCard
        title={
          firstBarOffset + selectedIndex === 0
            ? `Ice time used this ${unit}`
            : `Ice time used, ${formatRange(period.range, today)}`
        }
        summary={period}
      />
      <View style={styles.tiles}>
        <StatTile icon="calendar-outline" label="Sessions" value={String(period.sessionCount)} />
        <StatTile icon="time-outline" label="On ice" value={formatDuration(period.iceMinutes)} />
        <StatTile icon="cash-outline" label="Admission" value={formatMoney(period.totalCost)} />
      </View>
      <PeriodChart
        unit={unit}
        periods={periods}
        selectedIndex={selectedIndex}
        canShowEarlier={hasEarlierSessions || offsets.lastBar > 0}
        canShowLater={hasLaterSessions || offsets.lastBar < 0}
        onSelect={(index) => setOffsets({ ...offsets, selection: firstBarOffset + index })}
        onPage={showPage}
      />
      <BreakdownCard
        title="Time by activity"
        rows={activityTotals.map(({ typeName, minutes }) => ({
          name: typeName,
          valueText: formatDuration(minutes),
          magnitude: minutes,
        }))}
        emptyMessage={`No activities in this ${unit}. Add them to a session to see where your time goes.`}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
});
