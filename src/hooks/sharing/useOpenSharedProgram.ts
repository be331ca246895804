import { useState } from 'react';

import { useAppDispatch } from '../../state/hooks';
import { type ImportedProgram, importProgram } from '../../state/sharingThunks';
import { useMessages } from '../common/useMessages';
import { useFileReader } from './useFileReader';
import { useFileTask } from './useFileTask';

const WRITE_FAILURE_MESSAGE = 'The program could not be saved. Check that your device has free space, then try again.';

export interface SharedProgramFlow {
  /** Opens the system picker and adds the chosen program. */
  pickFile(): void;
  isReading: boolean;
  failureMessage: string | null;
  /** The added program, while the user reads which media to choose again. */
  addedProgram: ImportedProgram | null;
  openAddedProgram(): void;
  closeDialog(): void;
}

/** Render `<SharedProgramDialogs flow>` with the result. `onOpen` receives the id of the program that was added. */
export function useOpenSharedProgram(onOpen: (programId: string) => void): SharedProgramFlow {
  const dispatch = useAppDispatch();
  const { showMessage } = useMessages();
  const { failure, runTask, clearFailure } = useFileTask<'import'>();
  const { isReading, pickAndRead } = useFileReader('program');
  const [addedProgram, setAddedProgram] = useState<ImportedProgram | null>(null);

  function addProgram(text: string): void {
    const program = dispatch(importProgram(text));
    if (program.mediaNotice !== null) {
      setAddedProgram(program);
      return;
    }
    showMessage('Added to your programs');
    onOpen(program.id);
  }

  function closeDialog(): void {
    clearFailure();
    setAddedProgram(null);
  }

  return {
    pickFile: () => void runTask('import', WRITE_FAILURE_MESSAGE, () => pickAndRead(addProgram)),
    isReading,
    failureMessage: failure?.message ?? null,
    addedProgram,
    openAddedProgram() {
      closeDialog();
      if (addedProgram !== null) onOpen(addedProgram.id);
    },
    closeDialog,
  };
}
