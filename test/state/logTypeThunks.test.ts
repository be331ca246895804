import { readAllSessions } from '../../src/services/database/repositories/sessionRepository';
import { listTypes } from '../../src/services/database/repositories/typeRepository';
import {
  addLogType,
  countLogTypeUses,
  deleteLogType,
  mergeLogTypes,
  renameLogType,
} from '../../src/state/logTypeThunks';
import { buildActivity, storeSession } from '../builders/logBuilders';
import { createTestStore } from '../harness/createTestStore';

describe.each(['session', 'activity'])('%s types', (kind) => {
  let database;
  let services;
  let store;
  let usedType;
  let unusedType;

  beforeEach(async () => {
    ({ database, services, store } = await createTestStore());
    [usedType, unusedType] = listTypes(database, kind);
    const [{ id: activityTypeId }] = listTypes(database, 'activity');
    storeSession(database, { activities: [buildActivity({ activityTypeId })] });
    storeSession(database, { activities: [buildActivity({ activityTypeId })] });
  });

  test('adds a type at the end of the creation order', () => {
    store.dispatch(deleteLogType(kind, unusedType.id));

    store.dispatch(addLogType(kind, ' Ballet '));

    expect(listTypes(database, kind).at(-1).name).toBe('Ballet');
  });

  test('renames a type to another case of its own name', () => {
    store.dispatch(renameLogType(kind, usedType.id, usedType.name.toUpperCase()));

    expect(listTypes(database, kind)[0].name).toBe(usedType.name.toUpperCase());
  });

  test('refuses to rename a type to the name of another', () => {
    expect(() => store.dispatch(renameLogType(kind, usedType.id, unusedType.name))).toThrow('You already have');
  });

  test('cannot delete a type in use', () => {
    expect(() => store.dispatch(deleteLogType(kind, usedType.id))).toThrow();
    expect(listTypes(database, kind)).toContainEqual(usedType);
  });

  test('a merge moves every record to the target', () => {
    store.dispatch(mergeLogTypes(kind, usedType, unusedType));

    expect(store.dispatch(countLogTypeUses(kind, unusedType.id))).toBe(2);
  });

  test('a merge deletes the source', () => {
    store.dispatch(mergeLogTypes(kind, usedType, unusedType));

    expect(listTypes(database, kind)).not.toContainEqual(usedType);
  });

  test('a merge keeps the later time of use', () => {
    const lastUsedAt = '2027-03-01T07:00:00.000Z';

    store.dispatch(mergeLogTypes(kind, { ...usedType, lastUsedAt }, unusedType));

    expect(listTypes(database, kind)[0]).toEqual({ ...unusedType, lastUsedAt });
  });

  test('a merge that fails at its last statement moves nothing', () => {
    const sessions = readAllSessions(database);
    services.connection.onStatement = (source) => {
      if (source.startsWith('delete')) throw new Error('disk full');
    };

    expect(() => store.dispatch(mergeLogTypes(kind, usedType, unusedType))).toThrow();
    expect(readAllSessions(database)).toEqual(sessions);
  });
});
