// The rendering fault logs console errors, on which the preview's own `test` would fail.
import { expect, test } from '@playwright/test';

import { captureScreen } from '../browser/preview';

test('captures a database that cannot be opened', async ({ page }) => {
  await page.addInitScript(() => (globalThis.shouldFailWrites = true));
  await page.goto('/?data=empty');
  await expect(page.getByText('Your data could not be opened')).toBeVisible();
  await captureScreen(page, 'fault-database');
});

test('captures a database from a newer version', async ({ page }) => {
  await page.goto('/?data=newer');
  await expect(page.getByText('Update Rinktrace')).toBeVisible();
  await captureScreen(page, 'fault-newer-database');
});

test('captures a rendering fault', async ({ page }) => {
  await page.goto('/?data=damaged');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'fault-rendering');
});
