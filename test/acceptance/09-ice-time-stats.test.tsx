import { screen } from '@testing-library/react-native';

import { logSession, renderLog } from '../harness/logActions';
import { press } from '../harness/renderApp';

test('shows 75 % in Stats for a 60-minute session with 45 ice minutes', async () => {
  await renderLog();

  await logSession({ Start: '7', End: '8', 'Ice time': '45' });
  await press('Stats', 'tab');

  expect(screen.getByText('75 %')).toBeVisible();
  expect(screen.getByText('45 of 60 minutes')).toBeVisible();
});
