import { DEFAULT_WARN_AT_PERCENT } from '../../../domain/log/types';
import { DEFAULT_SETTINGS } from '../../../domain/settings/settings';
import type { Database } from '../database';
import { activityTypes, bladeSets, sessionTypes } from '../schema/logTables';

const SESSION_TYPE_NAMES = ['Patch', 'Public', 'Lesson', 'Club'];
const ACTIVITY_TYPE_NAMES = ['Jumps', 'Spins', 'Field moves', 'Dance', 'Run-through'];

/** Fills a new database. Blade sets are retired and never deleted, so only a new database has none. */
export function insertInitialData(database: Database, createId: () => string): void {
  if (database.select({ id: bladeSets.id }).from(bladeSets).limit(1).get() !== undefined) return;

  const createTypeRows = (names: string[]) => names.map((name, sortIndex) => ({ id: createId(), name, sortIndex }));
  database.transaction((transaction) => {
    transaction.insert(sessionTypes).values(createTypeRows(SESSION_TYPE_NAMES)).run();
    transaction.insert(activityTypes).values(createTypeRows(ACTIVITY_TYPE_NAMES)).run();
    transaction
      .insert(bladeSets)
      .values({
        id: createId(),
        name: 'My skates',
        intervalHours: DEFAULT_SETTINGS.defaultBladeIntervalHours,
        warnAtPercent: DEFAULT_WARN_AT_PERCENT,
        notifiedState: 'none',
        isRetired: false,
        sortIndex: 0,
      })
      .run();
  });
}
