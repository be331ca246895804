import { screen } from '@testing-library/react-native';

import { logSession, renderLog } from '../harness/logActions';
import { press } from '../harness/renderApp';

test('refuses to delete a session type in use and offers a merge', async () => {
  await renderLog();
  await logSession({ Start: '7', End: '8' });

  await press('Log session');
  await press('Session type, Patch');
  await press('Delete Patch');

  expect(screen.getByText('“Patch” cannot be deleted')).toBeOnTheScreen();
  expect(screen.getByText(/^It is used by 1 session\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Merge into another type' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Patch' })).toBeOnTheScreen();
});
