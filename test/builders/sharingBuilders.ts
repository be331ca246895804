import { autoplaceEntries } from '../../src/domain/pattern/autoplace';
import type { Program } from '../../src/domain/program/types';
import { encodeBackupFile } from '../../src/domain/sharing/backupFile';
import { encodeProgramFile } from '../../src/domain/sharing/programFile';
import type { Database } from '../../src/services/database/database';
import { readUserData } from '../../src/services/database/repositories/backupRepository';
import { insertProgram } from '../../src/services/database/repositories/programRepository';
import { storeGrind } from './bladeBuilders';
import { buildActivity, getTypeId, storeSession } from './logBuilders';
import { parseNotation } from './notationBuilders';
import { buildProgram, buildStroke } from './programBuilders';

export const MUSIC = { musicPath: 'media/song.m4a', musicName: 'Boléro.m4a', musicDurationMs: 160_000 };

/** A singles program with a stroke, a combination and a spin, whose two markers are on the stroke. */
export function buildPlacedProgram(overrides: Partial<Program> = {}): Program {
  const program = buildProgram({ strokes: [buildStroke()], elements: parseNotation('3Lz+3T, FCSp4'), ...overrides });
  return autoplaceEntries(program, 'both');
}

/** Stores a program, a session with an activity, and a grind. Returns the program. */
export function storeSeason(database: Database, overrides: Partial<Program> = {}): Program {
  const program = buildPlacedProgram(overrides);
  insertProgram(database, program);
  const activity = buildActivity({ activityTypeId: getTypeId(database, 'activity', 'Jumps') });
  storeSession(database, { cost: '7.50', activities: [activity] });
  storeGrind(database);
  return program;
}

export function createProgramText(program: Program = buildPlacedProgram()): string {
  return new TextDecoder().decode(encodeProgramFile(program));
}

export function createBackupText(database: Database): string {
  return new TextDecoder().decode(encodeBackupFile(readUserData(database), '2027-03-01T09:00:00.000Z'));
}

/** Returns the JSON `text` with the value at a dotted `path` replaced, or removed if `value` is undefined. */
export function setJsonValue(text: string, path: string, value: unknown): string {
  const root = JSON.parse(text);
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], root);
  parent[keys[keys.length - 1]] = value;
  return JSON.stringify(root);
}
