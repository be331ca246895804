import { fireEvent, screen } from '@testing-library/react-native';

import { insertProgram } from '../../src/services/database/repositories/programRepository';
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
