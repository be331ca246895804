import { captureScreen, expect, openPreview, tap, test } from '../browser/preview';

test('metronome', async ({ page }) => {
  await openPreview(page);
  await tap(page, 'Metronome', 'tab');
  await captureScreen(page, 'metronome-stopped');

  await tap(page, 'Find a dance');
  await expect(page.getByRole('textbox', { name: 'Search dances' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Search dances' }).fill('tango');
  await captureScreen(page, 'metronome-dance-search');
  await page.getByRole('textbox', { name: 'Search dances' }).fill('salsa');
  await captureScreen(page, 'metronome-dance-no-results');
  await page.getByRole('textbox', { name: 'Search dances' }).fill('golden sk');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Golden Skaters Waltz/ })
    .tap();
  await expect(page.getByText('Dances', { exact: true })).toHaveCount(1);
  await tap(page, 'Start');
  await captureScreen(page, 'metronome-playing');

  await tap(page, 'Type a tempo');
  await expect(page.getByRole('textbox', { name: 'Beats per minute' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Beats per minute' }).fill('fast');
  await tap(page, 'Set tempo');
  await captureScreen(page, 'metronome-tempo-error');
  await page.getByRole('textbox', { name: 'Beats per minute' }).fill('300');
  await tap(page, 'Set tempo');
  await captureScreen(page, 'metronome-clamped');

  await expect(page.getByRole('alert')).toBeHidden();
  await tap(page, 'Metronome help');
  await captureScreen(page, 'metronome-help');
  await tap(page, 'Close');
  await tap(page, 'Programs', 'tab');
  await captureScreen(page, 'metronome-status-bar');
});

test('tools', async ({ page }) => {
  async function tapBeats(tapCount) {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
      await tap(page, 'Tap the beat');
      await page.waitForTimeout(400);
    }
  }

  await openPreview(page);
  await tap(page, 'Tools', 'tab');
  await captureScreen(page, 'tools-code-finder');
  await tap(page, 'BPM calculator', 'tab');
  await captureScreen(page, 'tools-bpm-empty');
  await tapBeats(2);
  await captureScreen(page, 'tools-bpm-counting');
  await tap(page, 'Reset');
  await tapBeats(6);
  await captureScreen(page, 'tools-bpm-result');
  await tap(page, 'Tools help');
  await captureScreen(page, 'tools-help');
});
