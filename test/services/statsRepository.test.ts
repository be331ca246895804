import {
  listActivityTotals,
  readCostReport,
  readPeriodSeries,
} from '../../src/services/database/repositories/statsRepository';
import { buildActivity, getTypeId, storeSession } from '../builders/logBuilders';
import { createTestStore } from '../harness/createTestStore';

const MARCH = { firstDate: '2027-03-01', lastDate: '2027-03-31' };

test('totals the time of each activity type in the range, longest first', async () => {
  const { database } = await createTestStore();
  const createActivity = (name, minutes) =>
    buildActivity({ activityTypeId: getTypeId(database, 'activity', name), minutes });
  storeSession(database, { activities: [createActivity('Jumps', 20), createActivity('Spins', 15)] });
  storeSession(database, { activities: [createActivity('Spins', 10), createActivity('Dance', 0)] });
  storeSession(database, { date: '2027-04-01', activities: [createActivity('Jumps', 30)] });

  expect(listActivityTotals(database, MARCH)).toEqual([
    { typeName: 'Spins', minutes: 25 },
    { typeName: 'Jumps', minutes: 20 },
  ]);
});

test('reports on which side of the periods other sessions lie', async () => {
  const { database } = await createTestStore();
  storeSession(database, { date: '2027-02-28' });
  storeSession(database, { date: '2027-03-31' });

  expect(readPeriodSeries(database, [MARCH])).toMatchObject({ hasEarlierSessions: true, hasLaterSessions: false });
});

test('totals only the costs of sessions that match the search', async () => {
  const { database } = await createTestStore();
  storeSession(database, { rink: 'Town rink', cost: '5.00' });
  storeSession(database, { rink: 'Riverside rink', cost: '7.50' });

  expect(readCostReport(database, MARCH, ['town']).totalCost.toFixed(2)).toBe('5.00');
});
