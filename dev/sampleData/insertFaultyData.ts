import { sql } from 'drizzle-orm';

import { openDatabase } from '../../src/services/database/database';
import type { Services } from '../../src/services/services';
import { insertSampleData } from './insertSampleData';

const FAULT_STATEMENTS = {
  /** A database from a later release. */
  newer: sql`insert into __drizzle_migrations (hash, created_at) values ('', 99999999999999)`,
  /** Programs that the list cannot render. */
  damaged: sql`update program_elements set code_id = 'unknown'`,
};

/** Inserts the sample data with a fault that leads to the fault screen. */
export async function insertFaultyData(services: Services, fault: keyof typeof FAULT_STATEMENTS): Promise<void> {
  await insertSampleData(services);
  const database = await openDatabase(services.openConnection());
  database.run(FAULT_STATEMENTS[fault]);
}
