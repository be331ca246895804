import type { UserData } from '../../../domain/sharing/backupFile';
import type { DeviceInventory } from '../../../domain/sharing/restorePlan';
import type { Database } from '../database';
import { drafts } from '../schema/draftsTable';
import { activityTypes, bladeSets, grinds, sessions, sessionTypes } from '../schema/logTables';
import { programs } from '../schema/programTables';
import { insertBladeSets, listBladeSets } from './bladeSetRepository';
import { insertGrinds, readAllGrinds } from './grindRepository';
import { insertProgram, listProgramDetails, readProgram } from './programRepository';
import { insertSessions, readAllSessions } from './sessionRepository';
import { readSettings, writeSettings } from './settingsRepository';
import { insertTypes, listTypes } from './typeRepository';

/** Referencing tables come first, and the rest cascade. A form draft may refer to any replaced record. */
const REPLACED_TABLES = [drafts, programs, sessions, grinds, bladeSets, sessionTypes, activityTypes];

export function readUserData(database: Database): UserData {
  return {
    // Oldest first, so that inserting them in this order reproduces the list's order among equal edit times.
    programs: listProgramDetails(database)
      .reverse()
      .map(({ id }) => readProgram(database, id)),
    settings: readSettings(database),
    sessionTypes: listTypes(database, 'session'),
    activityTypes: listTypes(database, 'activity'),
    bladeSets: listBladeSets(database),
    sessions: readAllSessions(database),
    grinds: readAllGrinds(database),
  };
}

export function readDeviceInventory(database: Database): DeviceInventory {
  return {
    programs: listProgramDetails(database),
    sessions: database.select({ id: sessions.id }).from(sessions).all(),
    bladeSets: listBladeSets(database),
    grinds: readAllGrinds(database),
  };
}

/** Replaces every record with `data` in one transaction. A setting that `data` omits keeps its value. */
export function replaceUserData(database: Database, data: UserData): void {
  database.transaction((transaction) => {
    for (const table of REPLACED_TABLES) transaction.delete(table).run();
    for (const program of data.programs) insertProgram(transaction, program);
    insertTypes(transaction, 'session', data.sessionTypes);
    insertTypes(transaction, 'activity', data.activityTypes);
    insertBladeSets(transaction, data.bladeSets);
    insertSessions(transaction, data.sessions);
    insertGrinds(transaction, data.grinds);
    writeSettings(transaction, data.settings);
  });
}
