import { expect, openPreview, tap, test } from '../browser/preview';

test('opens Blades from the notification that follows the first permission prompt', async ({ page }) => {
  page.on('dialog', (prompt) => prompt.accept());
  await openPreview(page, 'empty');
  await tap(page, 'Log', 'tab');
  await tap(page, 'Log session');
  await page.getByRole('textbox', { name: 'Start' }).fill('07:00');
  await page.getByRole('textbox', { name: 'End' }).fill('20:00');
  await tap(page, 'Save session');

  await tap(page, 'Remind me');
  await tap(page, 'Notification: My skates: sharpen soon');

  await expect(page.getByRole('progressbar', { name: 'Wear on My skates' })).toHaveAttribute('aria-valuenow', '87');
});
