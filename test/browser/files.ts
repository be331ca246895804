import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { expect, tap } from './preview';

/** Taps the button that shares a JSON file and returns the name and text of the preview's download. */
export async function downloadFile(page: Page, buttonName: string): Promise<{ name: string; text: string }> {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, buttonName)]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

/** Taps the button that opens the document picker and chooses a file that holds `text`. */
export async function chooseTextFile(page: Page, buttonName: string, text: string): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)]);
  await chooser.setFiles({ name: 'attachment.bin', mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}

export async function openShareSheet(page: Page, programName: string): Promise<void> {
  await tap(page, `More options for ${programName}`);
  await tap(page, 'Share');
  // Tapping a row that is still below the window would scroll the sliding sheet's container.
  await expect(page.getByRole('button', { name: 'PDF summary' })).toBeInViewport({ ratio: 1 });
}
