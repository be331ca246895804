import { screen } from '@testing-library/react-native';

import { drafts } from '../../src/services/database/schema/draftsTable';
import { press, renderApp, setAppState, typeText } from '../harness/renderApp';

async function renderBackgroundForm() {
  const app = await renderApp();
  await press('Log', 'tab');
  await press(/^Log (a |your first )?session$/);
  typeText('Note', 'First Axel');
  await setAppState('background');
  return app;
}

test('a form’s draft survives the unmounting of a background app', async () => {
  const { database } = await renderBackgroundForm();

  screen.unmount();

  expect(database.select().from(drafts).all()).toMatchObject([{ value: { note: 'First Axel' } }]);
});

test('a form whose changes were taken back leaves no draft', async () => {
  const { database } = await renderBackgroundForm();
  await setAppState('active');
  typeText('Note', '');

  await setAppState('background');

  expect(database.select().from(drafts).all()).toEqual([]);
});

test('the system’s own controls follow the appearance setting', async () => {
  const { services } = await renderApp();
  await press('Settings', 'tab');

  await press('Dark', 'radio');

  expect(services.nativeTheme.appearance).toBe('dark');
});
