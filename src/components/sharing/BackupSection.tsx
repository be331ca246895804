import type { ReactElement } from 'react';

import { useFileTask } from '../../hooks/sharing/useFileTask';
import { useRestore } from '../../hooks/sharing/useRestore';
import { shareBackup } from '../../state/backupThunks';
import { useAppDispatch } from '../../state/hooks';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ListRow } from '../common/ListRow';
import { SettingsGroup } from '../settings/SettingsGroup';
import { FileFailureDialog } from './FileFailureDialog';
import { ProgressDialog } from './ProgressDialog';
import { RestoreDialog } from './RestoreDialog';
import { CREATE_FAILURE_MESSAGE, ShareRow } from './ShareRow';

export function BackupSection(): ReactElement {
  const dispatch = useAppDispatch();
  const { activeTaskName, failure, runTask, clearFailure } = useFileTask<'backup'>();
  const restore = useRestore();
  const isBackingUp = activeTaskName !== null;

  return (
    <>
      <SettingsGroup title="Your data">
        <ShareRow
          title="Back up"
          description="Programs, log, blades and settings. Music and pictures are left out"
          icon="cloud-upload-outline"
          isBusy={isBackingUp}
          isDisabled={isBackingUp}
          onShare={(anchor) => void runTask('backup', CREATE_FAILURE_MESSAGE, () => dispatch(shareBackup(anchor)))}
        />
        <ListRow
          title="Restore"
          description="Replace everything here with a backup"
          icon="cloud-download-outline"
          disabled={isBackingUp}
          onPress={restore.pickFile}
        />
      </SettingsGroup>
      {failure && (
        <ConfirmDialog
          title="Not backed up"
          message={failure.message}
          confirmLabel="Close"
          cancelLabel={null}
          onConfirm={clearFailure}
          onCancel={clearFailure}
        />
      )}
      {restore.progressLabel !== null && <ProgressDialog label={restore.progressLabel} />}
      {restore.plan && (
        <RestoreDialog plan={restore.plan} onConfirm={restore.confirmRestore} onCancel={restore.closeDialog} />
      )}
      {restore.failureMessage !== null && (
        <FileFailureDialog
          title="Backup not restored"
          message={restore.failureMessage}
          onPickFile={restore.pickFile}
          onClose={restore.closeDialog}
        />
      )}
    </>
  );
}
