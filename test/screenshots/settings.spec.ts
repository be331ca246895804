import { captureScreen, expect, openPreview, tap, test } from '../browser/preview';

test('captures Settings, its sheets and About', async ({ page }) => {
  await openPreview(page, 'empty');
  await tap(page, 'Settings', 'tab');
  await captureScreen(page, 'settings');

  await tap(page, 'Currency symbol, £');
  await captureScreen(page, 'settings-currency');
  await tap(page, '€');

  await tap(page, 'Default blade interval, 15 h');
  await captureScreen(page, 'settings-interval');
  await page.getByRole('textbox', { name: 'Hours' }).fill('0');
  await tap(page, 'Save');
  await captureScreen(page, 'settings-interval-error');
  await tap(page, 'Close');

  // Playwright dismisses the preview's permission prompt.
  await tap(page, 'Notifications, Off');
  await expect(page.getByText(/^Blocked/)).toBeVisible();
  await captureScreen(page, 'settings-notifications-blocked');

  await page.getByRole('button', { name: 'About Rinktrace' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-help-list');
  await tap(page, 'Settings help');
  await captureScreen(page, 'settings-help');
  await tap(page, 'Close');

  await tap(page, 'About Rinktrace');
  await captureScreen(page, 'settings-about');
  await page.getByText('Typeface and icons').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-credits');
});
