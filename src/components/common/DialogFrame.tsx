import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../theme/tokens';
import { ModalPortal } from './ModalPortal';

const MAX_DIALOG_WIDTH = 400;

interface DialogFrameProps {
  /** Without it, the backdrop and Android's back button do nothing. */
  onDismiss?(): void;
  children: ReactNode;
}

/** A centred modal card that fits the safe area. It shows for as long as it is mounted. */
export function DialogFrame({ onDismiss, children }: DialogFrameProps): ReactElement {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // On iOS, Paper splits a dialog's style over two nested views, where percentages and maximum sizes do not apply.
  const width = Math.min(MAX_DIALOG_WIDTH, windowSize.width - 2 * spacing.lg);
  const maxHeight = windowSize.height - insets.top - insets.bottom - 2 * spacing.lg;

  return (
    <ModalPortal>
      <Dialog visible dismissable={onDismiss !== undefined} onDismiss={onDismiss} style={[styles.dialog, { width }]}>
        <View style={[styles.content, { maxHeight }]}>{children}</View>
      </Dialog>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', marginHorizontal: 0, marginVertical: 0, borderRadius: radii.sheet },
  // Paper's dialog gives its first child a top margin.
  content: { marginTop: 0 },
});
