import { screen } from '@testing-library/react-native';

import { readProgram } from '../../src/services/database/repositories/programRepository';
import { buildTypedProgram } from '../builders/elementBuilders';
import { press, renderEditor } from '../harness/renderApp';

test('refuses a fourth jump with a message and leaves the program unchanged', async () => {
  const program = buildTypedProgram('3Lz+3T+2T');
  const { database } = await renderEditor(program, { pane: 'Elements' });

  await press(/^1\. 3Lz/);
  await press('Add a jump to this one');

  expect(await screen.findByText('A combination holds up to 3 jumps')).toBeOnTheScreen();
  expect(readProgram(database, program.id)).toEqual(program);
});
