import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateRange } from '../../domain/log/calendar';
import { formatCount } from '../../domain/text/formatCount';
import { useCostReport } from '../../hooks/log/useCostReport';
import { useMoneyFormatter } from '../../hooks/log/useMoneyFormatter';
import { spacing } from '../../theme/tokens';
import { HeroCard } from '../common/HeroCard';
import { Text } from '../common/Text';
import { BreakdownCard } from './BreakdownCard';

interface CostSummaryProps {
  range: DateRange;
  terms: string[];
}

/** The total, the average and the breakdown by type of the sessions that By cost lists. */
export function CostSummary({ range, terms }: CostSummaryProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { totalCost, averageCost, sessionCount, costCount, typeSummaries } = useCostReport(range, terms);
  const totalText = formatMoney(totalCost);
  const averageText = averageCost === null ? '–' : formatMoney(averageCost);
  const countText = formatCount(sessionCount, terms.length > 0 ? 'matching session' : 'session');
  const rows = typeSummaries.map((summary) => ({
    name: summary.type.name,
    detail: formatCount(summary.sessionCount, 'session'),
    valueText: summary.costCount === 0 ? '–' : formatMoney(summary.totalCost),
    magnitude: summary.totalCost.toNumber(),
  }));

  return (
    <>
      <HeroCard>
        <View style={styles.figures}>
          <View accessible aria-label={`Total admission, ${totalText}`}>
            <Text variant="secondary" color="onHero">
              Total admission
            </Text>
            <Text variant="heroFigure" color="onHero" isFigure>
              {totalText}
            </Text>
          </View>
          <View accessible aria-label={`Average, ${averageText}`} style={styles.average}>
            <Text variant="secondary" color="onHero">
              Average
            </Text>
            <Text variant="title" color="onHero" isFigure>
              {averageText}
            </Text>
          </View>
        </View>
        <Text variant="secondary" color="onHero">
          {costCount < sessionCount ? `${countText} · ${sessionCount - costCount} without a cost` : countText}
        </Text>
      </HeroCard>
      {sessionCount > 0 && (
        <>
          <BreakdownCard title="By session type" rows={rows} />
          <Text variant="section" role="heading" style={styles.listTitle}>
            Highest cost first
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
  average: { alignItems: 'flex-end', gap: spacing.xs },
  listTitle: { marginTop: spacing.xs },
});
