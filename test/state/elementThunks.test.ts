import { catalog } from '../../src/data/catalog';
import { getCode } from '../../src/domain/catalog/codes';
import type { Program } from '../../src/domain/program/types';
import { insertProgram } from '../../src/services/database/repositories/programRepository';
import { readSettings } from '../../src/services/database/repositories/settingsRepository';
import { selectElements, selectProgram, selectVisibleEntries } from '../../src/state/editorSelectors';
import { openProgram, undoEdit } from '../../src/state/editorThunks';
import { addCodeToGroup, addPickedCode, addTypedCodes, setScoringRules } from '../../src/state/elementThunks';
import { setPartnerView } from '../../src/state/slices/editorSlice';
import { buildTypedProgram } from '../builders/elementBuilders';
import { buildProgram } from '../builders/programBuilders';
import { createTestStore } from '../harness/createTestStore';

async function openStore(program: Program = buildProgram()) {
  const { store, database } = await createTestStore();
  insertProgram(database, program);
  store.dispatch(openProgram(program.id));
  return { ...store, database };
}

test('undoes a pasted program in one step', async () => {
  const { dispatch, getState } = await openStore();
  dispatch(addTypedCodes('3Lz+3T, 2A, FCSp4'));

  dispatch(undoEdit());

  expect(selectElements(getState())).toEqual([]);
});

test('selects the last added element', async () => {
  const { dispatch, getState } = await openStore();

  dispatch(addTypedCodes('2A FCSp4'));

  expect(getState().editor.selectedElementId).toBe(selectElements(getState())[1].id);
});

test('selects the member that joins a group', async () => {
  const program = buildTypedProgram('3Lz 2A');
  const { dispatch, getState } = await openStore(program);

  dispatch(addCodeToGroup(program.elements[0].id, getCode(catalog, '3T')));

  expect(getState().editor.selectedElementId).toBe(selectElements(getState())[1].id);
});

test('gives typed and picked steps, but no scored element, to the partner in view', async () => {
  const { dispatch, getState } = await openStore(buildProgram({ discipline: 'couples_dance' }));
  dispatch(setPartnerView('lady'));

  dispatch(addTypedCodes('LFO CuLi4'));
  dispatch(addPickedCode(getCode(catalog, 'RFI')));

  expect(selectElements(getState()).map(({ partner }) => partner)).toEqual(['lady', 'both', 'lady']);
});

test("numbers each partner's steps from 1 when they are typed one partner after the other", async () => {
  const { dispatch, getState } = await openStore(buildProgram({ discipline: 'couples_dance' }));
  dispatch(setPartnerView('man'));
  dispatch(addTypedCodes('LFO RFI LFO'));
  dispatch(setPartnerView('lady'));

  dispatch(addTypedCodes('RBO LBI'));

  expect(selectVisibleEntries(getState()).map(({ number }) => number)).toEqual([1, 2]);
});

test('refuses codes that would take the program past 1,000 elements', async () => {
  const { dispatch } = await openStore(buildTypedProgram('2A '.repeat(999)));

  expect(() => dispatch(addTypedCodes('3T 3S'))).toThrow('A program holds up to 1,000 elements');
});

test('stores a switch of rule set as the default for new programs', async () => {
  const { dispatch, database } = await openStore();

  dispatch(setScoringRules('isu'));

  expect(readSettings(database).lastScoringRules).toBe('isu');
});

test('rewrites no grade on a switch of rule set', async () => {
  const { dispatch, getState } = await openStore(buildTypedProgram('3Lz+3T', {}, { 0: { goe: 2 } }));

  dispatch(setScoringRules('isu'));

  expect(selectProgram(getState())).toMatchObject({ scoringRules: 'isu', elements: [{ goe: 2 }, { goe: 0 }] });
});
