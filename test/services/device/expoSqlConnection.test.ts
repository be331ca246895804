import { openDatabaseSync } from 'expo-sqlite';

import { createExpoConnectionOpener } from '../../../src/services/device/expoSqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

let statement;

beforeEach(() => {
  statement = {
    executeSync: jest.fn(() => ({ changes: 1, lastInsertRowId: 7, getAllSync: () => [{ id: 'a' }] })),
    executeForRawResultSync: jest.fn(() => ({ getAllSync: () => [['a']] })),
    finalizeSync: jest.fn(),
  };
  openDatabaseSync.mockReset().mockReturnValue({ prepareSync: () => statement });
});

test('opens one connection', () => {
  const openConnection = createExpoConnectionOpener();

  expect(openConnection()).toBe(openConnection());
});

test('opens again after a failed attempt', () => {
  const openConnection = createExpoConnectionOpener();
  openDatabaseSync.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });

  expect(openConnection).toThrow('unable to open');
  expect(openConnection).not.toThrow();
});

test.each([
  ['executeSync', [{ id: 'a' }]],
  ['executeForRawResultSync', [['a']]],
])('%s finalizes the statement and still returns its rows', (method, expectedRows) => {
  const result = createExpoConnectionOpener()().prepareSync('select id from programs')[method]([]);

  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
  expect(result.getAllSync()).toEqual(expectedRows);
});

test('finalizes a statement that fails', () => {
  statement.executeSync.mockImplementation(() => {
    throw new Error('database or disk is full');
  });

  expect(() => createExpoConnectionOpener()().prepareSync('delete from programs').executeSync([])).toThrow('full');
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});
