import { openDatabase } from '../../src/services/database/database';
import { insertInitialData } from '../../src/services/database/repositories/initialData';
import type { Services } from '../../src/services/services';
import { insertSampleLog } from './sampleLog';
import { insertSamplePrograms } from './samplePrograms';

export async function insertSampleData(services: Services): Promise<void> {
  const database = await openDatabase(services.openConnection());
  insertInitialData(database, services.createId);
  await insertSamplePrograms(database, services);
  insertSampleLog(database, services);
}
