import { chooseTextFile, downloadFile, openShareSheet } from '../browser/files';
import { expect, openPreview, tap, test } from '../browser/preview';

const SIDEWAYS_PHONE = { width: 568, height: 320 };

test('an open sheet stays in view when the window becomes shorter than it', async ({ page }) => {
  await openPreview(page, 'sample');
  await openShareSheet(page, 'Short program');
  await page.getByRole('button', { name: 'Program file' }).tap({ trial: true });

  await page.setViewportSize({ width: 568, height: 280 });

  await expect(page.getByRole('button', { name: 'PDF summary' })).toBeInViewport({ ratio: 1 });
});

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await openPreview(page, 'sample');
  await openShareSheet(page, 'Short program');

  await page.getByRole('button', { name: 'Dismiss' }).tap({ position: { x: 20, y: 100 } });

  await expect(page.getByRole('dialog', { name: 'Share program' })).toBeHidden();
});

test('a long dialog keeps its buttons in view', async ({ page }) => {
  await page.setViewportSize(SIDEWAYS_PHONE);
  await openPreview(page, 'sample');
  await tap(page, 'Settings', 'tab');
  const { text } = await downloadFile(page, 'Back up');

  await chooseTextFile(page, 'Restore', text);

  await expect(page.getByRole('button', { name: 'Replace' })).toBeInViewport({ ratio: 1 });
});
