import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useMessages } from '../../hooks/common/useMessages';
import { ConfirmDialog } from './ConfirmDialog';

interface PermissionDialogProps {
  title: string;
  message: string;
  onClose(): void;
}

/** Explains a denied photo or file permission and links to the system settings. */
export function PermissionDialog({ title, message, onClose }: PermissionDialogProps): ReactElement {
  const { systemSettings } = useServices();
  const { showError } = useMessages();

  function openSettings(): void {
    onClose();
    systemSettings.openAppSettings().catch((error) => showError(error, 'Settings could not be opened from here'));
  }

  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmLabel="Open settings"
      cancelLabel="Not now"
      onConfirm={openSettings}
      onCancel={onClose}
    />
  );
}
