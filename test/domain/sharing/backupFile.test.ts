import { catalog } from '../../../src/data/catalog';
import { parseBackupFile } from '../../../src/domain/sharing/backupFile';
import { createBackupText, createProgramText, setJsonValue, storeSeason } from '../../builders/sharingBuilders';
import { createTestStore } from '../../harness/createTestStore';

let text: string;

beforeAll(async () => {
  const { database } = await createTestStore();
  storeSeason(database);
  text = createBackupText(database);
});

test('names a program file that was picked by mistake', () => {
  expect(() => parseBackupFile(catalog, createProgramText())).toThrow('This is a single program');
});

test('reads an instant that a tool rewrote with an offset', () => {
  const rewrittenText = setJsonValue(text, 'sessionTypes.0.lastUsedAt', '2027-03-01T14:30:00+05:30');

  expect(parseBackupFile(catalog, rewrittenText).sessionTypes[0].lastUsedAt).toBe('2027-03-01T09:00:00.000Z');
});

test.each([
  ['createdAt', 'yesterday', 'the creation date'],
  ['settings.metronomeTempoBpm', 0, 'the metronome tempo'],
  ['programs.0.elements.0.codeId', '6Zz', '“6Zz” is not a code'],
  ['programs.0.elements.0.goe', null, 'the GOE of element 1 of program 1'],
  ['sessions.0.date', '2027-02-30', 'the date of session 1'],
  ['sessions.0.endTime', '06:00', 'the end time of session 1'],
  ['sessions.0.cost', 'free', 'the cost of session 1'],
  ['sessions.0.sessionTypeId', 'missing', 'the type of a session is missing'],
  ['sessions.0.activities.0.activityTypeId', 'missing', 'the type of an activity is missing'],
  ['sessions.0.bladeSetId', 'missing', 'the blade set of a session or grind is missing'],
  ['grinds.0.bladeSetId', 'missing', 'the blade set of a session or grind is missing'],
  ['sessionTypes.1.name', 'PATCH', 'two of its session types have the same name'],
  ['bladeSets.0.intervalHours', '0', 'the grind interval of blade set 1'],
  ['bladeSets', [], 'it has no blade set'],
])('refuses an invalid %s (case %#)', (path, value, expectedMessage) => {
  expect(() => parseBackupFile(catalog, setJsonValue(text, path, value))).toThrow(expectedMessage);
});

test.each(['programs', 'sessions', 'bladeSets', 'grinds'])('refuses a repeated id in %s', (listName) => {
  const repeatedText = setJsonValue(text, `${listName}.1`, JSON.parse(text)[listName][0]);

  expect(() => parseBackupFile(catalog, repeatedText)).toThrow('appears twice');
});

test('refuses a stroke id that two programs share', () => {
  const repeatedText = setJsonValue(text, 'programs.1', { ...JSON.parse(text).programs[0], id: 'other' });

  expect(() => parseBackupFile(catalog, repeatedText)).toThrow('one of its lines appears twice');
});
