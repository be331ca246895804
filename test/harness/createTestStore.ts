import { openDatabase } from '../../src/services/database/database';
import { insertInitialData } from '../../src/services/database/repositories/initialData';
import { type AppStore, createAppStore, type ThunkDependencies } from '../../src/state/store';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';

export interface TestStore extends ThunkDependencies {
  services: FakeServices;
  store: AppStore;
}

/** Returns fakes, a migrated database in its first-launch state, and a store over both. */
export async function createTestStore(): Promise<TestStore> {
  const services = await createFakeServices();
  const database = await openDatabase(services.connection);
  insertInitialData(database, services.createId);
  return { services, database, store: createAppStore({ services, database }) };
}
