import {
  insertProgram,
  listProgramDetails,
  readProgram,
} from '../../src/services/database/repositories/programRepository';
import { strokes } from '../../src/services/database/schema/programTables';
import { addProgram, duplicateProgram, removeProgram } from '../../src/state/programThunks';
import { updateSettings } from '../../src/state/slices/settingsSlice';
import { startApp } from '../../src/state/startApp';
import { buildElement, buildProgram, buildStroke } from '../builders/programBuilders';
import { createTestStore } from '../harness/createTestStore';
import { openTestProgram } from '../harness/openTestProgram';

const NEW_PROGRAM = { name: 'Short', discipline: 'single', timingMode: 'beat' };

test('a first program starts with simple scoring', async () => {
  const { store, database } = await createTestStore();

  const programId = store.dispatch(addProgram(NEW_PROGRAM));

  expect(readProgram(database, programId).scoringRules).toBe('simple');
});

test('a later program starts with the last chosen scoring rules', async () => {
  const { store, database } = await createTestStore();
  store.dispatch(updateSettings({ lastScoringRules: 'isu' }));

  const programId = store.dispatch(addProgram(NEW_PROGRAM));

  expect(readProgram(database, programId).scoringRules).toBe('isu');
});

test('a duplicate keeps its markers on its own strokes after the original is deleted', async () => {
  const stroke = buildStroke();
  const marker = { kind: 'stroke', strokeId: stroke.id, pointIndex: 0.5 };
  const program = buildProgram({ strokes: [stroke], elements: [buildElement({ marker })] });
  const { store, database } = await openTestProgram(program);

  store.dispatch(duplicateProgram(program));
  store.dispatch(removeProgram(program.id));

  const duplicate = readProgram(database, listProgramDetails(database)[0].id);
  expect(duplicate.elements[0].marker).toEqual({ ...marker, strokeId: duplicate.strokes[0].id });
});

test('deleting a program deletes its strokes', async () => {
  const program = buildProgram({ strokes: [buildStroke()] });
  const { store, database } = await openTestProgram(program);

  store.dispatch(removeProgram(program.id));

  expect(database.select().from(strokes).all()).toEqual([]);
});

test('a launch deletes only the media files that no program refers to', async () => {
  const { services, database } = await createTestStore();
  const { fileStore } = services;
  const storeMedia = (name) => fileStore.storeMedia(fileStore.createPickedFile(name));
  const musicPath = await storeMedia('music.m4a');
  const backgroundPath = await storeMedia('diagram.jpg');
  await storeMedia('replaced.jpg');
  insertProgram(database, buildProgram({ musicPath, backgroundPath }));

  await startApp(services);

  expect(fileStore.listMediaPaths()).toEqual([musicPath, backgroundPath]);
});
