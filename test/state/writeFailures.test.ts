import type { TypeKind } from '../../src/domain/log/types';
import { readUserData } from '../../src/services/database/repositories/backupRepository';
import { listTypes } from '../../src/services/database/repositories/typeRepository';
import { prepareRestore, restoreBackup } from '../../src/state/backupThunks';
import { editProgram, openProgram } from '../../src/state/editorThunks';
import { mergeLogTypes } from '../../src/state/logTypeThunks';
import { importProgram } from '../../src/state/sharingThunks';
import { updateSettings } from '../../src/state/slices/settingsSlice';
import { buildElement, buildStroke } from '../builders/programBuilders';
import { createBackupText, createProgramText, storeSeason } from '../builders/sharingBuilders';
import { createTestStore, type TestStore } from '../harness/createTestStore';

/** Prepares a device that holds one season, and returns the write under test. */
type PrepareWrite = (device: TestStore, programId: string) => Promise<() => unknown>;

const prepareEdit: PrepareWrite = async ({ store }, programId) => {
  store.dispatch(openProgram(programId));
  return () => {
    store.dispatch(
      editProgram((program) => ({
        ...program,
        strokes: [buildStroke(), { ...program.strokes[0], colour: '#D6336C' }],
        elements: [{ ...program.elements[2], goe: 3 }, buildElement()],
      })),
    );
    if (store.getState().editor.hasSaveFailed) throw new Error('hasSaveFailed is true');
  };
};

const prepareImport: PrepareWrite =
  async ({ store }) =>
  () =>
    store.dispatch(importProgram(createProgramText()));

function createMergePreparer(kind: TypeKind): PrepareWrite {
  return async ({ store, database }) => {
    const [source, target] = listTypes(database, kind);
    return () => store.dispatch(mergeLogTypes(kind, { ...source, lastUsedAt: '2027-03-15T08:00:00.000Z' }, target));
  };
}

const prepareBackupRestore: PrepareWrite = async ({ store }) => {
  const source = await createTestStore();
  storeSeason(source.database, { name: 'Free skate' });
  source.store.dispatch(updateSettings({ currencySymbol: '€' }));
  const plan = store.dispatch(prepareRestore(createBackupText(source.database)));
  return () => store.dispatch(restoreBackup(plan));
};

/** Runs the write on a new device, failing the statement at `failureIndex` if there is one. */
async function runWrite(prepareWrite: PrepareWrite, failureIndex?: number) {
  const device = await createTestStore();
  const { database, services, store } = device;
  const write = await prepareWrite(device, storeSeason(database).id);
  const readState = () => ({ stored: readUserData(database), settings: store.getState().settings });
  const previousState = readState();
  let statementCount = 0;
  let hasFailed = false;

  services.connection.onStatement = () => {
    statementCount += 1;
    if (statementCount - 1 === failureIndex) throw new Error('database or disk is full');
  };
  try {
    write();
  } catch {
    hasFailed = true;
  }
  services.connection.onStatement = undefined;
  return { previousState, state: readState(), statementCount, hasFailed };
}

describe.each([
  ['an edit', prepareEdit],
  ['an import', prepareImport],
  ['a merge of session types', createMergePreparer('session')],
  ['a merge of activity types', createMergePreparer('activity')],
  ['a restore', prepareBackupRestore],
])('%s', (_name, prepareWrite) => {
  test('changes the data when no statement fails', async () => {
    const { previousState, state } = await runWrite(prepareWrite);

    expect(state).not.toEqual(previousState);
  });

  test('reports a failure at any statement and leaves the earlier data whole', async () => {
    const { statementCount } = await runWrite(prepareWrite);

    for (let failureIndex = 0; failureIndex < statementCount; failureIndex += 1) {
      const { previousState, state, hasFailed } = await runWrite(prepareWrite, failureIndex);

      expect({ failureIndex, hasFailed, state }).toEqual({ failureIndex, hasFailed: true, state: previousState });
    }
  });
});
