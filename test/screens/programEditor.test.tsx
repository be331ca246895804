import { screen } from '@testing-library/react-native';

import { readProgram } from '../../src/services/database/repositories/programRepository';
import { buildProgram } from '../builders/programBuilders';
import { LANDSCAPE_TABLET_WINDOW, launchApp, press, renderEditor, setWindowSize, typeText } from '../harness/renderApp';

const program = buildProgram({ name: 'Short' });

async function renameProgram(name) {
  await press('Program options');
  await press('Rename');
  typeText('Name', name);
  await press('Save name');
}

function failWrites(source) {
  if (source.startsWith('update')) throw new Error('database or disk is full');
}

test('an edit is there after a restart', async () => {
  const { services } = await renderEditor(program);
  await renameProgram('Gala');

  screen.unmount();
  await launchApp(services);

  expect(screen.getByRole('button', { name: 'Open Gala' })).toBeVisible();
});

test('Retry saves an edit that was not saved', async () => {
  const { services, database } = await renderEditor(program);
  services.connection.onStatement = failWrites;
  await renameProgram('Gala');
  await screen.findByText('Not saved');
  services.connection.onStatement = undefined;

  await press('Retry');

  expect(screen.queryByText('Not saved')).toBeNull();
  expect(readProgram(database, program.id).name).toBe('Gala');
});

test('leaving with an edit that was not saved asks first', async () => {
  const { services } = await renderEditor(program);
  services.connection.onStatement = failWrites;
  await renameProgram('Gala');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['a sideways tablet', 3, LANDSCAPE_TABLET_WINDOW],
  ['an upright tablet', 0, { width: 820, height: 1180 }],
  ['a sideways phone', 0, { width: 844, height: 390 }],
])('%s shows %i panes side by side', async (_device, expectedCount, windowSize) => {
  await renderEditor(program, { windowSize });

  expect(screen.queryAllByRole('button', { name: /^(Pattern|Elements|Timing) help$/ })).toHaveLength(expectedCount);
});

test('rotating keeps the history', async () => {
  await renderEditor(program);
  await renameProgram('Gala');

  setWindowSize(LANDSCAPE_TABLET_WINDOW);
  await press('Undo');

  expect(screen.getByRole('heading', { name: 'Short' })).toBeVisible();
});

test('"?" opens the help of the active pane', async () => {
  await renderEditor(program, { pane: 'Timing' });

  await press('Help');

  expect(screen.getByText('Timing help')).toBeVisible();
});
