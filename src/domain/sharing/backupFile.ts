import { z } from 'zod';

import { bladeSetSchema, grindSchema } from '../blades/schemas';
import type { Catalog } from '../catalog/types';
import { storedSessionSchema, storedTypeSchema } from '../log/storedSchemas';
import type { BladeSet, Grind, LogType, Session } from '../log/types';
import type { Program } from '../program/types';
import { type Settings, settingsSchema } from '../settings/settings';
import { normalizeText } from '../text/normalizeText';
import { encodeFile, parseEnvelope } from './fileEnvelope';
import {
  assertValidProgramRecord,
  createProgramRecord,
  type ProgramIdentity,
  type ProgramRecord,
  programRecordSchema,
  recordIdSchema,
} from './programRecord';
import { collectUniqueIds, createDamageError, createListSchema, parseFileContent } from './validation';

/** Notification permission belongs to a device, so a new phone must still offer its own prompt. */
const portableSettingsSchema = settingsSchema.omit({ hasOfferedNotifications: true });

interface LogData {
  sessionTypes: LogType[];
  activityTypes: LogType[];
  bladeSets: BladeSet[];
  sessions: Session[];
  grinds: Grind[];
}

/** Everything that a backup saves and a restore replaces. */
export interface UserData extends LogData {
  programs: Program[];
  settings: Partial<Settings>;
}

export interface Backup extends LogData {
  /** ISO 8601 instant. */
  createdAt: string;
  programs: (ProgramRecord & ProgramIdentity)[];
  settings: z.infer<typeof portableSettingsSchema>;
}

/** Some JSON tools rewrite an instant with an offset. The database sorts instants as text, so it needs them in UTC. */
const instantSchema = z.iso.datetime({ offset: true }).transform((instant) => new Date(instant).toISOString());

const typeSchema = z
  .looseObject({ lastUsedAt: instantSchema.nullable() })
  .transform((type): unknown => type)
  .pipe(storedTypeSchema);

const backupSchema: z.ZodType<Backup> = z.object({
  createdAt: instantSchema,
  settings: portableSettingsSchema,
  programs: createListSchema(
    programRecordSchema.extend({ id: recordIdSchema, createdAt: instantSchema, updatedAt: instantSchema }),
  ),
  sessionTypes: createListSchema(typeSchema),
  activityTypes: createListSchema(typeSchema),
  bladeSets: createListSchema(bladeSetSchema),
  sessions: createListSchema(storedSessionSchema),
  grinds: createListSchema(grindSchema),
});

export function encodeBackupFile({ programs, settings, ...logData }: UserData, createdAt: string): Uint8Array {
  const backup: Backup = {
    createdAt,
    settings: portableSettingsSchema.parse(settings),
    programs: programs.map((program) => ({
      id: program.id,
      createdAt: program.createdAt,
      updatedAt: program.updatedAt,
      ...createProgramRecord(program),
    })),
    ...logData,
  };
  return encodeFile('backup', backup);
}

function assertValidPrograms(catalog: Catalog, programs: Backup['programs']): void {
  for (const program of programs) assertValidProgramRecord(catalog, program);
  const strokes = programs.flatMap((program) => program.strokes);
  const elements = programs.flatMap((program) => program.elements);
  collectUniqueIds(programs, 'programs');
  collectUniqueIds(strokes, 'lines');
  collectUniqueIds(elements, 'elements');
}

function collectTypeIds(types: LogType[], pluralLabel: string): Set<string> {
  if (new Set(types.map(({ name }) => normalizeText(name))).size < types.length) {
    throw createDamageError(`two of its ${pluralLabel} have the same name`);
  }
  return collectUniqueIds(types, pluralLabel);
}

function assertValidLog({ sessionTypes, activityTypes, bladeSets, sessions, grinds }: LogData): void {
  // A launch treats a database without blade sets as a new one.
  if (bladeSets.length === 0) throw createDamageError('it has no blade set');
  const sessionTypeIds = collectTypeIds(sessionTypes, 'session types');
  const activityTypeIds = collectTypeIds(activityTypes, 'activity types');
  const bladeSetIds = collectUniqueIds(bladeSets, 'blade sets');
  const activities = sessions.flatMap((session) => session.activities);
  collectUniqueIds(sessions, 'sessions');
  collectUniqueIds(activities, 'activities');
  collectUniqueIds(grinds, 'grinds');

  if (sessions.some(({ sessionTypeId }) => !sessionTypeIds.has(sessionTypeId))) {
    throw createDamageError('the type of a session is missing');
  }
  if (activities.some(({ activityTypeId }) => !activityTypeIds.has(activityTypeId))) {
    throw createDamageError('the type of an activity is missing');
  }
  if ([...sessions, ...grinds].some(({ bladeSetId }) => bladeSetId !== null && !bladeSetIds.has(bladeSetId))) {
    throw createDamageError('the blade set of a session or grind is missing');
  }
}

/** Returns the backup that `text` holds, or throws a `RefusalError` that names the cause. */
export function parseBackupFile(catalog: Catalog, text: string): Backup {
  const backup = parseFileContent(backupSchema, parseEnvelope('backup', text));
  assertValidPrograms(catalog, backup.programs);
  assertValidLog(backup);
  return backup;
}
