import { fillField } from '../browser/fields';
import { captureScreen, expect, openPreview, tap, test } from '../browser/preview';

const LONG_NAME = 'Second-hand free skates with the new blades, fitted in March';

async function openBlades(page, dataSet) {
  await openPreview(page, dataSet);
  await tap(page, /^Log/, 'tab');
  await tap(page, 'Blades', 'tab');
}

async function waitForToastToClose(page, message) {
  await page.getByText(message, { exact: true }).waitFor({ state: 'detached' });
}

test('captures the first set and its form', async ({ page }) => {
  await openBlades(page, 'empty');
  await captureScreen(page, 'blades-first-launch');

  await tap(page, 'Edit My skates');
  await captureScreen(page, 'blades-set-form');
  await tap(page, 'Retire this set');
  await waitForToastToClose(page, 'My skates retired');
  await captureScreen(page, 'blades-none-in-use');

  await tap(page, 'Add a blade set');
  await fillField(page, 'Grind every', '0');
  await fillField(page, 'Warn me at', '120');
  await tap(page, 'Save blade set');
  await captureScreen(page, 'blades-set-form-errors');

  await fillField(page, 'Name', LONG_NAME);
  await fillField(page, 'Grind every', '12,5');
  await fillField(page, 'Warn me at', '75');
  await tap(page, 'Save blade set');
  await waitForToastToClose(page, `${LONG_NAME} saved`);
  await captureScreen(page, 'blades-long-name');
});

test('captures wear, alerts and grinds', async ({ page }) => {
  await openBlades(page, 'sample');
  await captureScreen(page, 'blades');

  await tap(page, 'Edit Free skates');
  await fillField(page, 'Warn me at', '60');
  await tap(page, 'Save blade set');
  await waitForToastToClose(page, 'Free skates saved');
  await captureScreen(page, 'blades-permission-offer');
  // Playwright dismisses the preview's permission prompt.
  await tap(page, 'Remind me');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen(page, 'blades-warned-permission-denied');
  await tap(page, 'Sessions', 'tab');
  await captureScreen(page, 'blades-banner');

  await tap(page, 'View');
  await tap(page, 'Edit Free skates');
  await fillField(page, 'Grind every', '9');
  await tap(page, 'Save blade set');
  await waitForToastToClose(page, 'Free skates saved');
  await captureScreen(page, 'blades-due');

  await tap(page, 'Record grind for Free skates');
  await captureScreen(page, 'blades-grind-form');
  await tap(page, /^Date/);
  await captureScreen(page, 'blades-grind-date');
  await tap(page, 'Yesterday');
  await tap(page, 'Before', 'radio');
  await captureScreen(page, 'blades-grind-back-dated');
  await tap(page, 'Save grind');
  await waitForToastToClose(page, 'Grind saved');

  await page
    .getByRole('button', { name: /^Show all/ })
    .first()
    .tap();
  await captureScreen(page, 'blades-history');
  await tap(page, /^Grind on/);
  await tap(page, 'Delete grind');
  await captureScreen(page, 'blades-grind-delete');
});
