import { readAllSessions, readSession } from '../../src/services/database/repositories/sessionRepository';
import { listTypes } from '../../src/services/database/repositories/typeRepository';
import { activities } from '../../src/services/database/schema/logTables';
import { readTypePrefill, removeSession, saveSession } from '../../src/state/logSessionThunks';
import { buildActivity, buildSession, getTypeId, storeSession } from '../builders/logBuilders';
import { createTestStore } from '../harness/createTestStore';

let database;
let services;
let store;
let details;

beforeEach(async () => {
  ({ database, services, store } = await createTestStore());
  details = buildSession({
    sessionTypeId: getTypeId(database, 'session', 'Club'),
    activities: ['Spins', 'Jumps'].map((name) =>
      buildActivity({ activityTypeId: getTypeId(database, 'activity', name), note: name }),
    ),
  });
});

test('stores activities in the order that they were entered', () => {
  store.dispatch(saveSession(details, 'session'));

  expect(readSession(database, 'session').activities.map((activity) => activity.note)).toEqual(['Spins', 'Jumps']);
});

test('marks the types of a saved session as used', () => {
  store.dispatch(saveSession(details, 'session'));

  const types = [...listTypes(database, 'session'), ...listTypes(database, 'activity')];
  expect(types.filter((type) => type.lastUsedAt !== null).map((type) => type.name)).toEqual(['Club', 'Jumps', 'Spins']);
});

test('keeps the recording order when a session is edited', () => {
  store.dispatch(saveSession(details, 'first'));
  store.dispatch(saveSession(details, 'second'));

  store.dispatch(saveSession({ ...details, note: 'Edited' }, 'first'));

  expect(readAllSessions(database).map((session) => session.id)).toEqual(['first', 'second']);
});

test('leaves the stored session intact when an edit fails part-way', () => {
  store.dispatch(saveSession(details, 'session'));
  const storedSession = readSession(database, 'session');
  services.connection.onStatement = (source) => {
    if (source.startsWith('insert into "activities"')) throw new Error('disk full');
  };

  expect(() => store.dispatch(saveSession({ ...details, note: 'Edited' }, 'session'))).toThrow();
  expect(readSession(database, 'session')).toEqual(storedSession);
});

test('deletes the activities of a deleted session', () => {
  store.dispatch(saveSession(details, 'session'));

  store.dispatch(removeSession('session'));

  expect(database.select().from(activities).all()).toEqual([]);
});

test('prefills from the latest session skated, not one back-dated or planned since', () => {
  const { sessionTypeId } = storeSession(database, { date: '2027-03-13', rink: 'Latest' });
  storeSession(database, { date: '2027-03-01', rink: 'Back-dated' });
  storeSession(database, { date: '2027-04-01', rink: 'Planned' });

  expect(store.dispatch(readTypePrefill(sessionTypeId, '2027-03-15')).rink).toBe('Latest');
});

test('has no prefill for a type without sessions', () => {
  storeSession(database);

  expect(store.dispatch(readTypePrefill(details.sessionTypeId, '2027-03-15'))).toBeNull();
});
