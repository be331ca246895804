import { act, fireEvent, screen } from '@testing-library/react-native';

import { insertProgram, listProgramDetails } from '../../src/services/database/repositories/programRepository';
import { buildProgram } from '../builders/programBuilders';
import { press, renderApp, typeText } from '../harness/renderApp';

const renderPrograms = (...names) =>
  renderApp({ prepare: ({ database }) => names.forEach((name) => insertProgram(database, buildProgram({ name }))) });

const queryCard = (name) => screen.queryByRole('button', { name: `Open ${name}` });

test('search filters by name, ignoring case and accents', async () => {
  await renderPrograms('Boléro', 'Short');

  typeText('Search programs', ' BOLERO ');

  expect(queryCard('Boléro')).toBeVisible();
  expect(queryCard('Short')).toBeNull();
});

test('a blank name is refused beside the field', async () => {
  await renderPrograms();
  await press('Create a program');
  typeText('Name', '   ');

  await press('Create program');

  expect(await screen.findByText('Give the program a name')).toBeVisible();
});

test('a long press offers to duplicate the program', async () => {
  await renderPrograms('Short');
  fireEvent(queryCard('Short'), 'longPress');

  await press('Duplicate');

  expect(queryCard('Short copy')).toBeVisible();
});

test('renaming shows the new name in the list', async () => {
  await renderPrograms('Short');
  await press('More options for Short');
  await press('Rename');
  typeText('Name', 'Gala');

  await press('Save name');

  expect(queryCard('Gala')).toBeVisible();
});

test('a program is deleted only after confirmation', async () => {
  await renderPrograms('Short');
  await press('More options for Short');

  await press('Delete');
  expect(screen.queryByText('No programs yet', { includeHiddenElements: true })).toBeNull();

  await press('Delete program');
  expect(await screen.findByText('No programs yet')).toBeVisible();
});

test('deleting the open program returns to the list, even with an edit that was not saved', async () => {
  const { services } = await renderPrograms('Short');
  await press('Open Short');
  services.connection.onStatement = (source) => {
    if (source.startsWith('update')) throw new Error('database or disk is full');
  };
  await press('Program options');
  await press('Rename');
  typeText('Name', 'Gala');
  await press('Save name');

  await press('Program options');
  await press('Delete');
  await press('Delete program');

  expect(await screen.findByText('No programs yet')).toBeOnTheScreen();
});

test('two quick taps on "Create program" create one program', async () => {
  const { database } = await renderPrograms();
  await press('Create a program');
  typeText('Name', 'Short');
  const button = screen.getByRole('button', { name: 'Create program' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(listProgramDetails(database)).toHaveLength(1);
});

test('leaving the new program form with a typed name asks first', async () => {
  await renderPrograms();
  await press('Create a program');
  typeText('Name', 'Short');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('opening a shared program clears a search that would hide it', async () => {
  await renderPrograms('Short');
  typeText('Search programs', 'tango');

  await press('Open a shared program');

  expect(screen.getByLabelText('Search programs')).toHaveDisplayValue('');
});

test('half of a split screen does not use the sideways layout', async () => {
  await renderApp({ windowSize: { width: 412, height: 400 } });

  expect(screen.getByRole('tab', { name: 'Programs' })).not.toHaveStyle({ flexDirection: 'row' });
});
