import { screen } from '@testing-library/react-native';

import { buildProgram } from '../builders/programBuilders';
import { press, renderEditor, typeText } from '../harness/renderApp';

test('totals 3Lz at GOE +2 as its base value × 1.2', async () => {
  await renderEditor(buildProgram(), { pane: 'Elements' });

  await press('Add from the code finder');
  typeText('Search codes', '3Lz');
  await press(/^Add 3Lz\b/);
  await press('Done');
  await press(/^1\. 3Lz/);
  await press('Raise GOE');
  await press('Raise GOE');
  await press('Done');

  expect(screen.getByLabelText('Total element score 7.08')).toBeOnTheScreen();
});
