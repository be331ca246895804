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
  cancelDrag(): void;
}

/**
 * The drag state of the element list. `DraggableFlatList` resets a drag only when its keys change, so a drag that moves
 * nothing changes every key. The index in a key makes a dropped row mount in its new position without a flash.
 */
export function useEntryDrag(
  entries: EntryOutline[],
  onMove: (entryId: string, targetIndex: number) => void,
): EntryDrag {
  const [cancelCount, setCancelCount] = useState(0);
  const data = useMemo(
    () => entries.map((entry, index) => ({ key: `${entry.id}:${index}:${cancelCount}`, entry, index })),
    [entries, cancelCount],
  );
  // A change of `data` ends a drag without a call of `onDragEnd`.
  const [dataAtDragStart, setDataAtDragStart] = useState<DraggableEntry[] | null>(null);
  const isDragging = dataAtDragStart === data;
  const cancelDrag = useCallback(() => setCancelCount((count) => count + 1), []);

  return {
    cancelDrag,
    listProps: {
      data,
      keyExtractor: ({ key }) => key,
      activationDistance: isDragging ? DRAGGING_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE,
      onDragBegin: () => setDataAtDragStart(data),
      onDragEnd: ({ from, to }) => (from === to ? cancelDrag() : onMove(entries[from].id, to)),
      // A swipe that starts on a handle can begin to scroll before the list has disabled scrolling.
      onScrollBeginDrag() {
        Keyboard.dismiss();
        if (isDragging) cancelDrag();
      },
    },
  };
}
