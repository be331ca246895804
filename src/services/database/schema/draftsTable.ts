import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The values of a form that was open when the app went to the background. */
export const drafts = sqliteTable('drafts', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});
