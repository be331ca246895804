import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { type DateRange, getPeriodRange } from '../../domain/log/calendar';
import { parseSearchTerms } from '../../domain/log/search';
import { useToday } from '../../hooks/common/useToday';
import { useHistory } from '../../hooks/log/useHistory';
import { spacing } from '../../theme/tokens';
import { CardSeparator } from '../common/CardSeparator';
import { EmptyState } from '../common/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../common/FloatingButton';
import { Illustration } from '../common/Illustration';
import { layoutStyles } from '../common/layoutStyles';
import { SearchField } from '../common/SearchField';
import { type Option, SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { CostRangeControls } from './CostRangeControls';
import { CostSummary } from './CostSummary';
import { HistoryRow } from './HistoryRow';

type HistoryMode = 'date' | 'cost';

const MODE_OPTIONS: Option<HistoryMode>[] = [
  { value: 'date', label: 'By date' },
  { value: 'cost', label: 'By cost' },
];

/** The session history. `banner` appears above the search field. */
export function SessionsTab({ banner }: { banner: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [mode, setMode] = useState<HistoryMode>('date');
  const [chosenRange, setChosenRange] = useState<DateRange | null>(null);
  const range = useMemo(() => chosenRange ?? getPeriodRange('month', today), [chosenRange, today]);
  const deferredQuery = useDeferredValue(query);
  const filter = useMemo(
    () => ({ terms: parseSearchTerms(deferredQuery), costRange: mode === 'cost' ? range : null }),
    [deferredQuery, mode, range],
  );
  const { items, loadNextPage } = useHistory(filter);
  const isSearch = filter.terms.length > 0;
  const isLogEmpty = items.length === 0 && mode === 'date' && !isSearch;
  // A session logged from a filtered list could be missing from that list once saved.
  const hasFloatingButton = mode === 'date' && !isSearch && !isLogEmpty;
  const logAction = { label: 'Log session', onPress: () => navigation.navigate('SessionForm', {}) };

  function renderEmptyList(): ReactElement {
    if (mode === 'cost') {
      return (
        <Text color="secondaryText" style={styles.emptyRange}>
          {isSearch
            ? 'No sessions in these dates match your search.'
            : 'No sessions in these dates. Try another month.'}
        </Text>
      );
    }
    if (isSearch) {
      return (
        <EmptyState
          illustration={<Illustration icon="search-outline" />}
          title="Nothing found"
          message={`No note, rink or type matches “${deferredQuery.trim()}”.`}
          action={{ label: 'Show all sessions', onPress: () => setQuery('') }}
        />
      );
    }
    return (
      <EmptyState
        illustration={<Illustration icon="calendar-outline" />}
        title="No sessions yet"
        message="Log your time on the ice to follow your hours, costs and blade wear."
        action={{ ...logAction, icon: 'add' }}
      />
    );
  }

  return (
    <View style={layoutStyles.fill}>
      <FlatList
        data={items}
        keyExtractor={(item) => `${item.kind}:${item.id}`}
        renderItem={({ item }) => <HistoryRow item={item} filter={filter} />}
        ListHeaderComponent={
          <View style={styles.header}>
            {banner}
            {!isLogEmpty && <SearchField label="Search notes, rinks and types" value={query} onChangeText={setQuery} />}
            {!isLogEmpty && (
              <SegmentedControl<HistoryMode>
                label="History mode"
                options={MODE_OPTIONS}
                value={mode}
                onChange={setMode}
              />
            )}
            {mode === 'cost' && <CostRangeControls range={range} onChange={setChosenRange} />}
            {mode === 'cost' && <CostSummary range={range} terms={filter.terms} />}
          </View>
        }
        ItemSeparatorComponent={CardSeparator}
        ListEmptyComponent={renderEmptyList()}
        onEndReached={loadNextPage}
        windowSize={7}
        // On Android, clipping detaches the header, which takes the focus from the search field.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={[layoutStyles.content, styles.list, hasFloatingButton && styles.clearance]}
      />
      {hasFloatingButton && <FloatingButton {...logAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A virtualised list measures cells but not the gaps between them, so the spacing belongs to the cells.
  list: { gap: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  emptyRange: { textAlign: 'center', paddingVertical: spacing.sm },
});
