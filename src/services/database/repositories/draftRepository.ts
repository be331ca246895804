import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { drafts } from '../schema/draftsTable';

export function readDraft(database: Database, key: string): unknown {
  return database.select().from(drafts).where(eq(drafts.key, key)).get()?.value;
}

export function writeDraft(database: Database, key: string, value: unknown): void {
  database.insert(drafts).values({ key, value }).onConflictDoUpdate({ target: drafts.key, set: { value } }).run();
}

export function deleteDraft(database: Database, key: string): void {
  database.delete(drafts).where(eq(drafts.key, key)).run();
}
