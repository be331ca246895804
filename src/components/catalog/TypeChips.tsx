import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { TYPE_ABBREVIATIONS, TYPE_LABELS } from '../../domain/catalog/labels';
import type { ElementType } from '../../domain/catalog/types';
import { spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';

interface TypeChipsProps {
  types: ElementType[];
  selectedType: ElementType | null;
  onSelect(type: ElementType | null): void;
}

export function TypeChips({ types, selectedType, onSelect }: TypeChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <Chip label="All" aria-label="All types" isSelected={selectedType === null} onPress={() => onSelect(null)} />
      {types.map((type) => (
        <Chip
          key={type}
          label={TYPE_ABBREVIATIONS[type]}
          aria-label={TYPE_LABELS[type]}
          isSelected={type === selectedType}
          onPress={() => onSelect(type === selectedType ? null : type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6, paddingHorizontal: spacing.lg },
});
