import type { ReactElement } from 'react';

import type { SharedProgramFlow } from '../../hooks/sharing/useOpenSharedProgram';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { FileFailureDialog } from './FileFailureDialog';
import { ProgressDialog } from './ProgressDialog';

interface SharedProgramDialogsProps {
  flow: SharedProgramFlow;
}

export function SharedProgramDialogs({ flow }: SharedProgramDialogsProps): ReactElement | null {
  const { isReading, failureMessage, addedProgram, pickFile, openAddedProgram, closeDialog } = flow;

  if (isReading) return <ProgressDialog label="Opening the program…" />;
  if (failureMessage !== null) {
    return (
      <FileFailureDialog
        title="Program not opened"
        message={failureMessage}
        onPickFile={pickFile}
        onClose={closeDialog}
      />
    );
  }
  if (!addedProgram?.mediaNotice) return null;
  return (
    <ConfirmDialog
      title={`“${addedProgram.name}” added`}
      message={addedProgram.mediaNotice}
      confirmLabel="Open program"
      cancelLabel="Later"
      onConfirm={openAddedProgram}
      onCancel={closeDialog}
    />
  );
}
