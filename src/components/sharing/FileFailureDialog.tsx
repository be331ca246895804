import type { ReactElement } from 'react';

import { ConfirmDialog } from '../common/ConfirmDialog';

interface FileFailureDialogProps {
  title: string;
  message: string;
  onPickFile(): void;
  onClose(): void;
}

export function FileFailureDialog({ title, message, onPickFile, onClose }: FileFailureDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title={title}
      message={`${message}\n\nNothing on this device has changed.`}
      confirmLabel="Choose a file"
      cancelLabel="Close"
      onConfirm={onPickFile}
      onCancel={onClose}
    />
  );
}
