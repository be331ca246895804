import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '../../context/ThemeContext';
import { catalog } from '../../data/catalog';
import { formatEntry } from '../../domain/notation/formatElement';
import type { ProgramEntry } from '../../domain/program/entries';
import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import type { TrayGestures } from '../../hooks/pattern/useTrayDrag';
import { selectSelectedEntryId } from '../../state/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { setPlacingEntryId } from '../../state/slices/patternToolsSlice';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { NumberBadge } from '../common/NumberBadge';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function TrayChip({ entry }: { entry: ProgramEntry }): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const isSelected = useAppSelector((state) => selectSelectedEntryId(state) === entry.id);
  const text = formatEntry(catalog, entry.members);
  const partnerName = entry.partner === 'both' ? '' : ` (${entry.partner})`;

  return (
    <Touchable
      aria-label={`Place ${entry.number}, ${text}${partnerName}`}
      onPress={() => dispatch(setPlacingEntryId(entry.id))}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: colors.background, borderColor: colors.border }]}>
        <NumberBadge number={entry.number} isHighlighted={isSelected} />
        <Text variant="control" maxFontSizeMultiplier={1.3}>
          {text}
          <Text variant="secondary" maxFontSizeMultiplier={1.3}>
            {partnerName}
          </Text>
        </Text>
      </View>
    </Touchable>
  );
}

/** The entries that have no marker yet. */
export function MarkerTray({ entries, createTrayGesture }: TrayGestures & { entries: ProgramEntry[] }): ReactElement {
  const { isShort } = useWindowLayout();

  return (
    <FlatList
      horizontal={!isShort}
      showsHorizontalScrollIndicator={false}
      data={entries}
      renderItem={({ item }) => (
        <GestureDetector gesture={createTrayGesture(item.id)} touchAction={isShort ? 'pan-y' : 'pan-x'}>
          <View collapsable={false}>
            <TrayChip entry={item} />
          </View>
        </GestureDetector>
      )}
      ListHeaderComponent={
        <Text variant="section" maxFontSizeMultiplier={1.3}>
          To place
        </Text>
      }
      contentContainerStyle={isShort ? styles.column : styles.row}
    />
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-start', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 36,
    paddingLeft: 5,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
