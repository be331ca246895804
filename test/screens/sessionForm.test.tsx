import { screen } from '@testing-library/react-native';

import { readAllSessions } from '../../src/services/database/repositories/sessionRepository';
import { buildActivity, getTypeId, storeSession } from '../builders/logBuilders';
import { createFakeServices } from '../fakes/fakeServices';
import { enterText, logSession, renderLog } from '../harness/logActions';
import { launchApp, press, setAppState } from '../harness/renderApp';

const PATCH_CARD = /^Patch, Saturday 13 March/;

function storeUsualSessions(database) {
  storeSession(database, {
    date: '2027-03-11',
    sessionTypeId: getTypeId(database, 'session', 'Club'),
    startTime: '19:30',
    endTime: '21:00',
    rink: 'Town rink',
    cost: '9.00',
  });
  storeSession(database, {
    date: '2027-03-13',
    iceMinutes: 45,
    rink: 'Riverside rink',
    cost: '7.50',
    activities: [buildActivity({ activityTypeId: getTypeId(database, 'activity', 'Jumps') })],
  });
}

test('logs a usual session of another type in three taps', async () => {
  await renderLog(storeUsualSessions);

  await press('Log session');
  await press('Club');
  await press('Save session');

  const name = 'Club, Monday 15 March 2027, 19:30–21:00, Town rink, 90 of 90 min, £9.00';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('picking a type leaves the edited fields as they are', async () => {
  await renderLog(storeUsualSessions);
  await press('Log session');

  await enterText('Cost', '4');
  await press('Club');

  expect(screen.getByLabelText('Cost')).toHaveDisplayValue('4');
  expect(screen.getByLabelText('Rink')).toHaveDisplayValue('Town rink');
});

test('changing the type of a stored session changes nothing else', async () => {
  await renderLog(storeUsualSessions);

  await press(PATCH_CARD);
  await press('Club');
  await press('Save session');

  const name = 'Club, Saturday 13 March 2027, 07:00–08:00, Riverside rink, 45 of 60 min, £7.50';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('shows the efficiency as the ice time is typed', async () => {
  await renderLog(storeUsualSessions);
  await press('Log session');

  await enterText('Ice time', '30');

  expect(screen.getByText('50 %')).toBeOnTheScreen();
});

test('clears the ice time error when the session is made long enough', async () => {
  await renderLog(storeUsualSessions);
  await logSession({ 'Ice time': '80' });
  expect(screen.getByText('Cannot be longer than the session (60 min)')).toBeOnTheScreen();

  await enterText('End', '830');

  expect(screen.queryByText(/^Cannot be longer/)).toBeNull();
});

test('keeps the form and says so when the save fails', async () => {
  const { services } = await renderLog(storeUsualSessions);
  services.connection.onStatement = (source) => {
    if (source.startsWith('insert into "sessions"')) throw new Error('disk full');
  };

  await logSession({ Note: 'First Axel' });

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('First Axel');
});

test('restores the form after the app is killed in the background', async () => {
  const { services } = await renderLog(storeUsualSessions);
  await press('Log session');
  await press('Add activity');
  await press('Spins', 'radio');
  await enterText('Activity 1 note', 'Camel');
  await setAppState('background');
  const databaseBytes = services.connection.exportBytes();
  screen.unmount();

  await launchApp(await createFakeServices(databaseBytes));
  await press(/^Log/, 'tab');
  await press('Log session');

  expect(screen.getByRole('button', { name: 'Activity 1, Spins' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Activity 1 note')).toHaveDisplayValue('Camel');
});

test('asks before leaving a changed form', async () => {
  await renderLog(storeUsualSessions);
  await press(PATCH_CARD);
  await enterText('Note', 'Busy');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaves without asking when a merge was the only change', async () => {
  await renderLog(storeUsualSessions);
  await press(PATCH_CARD);
  await press('Activity 1, Jumps');
  await press('Delete Jumps');
  await press('Merge into another type');
  await press('Merge into Spins');
  await press('Merge');
  await press('Close');

  await press('Back');

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('saves the open form with the type that its own was merged into', async () => {
  const { database } = await renderLog(storeUsualSessions);
  await press('Log session');
  await press('Session type, Patch');
  await press('Delete Patch');
  await press('Merge into another type');
  await press('Merge into Lesson');
  await press('Merge');
  await press('Close');

  await press('Save session');

  expect(readAllSessions(database)[2].sessionTypeId).toBe(getTypeId(database, 'session', 'Lesson'));
});

test('saves the open form after the unused type of its activity is deleted', async () => {
  const { database } = await renderLog(storeUsualSessions);
  await press('Log session');
  await press('Add activity');
  await enterText('New type', 'Twizles');
  await press('Add');
  await press('Activity 1, Twizles');
  await press('Delete Twizles');
  await press('Delete');
  await press('Close');

  await press('Save session');

  expect(readAllSessions(database)[2].activities).toMatchObject([
    { activityTypeId: getTypeId(database, 'activity', 'Jumps') },
  ]);
});

test('names the replacement before deleting a type that only the open form uses', async () => {
  await renderLog();
  await press('Log session');
  await press('Add activity');
  await press('Spins', 'radio');
  await press('Add activity');

  await press('Delete Spins');

  expect(screen.getByText(/This session will have “Jumps” instead/)).toBeOnTheScreen();
});

test('remembers the order of the type picker after a restart', async () => {
  const { services } = await renderLog();
  await press('Log session');
  await press('Session type, Patch');
  await press('A–Z', 'radio');
  screen.unmount();

  await launchApp(services);
  await press(/^Log/, 'tab');
  await press('Log session');
  await press('Session type, Patch');

  expect(screen.getByRole('radio', { name: 'A–Z' })).toBeChecked();
});

test('removes a deleted session from the list', async () => {
  await renderLog(storeUsualSessions);

  await press(PATCH_CARD);
  await press('Delete session');
  await press('Delete');

  expect(screen.getAllByRole('button', { name: /March 2027/ })).toHaveLength(1);
});
