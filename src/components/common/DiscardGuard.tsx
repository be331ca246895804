import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  message: string;
}

/** Asks before the screen is left, by any route, while it has unsaved changes. */
export function DiscardGuard({ hasUnsavedChanges, message }: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
