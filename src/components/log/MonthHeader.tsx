import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../domain/log/calendar';
import { formatDuration } from '../../domain/log/duration';
import type { MonthItem } from '../../domain/log/history';
import { useMoneyFormatter } from '../../hooks/log/useMoneyFormatter';
import { spacing } from '../../theme/tokens';
import { Text } from '../common/Text';

export function MonthHeader({ item: { date, summary } }: { item: MonthItem }): ReactElement {
  const formatMoney = useMoneyFormatter();
  return (
    <View style={styles.monthHeader}>
      <Text variant="section" role="heading">
        {formatDate(date, 'MMMM yyyy')}
      </Text>
      {summary && (
        <Text variant="secondary">
          {formatDuration(summary.iceMinutes)} on ice{summary.costCount > 0 && ` · ${formatMoney(summary.totalCost)}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  monthHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: -2,
  },
});
