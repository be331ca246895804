import { type Settings, settingsSchema } from '../../../domain/settings/settings';
import type { Database } from '../database';
import { settings } from '../schema/settingsTable';

export function readSettings(database: Database): Settings {
  const rows = database.select().from(settings).all();
  return settingsSchema.parse(Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])));
}

export function writeSettings(database: Database, changes: Partial<Settings>): void {
  database.transaction((transaction) => {
    for (const [key, setting] of Object.entries(changes)) {
      const value = JSON.stringify(setting);
      transaction
        .insert(settings)
        .values({ key, value })
        .onConflictDoUpdate({ target: settings.key, set: { value } })
        .run();
    }
  });
}
