import { screen } from '@testing-library/react-native';

import { buildTypedProgram } from '../builders/elementBuilders';
import { press, renderEditor, typeText } from '../harness/renderApp';

test('totals a combination as the sum of both jump scores', async () => {
  await renderEditor(buildTypedProgram('3Lz', {}, { 0: { goe: 2 } }), { pane: 'Elements' });

  await press(/^1\. 3Lz/);
  await press('Add a jump to this one');
  typeText('Search codes', '3T');
  await press(/^Add 3T\b/);
  await press('Done');

  expect(screen.getByRole('button', { name: '1. 3Lz, Triple Lutz, GOE +2, 7.08' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1. 3T, Triple toe loop, GOE 0, 4.20' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Combination, 11.28')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total element score 11.28')).toBeOnTheScreen();
});
