import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../common/ConfirmDialog';
import { IconButton } from '../common/IconButton';

interface DeleteRecordButtonProps {
  recordName: string;
  /** The sentence that says what the deletion changes. */
  consequence: string;
  onDelete(): void;
}

/** A header button that calls `onDelete` after a confirmation. */
export function DeleteRecordButton({ recordName, consequence, onDelete }: DeleteRecordButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="error"
        label={`Delete ${recordName}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete this ${recordName}?`}
          message={`${consequence} This cannot be undone.`}
          confirmLabel="Delete"
          isDestructive
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
        />
      )}
    </>
  );
}
