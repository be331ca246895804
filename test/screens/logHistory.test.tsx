import { screen } from '@testing-library/react-native';

import { storeSession } from '../builders/logBuilders';
import { enterText, renderLog } from '../harness/logActions';
import { press, setAppState } from '../harness/renderApp';

test('shows the note that a search matched', async () => {
  await renderLog((database) => storeSession(database, { note: 'Chassés on the beat' }));

  await enterText('Search notes, rinks and types', 'CHASSE');

  expect(screen.getByText('Chassés on the beat')).toBeOnTheScreen();
});

test('steps By cost back a month', async () => {
  await renderLog((database) => storeSession(database, { date: '2027-02-28', cost: '20.00' }));
  await press('By cost', 'radio');

  await press('Previous month');

  expect(screen.getByLabelText('Total admission, £20.00')).toBeOnTheScreen();
});

test('reaches the figures of an earlier week from the chart', async () => {
  await renderLog((database) => storeSession(database, { date: '2027-01-01', iceMinutes: 30 }));
  await press('Stats', 'tab');

  await press('Earlier weeks');
  await press('28 Dec 2026 – 3 Jan, 50 % on ice', 'radio');

  expect(screen.getByText('30 of 60 minutes')).toBeOnTheScreen();
});

test('opens By cost on the current month after the month has changed', async () => {
  const { services } = await renderLog((database) => storeSession(database));
  services.clock.now = new Date(2027, 3, 1, 9);
  await setAppState('active');

  await press('By cost', 'radio');

  expect(screen.getByRole('heading', { name: 'April 2027' })).toBeOnTheScreen();
});

test('does not offer to log a session that the search could hide', async () => {
  await renderLog((database) => storeSession(database, { note: 'Axel' }));

  await enterText('Search notes, rinks and types', 'Axel');

  expect(screen.queryByRole('button', { name: 'Log session' })).toBeNull();
});

test('returns to the view that was open when the Log tab was left', async () => {
  await renderLog();
  await press('Stats', 'tab');
  await press('Settings', 'tab');

  await press('Log', 'tab');

  expect(screen.getByRole('tab', { name: 'Stats' })).toBeSelected();
});
