import isEqual from 'fast-deep-equal';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import DraggableFlatList, { type DragEndParams, type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { useScrollIntoView } from '../../hooks/elements/useScrollIntoView';
import { useTryDispatch } from '../../hooks/elements/useTryDispatch';
import { selectSelectedEntryId } from '../../state/editorSelectors';
import { type EntryOutline, selectEntryOutlines } from '../../state/elementSelectors';
import { moveVisibleEntry } from '../../state/elementThunks';
import { useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { layoutStyles } from '../common/layoutStyles';
import { EntryRows } from './EntryRows';
import { getRowHeights, listEntryLayouts } from './rowHeights';

/** The list's pan competes with scrolling. It activates after the scroll view would, unless a handle is held. */
const IDLE_ACTIVATION_DISTANCE = 20;
const DRAGGING_ACTIVATION_DISTANCE = 1;

interface ElementListProps {
  /** Takes the highlight from the selected entry. */
  highlightedEntryId: string | null;
  onOpenElement(elementId: string): void;
}

// With the index in the key, a dropped row mounts in its new position instead of flashing at the old one.
function getEntryKey(entry: EntryOutline, index: number): string {
  return `${entry.id}:${index}`;
}

export function ElementList({ highlightedEntryId, onOpenElement }: ElementListProps): ReactElement {
  const tryDispatch = useTryDispatch();
  const { fontScale } = useWindowDimensions();
  const entries = useAppSelector(selectEntryOutlines, isEqual);
  const selectedEntryId = useAppSelector(selectSelectedEntryId);
  const activeEntryId = highlightedEntryId ?? selectedEntryId;

  // A change of entries abandons a drag without a call of onDragEnd.
  const [entriesAtDragStart, setEntriesAtDragStart] = useState<EntryOutline[] | null>(null);
  const listRef = useRef<FlatList<EntryOutline>>(null);
  const heights = useMemo(() => getRowHeights(fontScale), [fontScale]);
  const layouts = useMemo(() => listEntryLayouts(entries, heights), [entries, heights]);
  const activeIndex = entries.findIndex(({ id }) => id === activeEntryId);
  const scrollTracking = useScrollIntoView(listRef, activeIndex === -1 ? undefined : layouts[activeIndex]);

  const moveEntry = useCallback(
    (entryId: string, targetIndex: number) => void tryDispatch(moveVisibleEntry(entryId, targetIndex)),
    [tryDispatch],
  );

  function finishDrag({ from, to }: DragEndParams<EntryOutline>): void {
    setEntriesAtDragStart(null);
    if (from !== to) moveEntry(entries[from].id, to);
  }

  const renderEntry = useCallback(
    ({ item, getIndex, drag, isActive }: RenderItemParams<EntryOutline>) => (
      <EntryRows
        entry={item}
        index={getIndex() ?? 0}
        heights={heights}
        isHighlighted={item.id === activeEntryId}
        isDragged={isActive}
        onDragStart={drag}
        onMove={moveEntry}
        onOpenElement={onOpenElement}
      />
    ),
    [heights, activeEntryId, moveEntry, onOpenElement],
  );

  return (
    <View style={[layoutStyles.fill, layoutStyles.column, styles.frame]}>
      <Card isFlush style={styles.shrinkable}>
        <DraggableFlatList
          ref={listRef}
          testID="element-list"
          data={entries}
          keyExtractor={getEntryKey}
          renderItem={renderEntry}
          getItemLayout={(_entries, index) => ({ ...layouts[index], index })}
          initialNumToRender={16}
          windowSize={5}
          activationDistance={entriesAtDragStart === entries ? DRAGGING_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          onDragBegin={() => setEntriesAtDragStart(entries)}
          onDragEnd={finishDrag}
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
