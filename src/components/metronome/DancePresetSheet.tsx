import { type ReactElement, useRef, useState } from 'react';
import { FlatList, StyleSheet, type TextInput } from 'react-native';

import { dancePresets } from '../../data/dancePresets';
import { type DancePreset, searchDancePresets } from '../../domain/metronome/dancePreset';
import { useSheetAutoFocus } from '../../hooks/common/useSheetAutoFocus';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../common/Illustration';
import { SearchField } from '../common/SearchField';
import { Sheet, type SheetVisibility } from '../common/Sheet';
import { DancePresetRow } from './DancePresetRow';

interface DancePresetSearchProps {
  selectedName?: string;
  /** Opens the keyboard once the sheet has slid in. */
  autoFocus?: boolean;
  onSelect(preset: DancePreset): void;
}

function DancePresetSearch({ selectedName, autoFocus = false, onSelect }: DancePresetSearchProps): ReactElement {
  const [query, setQuery] = useState('');
  const inputRef = useRef<TextInput>(null);
  useSheetAutoFocus(() => autoFocus && inputRef.current?.focus());

  return (
    <>
      <SearchField
        label="Search dances"
        value={query}
        onChangeText={setQuery}
        ref={inputRef}
        style={styles.searchField}
      />
      <FlatList
        data={searchDancePresets(dancePresets, query)}
        keyExtractor={(preset) => preset.name}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <DancePresetRow
            preset={item}
            isSelected={item.name === selectedName}
            hasDivider={index > 0}
            showsAlternativeNames
            onSelect={onSelect}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration={<Illustration icon="musical-notes-outline" />}
            title="No dances found"
            message="Try part of the name, a tempo such as 108, or 3/4 for the waltzes."
            action={{ label: 'Show all dances', onPress: () => setQuery('') }}
          />
        }
      />
    </>
  );
}

/** The searchable list of dances. Choosing one calls `onSelect`, then `onClose`. */
export function DancePresetSheet(props: DancePresetSearchProps & SheetVisibility): ReactElement {
  const { isVisible, onClose, onSelect, ...searchProps } = props;

  function selectPreset(preset: DancePreset): void {
    onSelect(preset);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Dances" size="full">
      <DancePresetSearch {...searchProps} onSelect={selectPreset} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { flexGrow: 1 },
});
