import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { Text } from './Text';

const DIALOG_PADDING = 20;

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

/** Shows for as long as it is mounted. The text scrolls and the buttons stay in view. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onConfirm, onCancel, children } = props;
  const { colors } = useTheme();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <DialogFrame onDismiss={onCancel}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} persistentScrollbar contentContainerStyle={styles.content}>
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          <Text color="secondaryText">{message}</Text>
          {children}
        </ScrollView>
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
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, gap: spacing.md, paddingVertical: DIALOG_PADDING },
  content: { gap: spacing.sm, paddingHorizontal: DIALOG_PADDING, paddingBottom: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: DIALOG_PADDING },
  button: { flexGrow: 1, minWidth: 110, maxWidth: '100%' },
});
