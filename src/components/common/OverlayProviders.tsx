import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';

import { useTheme } from '../../context/ThemeContext';
import { MOTION_DURATION_MS, radii, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { ModalHost } from './ModalPortal';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4000;
/** Keeps a toast off the header's buttons and sub-tabs, which the user often needs next. */
const HEADER_CLEARANCE = 106;

interface ToastMessageProps {
  message: ReactNode;
  isError: boolean;
  onDismiss(): void;
}

function ToastMessage({ message, isError, onDismiss }: ToastMessageProps): ReactElement {
  const { colors, accentShadow } = useTheme();
  return (
    <Touchable
      role="alert"
      onPress={onDismiss}
      style={[styles.toast, accentShadow, { backgroundColor: isError ? colors.error : colors.text }]}
    >
      <Icon name={isError ? 'alert-circle' : 'information-circle'} size={20} color="surface" />
      <Text variant="control" color="surface" style={styles.message}>
        {message}
      </Text>
    </Touchable>
  );
}

/** Hosts sheets and dialogs above the screens, and toasts above those. */
export function OverlayProviders({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <ToastProvider
      placement="top"
      offsetTop={top + HEADER_CLEARANCE}
      duration={TOAST_DURATION_MS}
      animationDuration={MOTION_DURATION_MS}
      renderToast={({ message, type, onHide }) => (
        <ToastMessage onDismiss={onHide} message={message} isError={type === 'danger'} />
      )}
    >
      <ModalHost>{children}</ModalHost>
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 480,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  message: { flexShrink: 1 },
});
