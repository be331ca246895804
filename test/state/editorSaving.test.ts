import fc from 'fast-check';

import { updateElements } from '../../src/domain/program/entries';
import { readProgram } from '../../src/services/database/repositories/programRepository';
import { editProgram, redoEdit, saveProgram, undoEdit } from '../../src/state/editorThunks';
import { programEdit } from '../builders/programArbitraries';
import { buildElement, buildProgram, buildStroke } from '../builders/programBuilders';
import { openTestProgram } from '../harness/openTestProgram';

const program = buildProgram({ strokes: [buildStroke()], elements: [buildElement(), buildElement()] });

const setGoe = (index, goe) =>
  editProgram((current) => ({
    ...current,
    elements: updateElements(current.elements, new Map([[current.elements[index].id, { goe }]])),
  }));

function failElementWrites(source) {
  if (source.startsWith('update "program_elements"')) throw new Error('database or disk is full');
}

test('loading returns what was saved after any edits, undos and redos', async () => {
  const action = fc.oneof(
    { arbitrary: programEdit.map(editProgram), weight: 4 },
    fc.constantFrom(undoEdit(), redoEdit()),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(action, { maxLength: 25, size: 'max' }), async (actions) => {
      const { store, database, getProgram } = await openTestProgram(program);
      for (const nextAction of actions) {
        store.dispatch(nextAction);
        expect(readProgram(database, program.id)).toEqual(getProgram());
      }
    }),
    { numRuns: 30 },
  );
});

test('a GOE edit writes only that grade and the edit time, in one transaction', async () => {
  const { store, services } = await openTestProgram(program);
  const statements = [];
  services.connection.onStatement = (source) => statements.push(source);

  store.dispatch(setGoe(0, 2));

  expect(statements).toEqual([
    'begin',
    'update "programs" set "updated_at" = ? where "programs"."id" = ?',
    'update "program_elements" set "goe" = ? where "program_elements"."id" = ?',
    'commit',
  ]);
});

test('a failed write keeps the edit in the store and reports the failure', async () => {
  const { store, services, getProgram } = await openTestProgram(program);
  services.connection.onStatement = failElementWrites;

  store.dispatch(setGoe(0, 2));

  expect(getProgram().elements[0].goe).toBe(2);
  expect(store.getState().editor.hasSaveFailed).toBe(true);
});

test('a retry writes every edit made since the last successful save', async () => {
  const { store, services, database } = await openTestProgram(program);
  services.connection.onStatement = failElementWrites;
  store.dispatch(setGoe(0, 2));
  store.dispatch(setGoe(1, -3));
  services.connection.onStatement = undefined;

  store.dispatch(saveProgram());

  expect(readProgram(database, program.id).elements.map(({ goe }) => goe)).toEqual([2, -3]);
});
