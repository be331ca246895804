import { screen } from '@testing-library/react-native';

import { storeSession } from '../builders/logBuilders';
import { logSession, renderLog } from '../harness/logActions';
import { press } from '../harness/renderApp';

test('totals March sessions costing 5.00 and 7.50 as 12.50', async () => {
  await renderLog((database) => storeSession(database, { date: '2027-02-28', cost: '20.00' }));

  await logSession({ Cost: '5.00' });
  await logSession({ Cost: '7.50' });
  await press('By cost', 'radio');

  expect(screen.getByRole('heading', { name: 'March 2027' })).toBeVisible();
  expect(screen.getByLabelText('Total admission, £12.50')).toBeVisible();
});
