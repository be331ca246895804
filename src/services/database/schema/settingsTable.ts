import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row for each setting that the user has changed. `value` is JSON text. */
export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});
