import fc from 'fast-check';

import { toTimeOfDay } from '../../src/domain/log/duration';
import { RefusalError } from '../../src/domain/RefusalError';
import { readUserData } from '../../src/services/database/repositories/backupRepository';
import { readDraft, writeDraft } from '../../src/services/database/repositories/draftRepository';
import { insertProgram, readProgram } from '../../src/services/database/repositories/programRepository';
import { prepareRestore, restoreBackup, shareBackup } from '../../src/state/backupThunks';
import { addLogType } from '../../src/state/logTypeThunks';
import { readProgramSummary } from '../../src/state/programSummary';
import { updateSettings } from '../../src/state/slices/settingsSlice';
import { storeGrind } from '../builders/bladeBuilders';
import { editedProgram, userText } from '../builders/editorArbitraries';
import { createMutatedJson } from '../builders/jsonMutations';
import { buildActivity, storeSession } from '../builders/logBuilders';
import { createBackupText, MUSIC, storeSeason } from '../builders/sharingBuilders';
import { createTestStore, type TestStore } from '../harness/createTestStore';

async function createBackup({ store, services }: TestStore): Promise<string> {
  await store.dispatch(shareBackup());
  return services.fileStore.readText(services.sharing.requests.at(-1)!.uri);
}

function restoreText({ store }: TestStore, text: string): void {
  store.dispatch(restoreBackup(store.dispatch(prepareRestore(text))));
}

function listProgramSummaries({ database }: TestStore) {
  return readUserData(database).programs.map(({ id, scoringRules }) => readProgramSummary(database, id, scoringRules));
}

const date = fc.constantFrom('2024-02-29', '2026-10-25', '2027-03-28');
const sessionFields = fc.record({
  date,
  endTime: fc.integer({ min: 480, max: 1439 }).map(toTimeOfDay),
  iceMinutes: fc.nat(60),
  rink: userText,
  note: userText,
  cost: fc.constantFrom(null, '0.00', '7.50', '999999.99'),
  activityNotes: fc.array(userText, { maxLength: 3 }),
});
const season = fc.record({
  programs: fc.array(editedProgram, { maxLength: 3 }),
  sessions: fc.array(sessionFields),
  grinds: fc.array(fc.record({ date, note: userText.map((note) => note.trim()) })),
  settings: fc.record({ currencySymbol: fc.constantFrom('€', 'kr.'), appearance: fc.constantFrom('light', 'dark') }),
});

test('backup then restore on another device returns equal data and equal scores', async () => {
  await fc.assert(
    fc.asyncProperty(season, async ({ programs, sessions, grinds, settings }) => {
      const [source, target] = [await createTestStore(), await createTestStore()];
      const activityTypeId = source.store.dispatch(addLogType('activity', 'Twizzles'));
      programs.forEach((program) => insertProgram(source.database, program));
      for (const { activityNotes, ...fields } of sessions) {
        const activities = activityNotes.map((note) => buildActivity({ activityTypeId, note }));
        storeSession(source.database, { ...fields, activities });
      }
      grinds.forEach((fields) => storeGrind(source.database, fields));
      source.store.dispatch(updateSettings(settings));
      storeSeason(target.database);

      restoreText(target, await createBackup(source));

      expect(readUserData(target.database)).toEqual(readUserData(source.database));
      expect(listProgramSummaries(target)).toEqual(listProgramSummaries(source));
    }),
    { numRuns: 30 },
  );
});

test('names the backup after the local date', async () => {
  const { store, services } = await createTestStore();

  await store.dispatch(shareBackup());

  expect(services.sharing.requests[0].uri).toBe('file:///cache/Rinktrace backup 2027-03-15.json');
});

test('a restored program keeps the music and picture that it has on this device', async () => {
  const device = await createTestStore();
  const program = storeSeason(device.database, { ...MUSIC, backgroundPath: 'media/rink.jpg' });

  restoreText(device, await createBackup(device));

  expect(readProgram(device.database, program.id)).toEqual(program);
});

test('a restore applies the settings at once', async () => {
  const [source, target] = [await createTestStore(), await createTestStore()];
  source.store.dispatch(updateSettings({ currencySymbol: '€' }));

  restoreText(target, await createBackup(source));

  expect(target.store.getState().settings.currencySymbol).toBe('€');
});

test('a new device still offers notifications after a restore', async () => {
  const [source, target] = [await createTestStore(), await createTestStore()];
  source.store.dispatch(updateSettings({ hasOfferedNotifications: true }));

  restoreText(target, await createBackup(source));

  expect(target.store.getState().settings.hasOfferedNotifications).toBe(false);
});

test('a restore discards form drafts, which may refer to replaced records', async () => {
  const device = await createTestStore();
  writeDraft(device.database, 'session', { sessionTypeId: 'replaced' });

  restoreText(device, await createBackup(device));

  expect(readDraft(device.database, 'session')).toBeUndefined();
});

describe('the restore plan', () => {
  test('names the records that the backup lacks', async () => {
    const device = await createTestStore();
    const text = await createBackup(device);
    storeSeason(device.database, { name: 'Free skate' });

    expect(device.store.dispatch(prepareRestore(text)).deletionNotice).toBe(
      '“Free skate”, 1 session and 1 grind will be deleted.',
    );
  });

  test('names the programs whose music is not on this device', async () => {
    const [source, target] = [await createTestStore(), await createTestStore()];
    storeSeason(source.database, MUSIC);

    const { mediaNotice } = target.store.dispatch(prepareRestore(await createBackup(source)));

    expect(mediaNotice).toBe('You will need to choose the music for “Short” again.');
  });

  test('changes nothing until it is confirmed', async () => {
    const device = await createTestStore();
    const text = await createBackup(device);
    storeSeason(device.database);
    const expectedData = readUserData(device.database);

    device.store.dispatch(prepareRestore(text));

    expect(readUserData(device.database)).toEqual(expectedData);
  });
});

test('each mutated backup is refused, or restores to data that backs up and restores again', async () => {
  const device = await createTestStore();
  storeSeason(device.database);

  fc.assert(
    fc.property(createMutatedJson(createBackupText(device.database)), (text) => {
      try {
        restoreText(device, text);
      } catch (error) {
        expect(error).toBeInstanceOf(RefusalError);
        return;
      }
      expect(() => restoreText(device, createBackupText(device.database))).not.toThrow();
    }),
    { numRuns: 1000 },
  );
});
