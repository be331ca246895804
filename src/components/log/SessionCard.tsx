import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSpokenDate } from '../../domain/log/calendar';
import { getEfficiencyPercent, getSessionMinutes } from '../../domain/log/duration';
import type { HistoryFilter, SessionItem } from '../../domain/log/history';
import { useMoneyFormatter } from '../../hooks/log/useMoneyFormatter';
import { spacing } from '../../theme/tokens';
import { layoutStyles } from '../common/layoutStyles';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { HistoryCard } from './HistoryCard';

interface SessionCardProps {
  item: SessionItem;
  filter: HistoryFilter;
}

export function SessionCard({ item, filter }: SessionCardProps): ReactElement {
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  const sessionMinutes = getSessionMinutes(item);
  const costText = item.cost === null ? '' : formatMoney(item.cost);
  const timeText = `${item.startTime}–${item.endTime}`;
  const iceText = `${item.iceMinutes} of ${sessionMinutes} min`;
  const labelParts = [item.typeName, formatSpokenDate(item.date), timeText, item.rink, iceText, costText];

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

const styles = StyleSheet.create({
  details: { flexDirection: 'row' },
  rink: { flexShrink: 1 },
  times: { flexShrink: 0 },
  iceRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 2 },
  iceText: { fontSize: 12 },
});
