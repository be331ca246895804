import { chooseTextFile, downloadFile, openShareSheet } from '../browser/files';
import { captureScreen, createProgram, expect, openPreview, tap, test } from '../browser/preview';

test('captures sharing, opening, backing up and restoring', async ({ page }) => {
  await openPreview(page, 'sample');
  await openShareSheet(page, 'Short program');
  await captureScreen(page, 'sharing-sheet');
  const programFile = await downloadFile(page, 'Program file');

  await page.evaluate(() => (globalThis.sharingFault = 'unavailable'));
  await tap(page, 'PDF summary');
  await captureScreen(page, 'sharing-no-target');
  await tap(page, 'Close');

  await chooseTextFile(page, 'Open a shared program', programFile.text.slice(0, 500));
  await captureScreen(page, 'sharing-open-refused');
  await chooseTextFile(page, 'Choose a file', programFile.text);
  await captureScreen(page, 'sharing-open-music');
  await tap(page, 'Later');

  await tap(page, 'Settings', 'tab');
  await tap(page, 'Back up');
  await captureScreen(page, 'sharing-backup-failed');
  await tap(page, 'Close');
  await page.evaluate(() => (globalThis.sharingFault = undefined));
  const backup = await downloadFile(page, 'Back up');
  await captureScreen(page, 'sharing-backup');

  await openPreview(page, 'empty');
  await createProgram(page, { name: 'Junior free skate for the regional championships, second cut' });
  await tap(page, 'Back');
  await tap(page, 'Settings', 'tab');
  await chooseTextFile(page, 'Restore', programFile.text);
  await captureScreen(page, 'sharing-restore-refused');
  await chooseTextFile(page, 'Choose a file', backup.text);
  await captureScreen(page, 'sharing-restore-confirm');
  await tap(page, 'Replace');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await captureScreen(page, 'sharing-restore-done');

  // The preview reads a picked file with `fetch`, so one that never settles holds the busy state.
  await page.evaluate(() => void (globalThis.fetch = () => new Promise(() => undefined)));
  await chooseTextFile(page, 'Restore', backup.text);
  await captureScreen(page, 'sharing-restore-busy');
});

test('captures the share sheet while it is busy', async ({ page }) => {
  await openPreview(page, 'sample');
  await openShareSheet(page, 'Club waltz');
  await page.evaluate(() => void (globalThis.fetch = () => new Promise(() => undefined)));
  await tap(page, 'PDF summary');
  await captureScreen(page, 'sharing-busy');
});
