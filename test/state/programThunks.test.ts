import { listProgramDetails, readProgram } from '../../src/services/database/repositories/programRepository';
import { strokes } from '../../src/services/database/schema/programTables';
import { editProgram } from '../../src/state/editorThunks';
import { addProgram, duplicateProgram, removeProgram } from '../../src/state/programThunks';
import { updateSettings } from '../../src/state/slices/settingsSlice';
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

test('an edit that arrives after the open program is deleted is not reported as unsaved', async () => {
  const program = buildProgram();
  const { store } = await openTestProgram(program);
  store.dispatch(removeProgram(program.id));

  store.dispatch(editProgram((current) => ({ ...current, strokes: [buildStroke()] })));

  expect(store.getState().editor.hasSaveFailed).toBe(false);
});
