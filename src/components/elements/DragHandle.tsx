import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '../common/Icon';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface DragHandleProps {
  label: string;
  isDragged: boolean;
  onDragStart(): void;
  /** The screen-reader alternative to dragging. */
  onStep(indexChange: -1 | 1): void;
}

export function DragHandle({ label, isDragged, onDragStart, onStep }: DragHandleProps): ReactElement {
  // This gesture only reports the touch-down. It never activates, so the list's own pan goes on to move the row.
  const touchDown = Gesture.Pan()
    .manualActivation(true)
    .runOnJS(true)
    .onBegin(() => onDragStart());

  return (
    <GestureDetector gesture={touchDown}>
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
