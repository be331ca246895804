import { type Database, openDatabase } from '../services/database/database';
import { insertInitialData } from '../services/database/repositories/initialData';
import { listReferencedMediaPaths } from '../services/database/repositories/programRepository';
import type { FileStore } from '../services/files';
import type { Services } from '../services/services';
import { type AppStore, createAppStore } from './store';

/** Runs only at launch, when no undo history can refer to a file. */
function deleteUnreferencedMedia(database: Database, fileStore: FileStore): void {
  const referencedPaths = new Set(listReferencedMediaPaths(database));
  try {
    for (const path of fileStore.listMediaPaths()) {
      if (!referencedPaths.has(path)) fileStore.deleteMedia(path);
    }
  } catch {
    // A leftover file only takes space, and the next launch tries again.
  }
}

export async function startApp(services: Services): Promise<AppStore> {
  const database = await openDatabase(services.openConnection());
  insertInitialData(database, services.createId);
  deleteUnreferencedMedia(database, services.fileStore);
  return createAppStore({ services, database });
}
