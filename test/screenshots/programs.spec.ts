import { captureScreen, expect, openPane, openPreview, tap, test } from '../browser/preview';

const LONG_NAME = 'Junior free skate for the autumn qualifier, second music cut';

test('captures the first launch and a new program', async ({ page }) => {
  await openPreview(page, 'empty');
  await captureScreen(page, 'programs-empty');

  await tap(page, 'Create a program');
  await captureScreen(page, 'programs-new');
  await tap(page, 'Create program');
  await expect(page.getByText('Give the program a name')).toBeVisible();
  await captureScreen(page, 'programs-new-error');

  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await tap(page, 'Create program');
  await openPane(page, 'Pattern');
  await tap(page, 'Program options');
  await captureScreen(page, 'editor-menu');

  await tap(page, 'Rename');
  await captureScreen(page, 'editor-rename');
  await page.evaluate(() => (globalThis.shouldFailWrites = true));
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME.toUpperCase());
  await tap(page, 'Save name');
  await captureScreen(page, 'editor-not-saved');
  await tap(page, 'Back');
  await captureScreen(page, 'editor-discard');

  await tap(page, 'Discard');
  await captureScreen(page, 'programs-long-name');
});

test('captures the list of programs', async ({ page }) => {
  await openPreview(page, 'sample');
  await captureScreen(page, 'programs-list');

  await tap(page, 'More options for Short program');
  await tap(page, 'Delete');
  await captureScreen(page, 'programs-delete');
  await tap(page, 'Cancel');

  await page.getByRole('textbox', { name: 'Search programs' }).fill('tango');
  await captureScreen(page, 'programs-no-results');
});
