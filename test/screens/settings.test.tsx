import { screen, within } from '@testing-library/react-native';

import { darkColors, lightColors } from '../../src/theme/tokens';
import { launchApp, press, renderApp, setAppState, typeText } from '../harness/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '4.5.6' } }));

async function renderSettings(permission = 'granted') {
  const app = await renderApp({ prepare: ({ services }) => (services.notifications.permission = permission) });
  await press('Settings', 'tab');
  return app;
}

test('applies the appearance at once', async () => {
  await renderSettings();
  expect(screen.getByText('Currency symbol')).toHaveStyle({ color: lightColors.text });

  await press('Dark', 'radio');

  expect(screen.getByText('Currency symbol')).toHaveStyle({ color: darkColors.text });
});

test('keeps a typed currency symbol through a restart', async () => {
  const { services } = await renderSettings();
  await press('Currency symbol, £');
  typeText('Symbol', ' zł ');
  await press('Save');

  screen.unmount();
  await launchApp(services);
  await press('Settings', 'tab');

  expect(screen.getByRole('button', { name: 'Currency symbol, zł' })).toBeVisible();
});

test('refuses an interval of 0 beside the field and keeps the setting', async () => {
  await renderSettings();
  await press('Default blade interval, 15 h');
  typeText('Hours', '0');
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('The interval must be more than 0 hours');
  await press('Close');
  expect(screen.getByRole('button', { name: 'Default blade interval, 15 h' })).toBeVisible();
});

test('applies the default interval to new blade sets only', async () => {
  await renderSettings();
  await press('Default blade interval, 15 h');
  await press('20 h');

  await press('Log', 'tab');
  await press('Blades', 'tab');
  expect(screen.getByText('0.0 of 15 hours')).toBeVisible();
  await press('Add blade set');
  expect(screen.getByLabelText('Grind every')).toHaveDisplayValue('20');
});

test('prompts for notifications while the system still can', async () => {
  await renderSettings('askable');

  await press('Notifications, Off');

  expect(screen.getByRole('button', { name: 'Notifications, On' })).toBeVisible();
});

test('links a denied permission to the system settings', async () => {
  const { services } = await renderSettings('denied');

  await press('Notifications, Off');

  expect(services.systemSettings.openedPages).toEqual(['notifications']);
});

test('rereads the permission on returning to the foreground', async () => {
  const { services } = await renderSettings('denied');

  services.notifications.permission = 'granted';
  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Notifications, On' })).toBeVisible();
});

test('has help with content for every tab and editor pane', async () => {
  await renderSettings();

  for (const title of ['Programs', 'Pattern', 'Elements', 'Timing', 'Metronome', 'Tools', 'Log', 'Settings']) {
    await press(`${title} help`);
    const sheet = screen.getAllByLabelText(`${title} help`).at(-1);
    expect(within(sheet).getAllByText(/\w\.$/).length).toBeGreaterThan(1);
    await press('Close');
  }
});

test('shows the configured version and the CC BY-SA credit', async () => {
  await renderSettings();

  await press('About Rinktrace');

  expect(screen.getByText('Version 4.5.6')).toBeVisible();
  expect(screen.getByText(/Martyn Greville-Giddings.*CC BY-SA 4\.0/)).toBeVisible();
});
