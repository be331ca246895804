import { readFileSync } from 'node:fs';
import path from 'node:path';

import { catalog } from '../../src/data/catalog';
import type { Program } from '../../src/domain/program/types';
import { type Database, openDatabase } from '../../src/services/database/database';
import { readUserData } from '../../src/services/database/repositories/backupRepository';
import { readProgram } from '../../src/services/database/repositories/programRepository';
import { prepareRestore, restoreBackup } from '../../src/state/backupThunks';
import { importProgram } from '../../src/state/sharingThunks';
import { formatNotation } from '../builders/notationBuilders';
import { createSqlJsConnection } from '../fakes/sqlJsConnection';
import { createTestStore } from '../harness/createTestStore';

// The fixtures are files that version 1 wrote. Never regenerate them: a later release must open them as they are.

function readFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../fixtures/v1', fileName));
}

async function openFixtureDatabase(): Promise<Database> {
  return openDatabase(await createSqlJsConnection(readFixture('database.sqlite')));
}

async function restoreFixtureBackup(): Promise<Database> {
  const { store, database } = await createTestStore();
  store.dispatch(restoreBackup(store.dispatch(prepareRestore(readFixture('backup.json').toString()))));
  return database;
}

function expectSinglesProgram(program: Program): void {
  expect(program).toMatchObject({ name: 'Boléro', discipline: 'single', scoringRules: 'isu', backgroundOpacity: 0.25 });
  expect(formatNotation(program.elements)).toBe('3Lze+3T<, 3Lo+REP, 3F+2A+SEQ x, CCoSp3V');
  expect(program.strokes).toMatchObject([{ colour: '#2F5FD0', points: [{ x: 0.2 }, { x: 0.5 }, { x: 0.8, y: 0.25 }] }]);
  expect(program.elements[0]).toMatchObject({
    goe: 2,
    startMs: 16_200,
    note: 'Épaules down',
    marker: { strokeId: program.strokes[0].id, pointIndex: 0.25 },
  });
  expect(program.elements[5]).toMatchObject({ baseValueOverrides: { 3: '3.00' }, marker: { point: { y: 0.75 } } });
}

test('the program file opens', async () => {
  const { store, database } = await createTestStore();

  const { id } = store.dispatch(importProgram(readFixture('program.json').toString()));

  expectSinglesProgram(readProgram(database, id));
});

test('the catalogue still has every code that version 1 could store', () => {
  const codeIds: string[] = JSON.parse(readFixture('codeIds.json').toString());

  expect(codeIds.filter((codeId) => !catalog.codesById.has(codeId))).toEqual([]);
});

test('the database keeps its media paths', async () => {
  const [program] = readUserData(await openFixtureDatabase()).programs;

  expect(program).toMatchObject({ musicPath: 'media/bolero.m4a', backgroundPath: 'media/chart.jpg' });
});

describe.each([
  ['the database', openFixtureDatabase],
  ['the backup', restoreFixtureBackup],
])('%s', (_name, openFixture) => {
  test('holds the singles program', async () => {
    expectSinglesProgram(readUserData(await openFixture()).programs[0]);
  });

  test('holds the dance', async () => {
    const [, dance] = readUserData(await openFixture()).programs;

    expect(dance).toMatchObject({ timingMode: 'beat', tempoBpm: 100, bars: 7, firstBeatMs: 1500 });
    expect(dance.strokes.map(({ partner }) => partner)).toEqual(['man', 'lady']);
    expect(formatNotation(dance.elements)).toBe('LFO, RBO, SyTwW4+SyTwM3, RoLi4+SlLi4');
    expect(dance.elements[0]).toMatchObject({ partner: 'man', startBeat: 0, lengthBeats: 1.5 });
  });

  test('holds the log', async () => {
    const { sessions, sessionTypes, activityTypes } = readUserData(await openFixture());

    const activities = [{ activityTypeId: activityTypes[1].id, minutes: 15, note: 'Camel' }];
    const details = { date: '2027-02-27', endTime: '08:00', iceMinutes: 45, rink: 'Town rink', cost: '7.50' };
    expect(sessions).toMatchObject([{ ...details, sessionTypeId: sessionTypes[0].id, activities }]);
  });

  test('holds the blade sets and grinds', async () => {
    const { bladeSets, grinds } = readUserData(await openFixture());

    expect(bladeSets).toMatchObject([{ name: 'My skates' }, { intervalHours: '12.5', isRetired: true }]);
    expect(grinds).toMatchObject([{ bladeSetId: bladeSets[0].id, sameDayOrder: 'before', note: '7/16 hollow' }]);
  });

  test('holds the settings', async () => {
    const { settings } = readUserData(await openFixture());

    expect(settings).toMatchObject({ currencySymbol: '€', appearance: 'dark', metronomeTempoBpm: 138 });
  });
});
