import { insertBladeSets } from '../../src/services/database/repositories/bladeSetRepository';
import { requestAlertPermission, syncBladeAlerts } from '../../src/state/bladeAlertThunks';
import { addGrind, editBladeSet } from '../../src/state/bladeThunks';
import { invalidateLog } from '../../src/state/slices/revisionsSlice';
import { createAppStore } from '../../src/state/store';
import { buildBladeSet, storeOneHourInterval } from '../builders/bladeBuilders';
import { storeSession } from '../builders/logBuilders';
import { createTestStore } from '../harness/createTestStore';

const WARNED_TITLE = 'My skates: sharpen soon';
const DUE_TITLE = 'My skates: time for a grind';
const GRIND_DETAILS = { date: '2027-03-15', sameDayOrder: 'recorded', note: '' };

let store, database, services, notifications, bladeSetId;

beforeEach(async () => {
  ({ store, database, services } = await createTestStore());
  notifications = services.notifications;
  bladeSetId = storeOneHourInterval(database);
});

function logSession(minutes, overrides = {}) {
  storeSession(database, { endTime: `07:${minutes}`, ...overrides });
  store.dispatch(invalidateLog());
}

function syncAlerts() {
  return store.dispatch(syncBladeAlerts());
}

function getSentTitles() {
  return notifications.sent.map(({ title }) => title);
}

test('sends nothing below the warning', async () => {
  logSession(47);
  await syncAlerts();

  expect(notifications.sent).toEqual([]);
});

test('names the set, its hours and the time left', async () => {
  logSession(50);
  await syncAlerts();

  expect(notifications.sent).toEqual([{ title: WARNED_TITLE, body: '0.8 of 1 hour skated · 10\u00a0min\u00a0left' }]);
});

test('notifies once for each step up', async () => {
  for (const minutes of [48, 10, 10, 10]) {
    logSession(minutes);
    await syncAlerts();
  }

  expect(getSentTitles()).toEqual([WARNED_TITLE, DUE_TITLE]);
});

test('sends one notification for a step straight to due', async () => {
  logSession(50);
  logSession(50);
  await syncAlerts();

  expect(getSentTitles()).toEqual([DUE_TITLE]);
});

test('notifies once when runs overlap', async () => {
  logSession(50);
  await Promise.all([syncAlerts(), syncAlerts(), syncAlerts()]);

  expect(getSentTitles()).toEqual([WARNED_TITLE]);
});

test('sends nothing when a grind is recorded while the permission is being read', async () => {
  logSession(50);
  const pendingRun = syncAlerts();
  store.dispatch(addGrind(bladeSetId, GRIND_DETAILS));
  await pendingRun;

  expect(notifications.sent).toEqual([]);
});

test('does not repeat a notification after a restart', async () => {
  logSession(50);
  await syncAlerts();
  await createAppStore({ services, database }).dispatch(syncBladeAlerts());

  expect(getSentTitles()).toEqual([WARNED_TITLE]);
});

test('notifies again in the cycle after a grind', async () => {
  logSession(50);
  await syncAlerts();
  store.dispatch(addGrind(bladeSetId, GRIND_DETAILS));
  await syncAlerts();
  logSession(50);
  await syncAlerts();

  expect(getSentTitles()).toEqual([WARNED_TITLE, WARNED_TITLE]);
});

test('re-arms silently on a step from due down to warned', async () => {
  logSession(30);
  logSession(30);
  await syncAlerts();
  store.dispatch(editBladeSet(bladeSetId, { intervalHours: '1.2' }));
  await syncAlerts();
  logSession(20);
  await syncAlerts();

  expect(getSentTitles()).toEqual([DUE_TITLE, DUE_TITLE]);
});

test('notifies when a lowered threshold is already passed', async () => {
  logSession(30);
  store.dispatch(editBladeSet(bladeSetId, { warnAtPercent: 50 }));
  await syncAlerts();

  expect(getSentTitles()).toEqual([WARNED_TITLE]);
});

test('notifies for each set that steps up', async () => {
  const secondSet = buildBladeSet({ name: 'Dance skates' });
  insertBladeSets(database, [secondSet]);
  logSession(50);
  logSession(50, { bladeSetId: secondSet.id });
  await syncAlerts();

  expect(getSentTitles()).toEqual([WARNED_TITLE, 'Dance skates: sharpen soon']);
});

test('never notifies for a retired set', async () => {
  store.dispatch(editBladeSet(bladeSetId, { isRetired: true }));
  logSession(50);
  await syncAlerts();

  expect(notifications.sent).toEqual([]);
});

test('does not repeat a notification when a retired set is brought back', async () => {
  logSession(50);
  for (const isRetired of [false, true, false]) {
    store.dispatch(editBladeSet(bladeSetId, { isRetired }));
    await syncAlerts();
  }

  expect(getSentTitles()).toEqual([WARNED_TITLE]);
});

test('retries a notification that failed to send', async () => {
  jest.spyOn(notifications, 'send').mockRejectedValueOnce(new Error('scheduler unavailable'));
  logSession(50);

  await expect(syncAlerts()).rejects.toThrow('scheduler unavailable');
  await syncAlerts();

  expect(getSentTitles()).toEqual([WARNED_TITLE]);
});

test.each([
  ['askable', 'needsPermission'],
  ['denied', 'done'],
])('with the permission %s, reports %s without prompting or sending', async (permission, expectedResult) => {
  notifications.permission = permission;
  logSession(50);

  expect(await syncAlerts()).toBe(expectedResult);
  expect(notifications).toMatchObject({ promptCount: 0, sent: [] });
});

test('sends the pending alert once the prompt is accepted', async () => {
  notifications.permission = 'askable';
  logSession(50);
  await syncAlerts();
  await store.dispatch(requestAlertPermission());

  expect(getSentTitles()).toEqual([WARNED_TITLE]);
});
