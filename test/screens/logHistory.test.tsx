import { screen } from '@testing-library/react-native';

import { storeSession } from '../builders/logBuilders';
import { enterText, renderLog } from '../harness/logActions';
import { press } from '../harness/renderApp';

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
