import { catalog } from '../data/catalog';
import { toCalendarDate } from '../domain/log/calendar';
import { encodeBackupFile, parseBackupFile } from '../domain/sharing/backupFile';
import { createBackupFileName } from '../domain/sharing/fileNames';
import { planRestore, type RestorePlan } from '../domain/sharing/restorePlan';
import { readDeviceInventory, readUserData, replaceUserData } from '../services/database/repositories/backupRepository';
import { shareNewFile } from '../services/fileExchange';
import type { ShareRequest } from '../services/sharing';
import { invalidateLog, invalidatePrograms } from './slices/revisionsSlice';
import { mergeSettings } from './slices/settingsSlice';
import type { AppThunk } from './store';

export function shareBackup(anchor?: ShareRequest['anchor']): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { database, services: { sharing, fileStore, clock } }) => {
    const now = clock.getNow();
    const fileName = createBackupFileName(toCalendarDate(now));
    return shareNewFile(sharing, { format: 'json', title: fileName, anchor }, () =>
      fileStore.writeCacheFile(fileName, encodeBackupFile(readUserData(database), now.toISOString())),
    );
  };
}

/** Validates the backup in `text` and compares it with the device. It writes nothing. */
export function prepareRestore(text: string): AppThunk<RestorePlan> {
  return (_dispatch, _getState, { database }) =>
    planRestore(parseBackupFile(catalog, text), readDeviceInventory(database));
}

export function restoreBackup({ data }: RestorePlan): AppThunk {
  return (dispatch, _getState, { database }) => {
    replaceUserData(database, data);
    dispatch(mergeSettings(data.settings));
    dispatch(invalidatePrograms());
    dispatch(invalidateLog());
  };
}
