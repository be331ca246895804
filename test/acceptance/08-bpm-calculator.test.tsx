import { screen } from '@testing-library/react-native';

import { openBpmCalculator, tapBeats } from '../harness/metronomeActions';
import { renderApp } from '../harness/renderApp';

test('eight taps half a second apart show 120', async () => {
  const { services } = await renderApp();
  await openBpmCalculator();

  tapBeats(services, 8, 500);

  expect(screen.getByLabelText('120 BPM')).toHaveTextContent(/^120/);
});
