import type { Page } from '@playwright/test';

import { renderClickTrack } from '../../src/domain/metronome/clickTrack';
import { tap } from './preview';

/** Returns a WAV file of clicks that lasts `seconds`, which must be even. */
export function generateMusic(seconds: number): Buffer {
  return Buffer.from(renderClickTrack({ tempoBpm: 120, signature: '4/4', barCount: seconds / 2 }));
}

/** Taps "Choose music" and answers the file chooser. */
export async function chooseMusic(page: Page, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose music');
  await (await fileChooser).setFiles({ name, mimeType: 'audio/wav', buffer });
}
