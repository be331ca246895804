import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

import type { EntryOutline } from '../../state/elementSelectors';

/** Beyond any swipe. A pan that activates while no handle is held leaves an offset that displaces the next drag. */
const IDLE_ACTIVATION_DISTANCE = 10_000;
const DRAGGING_ACTIVATION_DISTANCE = 1;

export interface DraggableEntry {
  key: string;
  entry: EntryOutline;
  index: number;
}

interface EntryDrag {
  listProps: Omit<DraggableFlatListProps<DraggableEntry>, 'renderItem'>;
  cancelDrag(entryId: string): void;
}

/**
 * The drag state of the element list. `DraggableFlatList` resets a drag only when its keys change, so a drag that moves
 * nothing changes its row's key. The index in a key makes a dropped row mount in its new position without a flash.
 */
export function useEntryDrag(
  entries: EntryOutline[],
  onMove: (entryId: string, targetIndex: number) => void,
): EntryDrag {
  const [cancelCounts, setCancelCounts] = useState<Partial<Record<string, number>>>({});
  const data = useMemo(
    () => entries.map((entry, index) => ({ key: `${entry.id}:${index}:${cancelCounts[entry.id] ?? 0}`, entry, index })),
    [entries, cancelCounts],
  );
  // A change of `data` ends a drag without a call of `onDragEnd`.
  const [dragStart, setDragStart] = useState<{ data: DraggableEntry[]; entryId: string } | null>(null);
  const draggedEntryId = dragStart?.data === data ? dragStart.entryId : null;
  const cancelDrag = useCallback(
    (entryId: string) => setCancelCounts((counts) => ({ ...counts, [entryId]: (counts[entryId] ?? 0) + 1 })),
    [],
  );

  return {
    cancelDrag,
    listProps: {
      data,
      keyExtractor: ({ key }) => key,
      activationDistance: draggedEntryId === null ? IDLE_ACTIVATION_DISTANCE : DRAGGING_ACTIVATION_DISTANCE,
      onDragBegin: (index) => setDragStart({ data, entryId: entries[index].id }),
      onDragEnd({ from, to }) {
        if (draggedEntryId === null) return;
        if (from === to) cancelDrag(draggedEntryId);
        else onMove(draggedEntryId, to);
      },
      // A swipe that starts on a handle can begin to scroll before the list has disabled scrolling.
      onScrollBeginDrag() {
        Keyboard.dismiss();
        if (draggedEntryId !== null) cancelDrag(draggedEntryId);
      },
    },
  };
}
