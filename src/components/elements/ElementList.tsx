import isEqual from 'fast-deep-equal';
import { type ReactElement, useCallback, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { type DraggableEntry, useEntryDrag } from '../../hooks/elements/useEntryDrag';
import { useScrollIntoView } from '../../hooks/elements/useScrollIntoView';
import { useTryDispatch } from '../../hooks/elements/useTryDispatch';
import { selectSelectedEntryId } from '../../state/editorSelectors';
import { selectEntryOutlines } from '../../state/elementSelectors';
import { moveVisibleEntry } from '../../state/elementThunks';
import { useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { layoutStyles } from '../common/layoutStyles';
import { EntryRows } from './EntryRows';
import { getRowHeights, listEntryLayouts } from './rowHeights';

interface ElementListProps {
  /** Takes the highlight from the selected entry. */
  highlightedEntryId: string | null;
  onOpenElement(elementId: string): void;
}

export function ElementList({ highlightedEntryId, onOpenElement }: ElementListProps): ReactElement {
  const tryDispatch = useTryDispatch();
  const { fontScale } = useWindowDimensions();
  const entries = useAppSelector(selectEntryOutlines, isEqual);
  const selectedEntryId = useAppSelector(selectSelectedEntryId);
  const activeEntryId = highlightedEntryId ?? selectedEntryId;

  const listRef = useRef<FlatList<DraggableEntry>>(null);
  const heights = useMemo(() => getRowHeights(fontScale), [fontScale]);
  const layouts = useMemo(() => listEntryLayouts(entries, heights), [entries, heights]);
  const activeIndex = entries.findIndex(({ id }) => id === activeEntryId);
  const scrollTracking = useScrollIntoView(listRef, activeIndex === -1 ? undefined : layouts[activeIndex]);

  const moveEntry = useCallback(
    (entryId: string, targetIndex: number) => void tryDispatch(moveVisibleEntry(entryId, targetIndex)),
    [tryDispatch],
  );
  const { listProps, cancelDrag } = useEntryDrag(entries, moveEntry);

  const renderEntry = useCallback(
    ({ item: { entry, index }, drag, isActive }: RenderItemParams<DraggableEntry>) => (
      <EntryRows
        entry={entry}
        index={index}
        heights={heights}
        isHighlighted={entry.id === activeEntryId}
        isDragged={isActive}
        onDragStart={drag}
        onDragCancel={cancelDrag}
        onMove={moveEntry}
        onOpenElement={onOpenElement}
      />
    ),
    [heights, activeEntryId, cancelDrag, moveEntry, onOpenElement],
  );

  return (
    <View style={[layoutStyles.fill, layoutStyles.column, styles.frame]}>
      <Card isFlush style={styles.shrinkable}>
        <DraggableFlatList
          ref={listRef}
          testID="element-list"
          {...listProps}
          renderItem={renderEntry}
          getItemLayout={(_entries, index) => ({ ...layouts[index], index })}
          initialNumToRender={16}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          onScrollOffsetChange={scrollTracking.setScrollOffset}
          onContainerLayout={({ layout }) => scrollTracking.setViewportHeight(layout.height)}
          onContentSizeChange={(_width, height) => scrollTracking.setContentHeight(height)}
          containerStyle={styles.shrinkable}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  shrinkable: { flexShrink: 1 },
});
