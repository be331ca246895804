import { screen, within } from '@testing-library/react-native';

import { press, renderApp, typeText } from '../harness/renderApp';

test('lists a new singles, beat-based program named "Short" with a score of 0.00', async () => {
  await renderApp();

  await press('Create a program');
  typeText('Name', 'Short');
  await press('Singles', 'radio');
  await press('Beat-based', 'radio');
  await press('Create program');
  await screen.findByRole('tab', { name: 'Pattern' });
  await press('Back');

  const card = within(await screen.findByRole('button', { name: 'Open Short' }));
  expect(card.getByText('0.00')).toBeVisible();
  expect(card.getByText('Singles')).toBeVisible();
  expect(card.getByText('Beat-based')).toBeVisible();
});
