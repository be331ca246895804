import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Pass null for a notice with a single button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** Shows for as long as it is mounted. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onConfirm, onCancel, children } = props;
  const { colors } = useTheme();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          <Text color="secondaryText">{message}</Text>
          {children}
          <View style={styles.buttons}>
            {cancelLabel !== null && (
              <Button label={cancelLabel} variant="outlined" onPress={onCancel} style={styles.button} />
            )}
            <Button
              label={confirmLabel}
              onPress={onConfirm}
              style={[styles.button, isDestructive && { backgroundColor: colors.error }]}
            />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 400, maxHeight: '90%', borderRadius: radii.sheet },
  // Paper's dialog gives its first child a top margin.
  scroller: { marginTop: 0 },
  content: { gap: spacing.sm, padding: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  button: { flexGrow: 1, minWidth: 110 },
});
