import fc from 'fast-check';

import { editProgram, redoEdit, undoEdit } from '../../src/state/editorThunks';
import { programEdit } from '../builders/programArbitraries';
import { buildElement, buildProgram, buildStroke } from '../builders/programBuilders';
import { openTestProgram } from '../harness/openTestProgram';

const setName = (name) => editProgram((program) => ({ ...program, name }));

test('undo restores the exact prior state after any edits', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(programEdit, { maxLength: 20, size: 'max' }), async (edits) => {
      const { store, getProgram } = await openTestProgram(buildProgram());
      const versions = new Set([getProgram()]);
      for (const edit of edits) {
        store.dispatch(editProgram(edit));
        versions.add(getProgram());
      }

      for (const expectedProgram of [...versions].reverse()) {
        expect(getProgram()).toBe(expectedProgram);
        store.dispatch(undoEdit());
      }
    }),
    { numRuns: 30 },
  );
});

test('redo restores the edit that was undone', async () => {
  const { store, getProgram } = await openTestProgram(buildProgram());
  store.dispatch(setName('Free'));
  store.dispatch(undoEdit());

  store.dispatch(redoEdit());

  expect(getProgram().name).toBe('Free');
});

test('a new edit discards the redo history', async () => {
  const { store } = await openTestProgram(buildProgram());
  store.dispatch(setName('Free'));
  store.dispatch(undoEdit());

  store.dispatch(setName('Gala'));

  expect(store.getState().editor.redoStack).toEqual([]);
});

test('history keeps the last 50 edits', async () => {
  const { store, getProgram } = await openTestProgram(buildProgram());
  for (let editNumber = 1; editNumber <= 60; editNumber += 1) store.dispatch(setName(`Edit ${editNumber}`));

  for (let undoCount = 0; undoCount < 60; undoCount += 1) store.dispatch(undoEdit());

  expect(getProgram().name).toBe('Edit 10');
});

test('an edit that changes nothing adds no history entry', async () => {
  const { store } = await openTestProgram(buildProgram({ elements: [buildElement()] }));

  store.dispatch(editProgram((program) => ({ ...program, elements: program.elements.map((item) => ({ ...item })) })));

  expect(store.getState().editor.undoStack).toEqual([]);
});

test.each([
  ['1,000 elements', { elements: Array.from({ length: 1001 }, () => buildElement()) }],
  ['1,000 lines', { strokes: Array.from({ length: 1001 }, () => buildStroke()) }],
  ['100,000 points', { strokes: [buildStroke({ points: Array(100_001).fill({ x: 0.5, y: 0.5 }) })] }],
  ['10,000 characters', { elements: [buildElement({ note: 'n'.repeat(10_001) })] }],
])('an edit past the limit of %s is refused and changes nothing', async (limit, content) => {
  const program = buildProgram();
  const { store, getProgram } = await openTestProgram(program);

  expect(() => store.dispatch(editProgram((current) => ({ ...current, ...content })))).toThrow(`up to ${limit}`);
  expect(getProgram()).toEqual(program);
});
