import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../domain/log/calendar';
import { formatDuration, getEfficiencyPercent, getSessionMinutes } from '../../domain/log/duration';
import type { GrindItem, HistoryFilter, HistoryItem, MonthItem, SessionItem } from '../../domain/log/history';
import { useMoneyFormatter } from '../../hooks/log/useMoneyFormatter';
import { spacing } from '../../theme/tokens';
import { layoutStyles } from '../common/layoutStyles';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { HistoryCard } from './HistoryCard';

const SPOKEN_DATE_PATTERN = 'EEEE d MMMM yyyy';

interface HistoryRowProps<Item> {
  item: Item;
  filter: HistoryFilter;
}

function MonthHeader({ item: { date, summary } }: { item: MonthItem }): ReactElement {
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

function SessionCard({ item, filter }: HistoryRowProps<SessionItem>): ReactElement {
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  const sessionMinutes = getSessionMinutes(item);
  const costText = item.cost === null ? '' : formatMoney(item.cost);
  const timeText = `${item.startTime}–${item.endTime}`;
  const iceText = `${item.iceMinutes} of ${sessionMinutes} min`;
  const labelParts = [
    item.typeName,
    formatDate(item.date, SPOKEN_DATE_PATTERN),
    timeText,
    item.rink,
    iceText,
    costText,
  ];

  return (
    <HistoryCard
      label={labelParts.filter(Boolean).join(', ')}
      date={item.date}
      showsMonth={filter.costRange !== null}
      matchingNote={item.matchingNote}
      terms={filter.terms}
      onPress={() => navigation.navigate('SessionForm', { sessionId: item.id })}
    >
      <View style={layoutStyles.row}>
        <Text variant="row" weight="semibold" numberOfLines={1} style={layoutStyles.fill}>
          {item.typeName}
        </Text>
        <Text variant="control" isFigure>
          {costText}
        </Text>
      </View>
      <View style={styles.details}>
        {item.rink !== '' && (
          <Text variant="secondary" numberOfLines={1} style={styles.rink}>
            {item.rink}
          </Text>
        )}
        <Text variant="secondary" style={styles.times}>
          {item.rink === '' ? timeText : `\u00a0· ${timeText}`}
        </Text>
      </View>
      <View style={styles.iceRow}>
        <View aria-hidden style={layoutStyles.fill}>
          <ProgressBar
            label="Ice time"
            percent={getEfficiencyPercent(item.iceMinutes, sessionMinutes) ?? 0}
            height={5}
          />
        </View>
        <Text variant="secondary" isFigure style={styles.iceText}>
          {iceText}
        </Text>
      </View>
    </HistoryCard>
  );
}

function GrindCard({ item, filter }: HistoryRowProps<GrindItem>): ReactElement {
  const navigation = useNavigation();
  return (
    <HistoryCard
      label={`Grind, ${formatDate(item.date, SPOKEN_DATE_PATTERN)}, ${item.bladeSetName}`}
      date={item.date}
      matchingNote={item.note}
      terms={filter.terms}
      onPress={() => navigation.navigate('GrindForm', { bladeSetId: item.bladeSetId, grindId: item.id })}
    >
      <Text variant="row" weight="semibold">
        Grind
      </Text>
      <Text variant="secondary" numberOfLines={1}>
        {item.bladeSetName}
      </Text>
    </HistoryCard>
  );
}

export const HistoryRow = memo(function HistoryRow({ item, filter }: HistoryRowProps<HistoryItem>): ReactElement {
  switch (item.kind) {
    case 'month':
      return <MonthHeader item={item} />;
    case 'session':
      return <SessionCard item={item} filter={filter} />;
    case 'grind':
      return <GrindCard item={item} filter={filter} />;
  }
});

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
  details: { flexDirection: 'row' },
  rink: { flexShrink: 1 },
  times: { flexShrink: 0 },
  iceRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 2 },
  iceText: { fontSize: 12 },
});
