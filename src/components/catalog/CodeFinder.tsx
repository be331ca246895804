import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { VALUES_SEASON_NOTE } from '../../data/catalog';
import type { CodeFilter, CodeSection } from '../../domain/catalog/searchCodes';
import type { ElementCode, ElementType } from '../../domain/catalog/types';
import type { Discipline } from '../../domain/program/types';
import { useCodeSearch } from '../../hooks/catalog/useCodeSearch';
import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { spacing } from '../../theme/tokens';
import { CardSeparator } from '../common/CardSeparator';
import { layoutStyles } from '../common/layoutStyles';
import { SearchField } from '../common/SearchField';
import { Text } from '../common/Text';
import { AddedCodesBar } from './AddedCodesBar';
import { CodeCard } from './CodeCard';
import { CodeSectionHeading } from './CodeSectionHeading';
import { DisciplineFilter } from './DisciplineFilter';
import { NoCodesFound } from './NoCodesFound';
import { TypeChips } from './TypeChips';

/** Without props, the finder browses every discipline. `discipline` with `onPick` makes it a picker. */
interface CodeFinderProps {
  /** Fixes the discipline and hides its filter. */
  discipline?: Discipline;
  /** Fixes the type and hides the chips. */
  type?: ElementType;
  /** Called when a card is tapped. Returns whether the code was added. */
  onPick?(code: ElementCode): boolean;
  /** For a picker that stays open: shows a bar with the codes added so far and a Done button. */
  onDone?(): void;
}

type ResultRow = CodeSection | ElementCode;

function getRowKey(row: ResultRow): string {
  return 'codes' in row ? `section:${row.type}` : row.id;
}

export function CodeFinder({ discipline, type, onPick, onDone }: CodeFinderProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useWindowLayout();
  const hasInlineChips = isShort && type === undefined;
  const fixedFilter = { discipline: discipline ?? null, type: type ?? null };
  const { filter, sections, availableTypes, updateFilter } = useCodeSearch({ ...fixedFilter, query: '' });
  const [addedCodes, setAddedCodes] = useState<ElementCode[]>([]);
  const listRef = useRef<FlatList<ResultRow>>(null);
  const rows = useMemo(() => sections.flatMap((section): ResultRow[] => [section, ...section.codes]), [sections]);

  const pickCode = useCallback(
    (code: ElementCode) => {
      if (onPick?.(code)) setAddedCodes((previousCodes) => [...previousCodes, code]);
    },
    [onPick],
  );

  function changeFilter(changes: Partial<CodeFilter>): void {
    updateFilter(changes);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderRow({ item }: { item: ResultRow }): ReactElement {
    if ('codes' in item) return <CodeSectionHeading section={item} />;
    const addedCount = addedCodes.filter((code) => code === item).length;
    return <CodeCard code={item} discipline={filter.discipline} addedCount={addedCount} onPick={onPick && pickCode} />;
  }

  return (
    <View style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
      <View style={[layoutStyles.column, hasInlineChips ? styles.inlineControls : styles.controls]}>
        <SearchField
          label="Search codes"
          placeholder="Code or name"
          value={filter.query}
          onChangeText={(query) => changeFilter({ query })}
          style={hasInlineChips ? styles.inlineSearch : styles.search}
          trailing={
            discipline === undefined && (
              <DisciplineFilter
                discipline={filter.discipline}
                onChange={(choice) => changeFilter({ discipline: choice })}
              />
            )
          }
        />
        {type === undefined && (
          <View style={hasInlineChips && layoutStyles.fill}>
            <TypeChips
              types={availableTypes}
              selectedType={filter.type}
              onSelect={(choice) => changeFilter({ type: choice })}
            />
          </View>
        )}
      </View>
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ItemSeparatorComponent={CardSeparator}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[layoutStyles.content, styles.results]}
        ListEmptyComponent={
          <NoCodesFound filter={filter} widestFilter={{ ...filter, ...fixedFilter }} onChangeFilter={changeFilter} />
        }
        ListFooterComponent={
          rows.length > 0 ? (
            <Text variant="secondary" style={styles.seasonNote}>
              {VALUES_SEASON_NOTE}
            </Text>
          ) : null
        }
      />
      {onDone && <AddedCodesBar addedCodes={addedCodes} onDone={onDone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.xs },
  search: { marginHorizontal: spacing.lg },
  inlineControls: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  inlineSearch: { flex: 1, marginLeft: spacing.lg },
  results: { gap: 0, paddingTop: 0 },
  seasonNote: { marginTop: spacing.lg, textAlign: 'center' },
});
