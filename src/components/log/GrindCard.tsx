import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatSpokenDate } from '../../domain/log/calendar';
import type { GrindItem } from '../../domain/log/history';
import { Text } from '../common/Text';
import { HistoryCard } from './HistoryCard';

interface GrindCardProps {
  item: GrindItem;
  terms: string[];
}

/** A grind whose note matches the search `terms`. */
export function GrindCard({ item, terms }: GrindCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <HistoryCard
      label={`Grind, ${formatSpokenDate(item.date)}, ${item.bladeSetName}`}
      date={item.date}
      matchingNote={item.note}
      terms={terms}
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
