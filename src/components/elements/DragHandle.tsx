import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '../common/Icon';

const MAX_TAP_DISTANCE = 10;
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface DragHandleProps {
  label: string;
  isDragged: boolean;
  onDragStart(): void;
  onDragCancel(): void;
  /** The screen-reader alternative to dragging. */
  onStep(indexChange: -1 | 1): void;
}

export function DragHandle({ label, isDragged, onDragStart, onDragCancel, onStep }: DragHandleProps): ReactElement {
  // The drag starts at touch-down. Movement fails this tap, and the list's own pan goes on to move the row.
  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onBegin(() => onDragStart())
    .onEnd(() => onDragCancel());

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
        style={styles.handle}
      >
        <Icon name="reorder-two-outline" size={20} color={isDragged ? 'primary' : 'secondaryText'} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
