import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { containsElement } from '../../domain/elements/entryMembers';
import { moveEntry } from '../../domain/elements/moveEntry';
import { selectPartnerView, selectVisibleEntries } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import type { ElementSectionProps } from './elementSectionProps';

/** The alternative to dragging. It is absent when the partner view hides the element. */
export function PositionControl({ element, onEdit }: ElementSectionProps): ReactElement | null {
  const entries = useAppSelector(selectVisibleEntries);
  const partnerView = useAppSelector(selectPartnerView);
  const index = entries.findIndex((entry) => containsElement(entry, element.id));
  if (index === -1 || entries.length === 1) return null;

  function moveTo(targetIndex: number): void {
    onEdit((program) => moveEntry(program, entries[index].id, targetIndex, partnerView));
  }

  return (
    <View style={styles.control}>
      <Text variant="secondary" aria-live="polite" isFigure style={styles.position}>
        {`Position ${index + 1} of ${entries.length}`}
      </Text>
      <IconButton
        icon="arrow-up"
        iconSize={20}
        label="Move up"
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        iconSize={20}
        label="Move down"
        disabled={index === entries.length - 1}
        onPress={() => moveTo(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto', marginRight: -spacing.sm },
  position: { marginRight: spacing.xs },
});
