import { useState } from 'react';

import type { RestorePlan } from '../../domain/sharing/restorePlan';
import { prepareRestore, restoreBackup } from '../../state/backupThunks';
import { useAppDispatch } from '../../state/hooks';
import { useMessages } from '../common/useMessages';
import { useFileReader } from './useFileReader';
import { useFileTask } from './useFileTask';

const READ_FAILURE_MESSAGE = 'The backup could not be checked. Close other apps, then try again.';
const WRITE_FAILURE_MESSAGE = 'The backup could not be saved. Check that your device has free space, then try again.';

export interface RestoreFlow {
  pickFile(): void;
  progressLabel: string | null;
  failureMessage: string | null;
  /** The validated backup that awaits confirmation. */
  plan: RestorePlan | null;
  confirmRestore(): void;
  closeDialog(): void;
}

export function useRestore(): RestoreFlow {
  const dispatch = useAppDispatch();
  const { showMessage } = useMessages();
  const { activeTaskName, failure, runTask, clearFailure } = useFileTask<'read' | 'write'>();
  const { isReading, pickAndRead } = useFileReader('backup');
  const [plan, setPlan] = useState<RestorePlan | null>(null);

  function pickFile(): void {
    void runTask('read', READ_FAILURE_MESSAGE, () => pickAndRead((text) => setPlan(dispatch(prepareRestore(text)))));
  }

  function confirmRestore(): void {
    if (plan === null) return;
    setPlan(null);
    void runTask('write', WRITE_FAILURE_MESSAGE, () => {
      dispatch(restoreBackup(plan));
      showMessage('Backup restored');
    });
  }

  function closeDialog(): void {
    clearFailure();
    setPlan(null);
  }

  const readingLabel = isReading ? 'Checking the backup…' : null;
  const progressLabel = activeTaskName === 'write' ? 'Restoring…' : readingLabel;
  return { pickFile, progressLabel, failureMessage: failure?.message ?? null, plan, confirmRestore, closeDialog };
}
