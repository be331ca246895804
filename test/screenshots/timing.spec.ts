import type { Page } from '@playwright/test';

import { typeCodes } from '../browser/elements';
import { chooseMusic, generateMusic } from '../browser/music';
import { captureScreen, createProgram, openPane, openPreview, tap, test } from '../browser/preview';

async function openTiming(page: Page, programName: string): Promise<void> {
  await tap(page, `Open ${programName}`);
  await openPane(page, 'Timing');
}

/** Plays from `seconds` and pauses at once. */
async function pauseAt(page: Page, seconds: number): Promise<void> {
  await tap(page, 'Play');
  await page.getByRole('button', { name: 'Pause' }).waitFor();
  await page.locator('audio').evaluate((audio: HTMLAudioElement, time) => (audio.currentTime = time), seconds);
  await tap(page, 'Pause');
}

/** Makes the next load of the preview's player fail, as it does for a damaged file. */
async function corruptNextLoad(page: Page): Promise<void> {
  await page.locator('audio').evaluate((audio) => {
    const set = (): void => {
      Reflect.deleteProperty(audio, 'src');
      audio.setAttribute('src', 'data:audio/wav;base64,AAAA');
    };
    Object.defineProperty(audio, 'src', { configurable: true, set });
  });
}

test('time-based timing', async ({ page }) => {
  await openPreview(page, 'sample');
  await openTiming(page, 'Short program');
  await captureScreen(page, 'timing-marks');
  await pauseAt(page, 58);
  await captureScreen(page, 'timing-replay');

  await tap(page, /^Timing of 3,/);
  await captureScreen(page, 'timing-mark-sheet');
  await tap(page, 'Mark again');
  await tap(page, 'Pause');
  await captureScreen(page, 'timing-mark-again');
  await pauseAt(page, 20);
  await tap(page, /^Mark FCSp/);
  await captureScreen(page, 'timing-out-of-order');
  await tap(page, /^Timing of 3,/);
  await captureScreen(page, 'timing-out-of-order-sheet');
  await tap(page, 'Close');

  await tap(page, /^Timing settings/);
  await captureScreen(page, 'timing-settings-time');
  await tap(page, 'Beat-based', 'radio');
  await captureScreen(page, 'timing-change-mode');
  await tap(page, 'Cancel');
  await tap(page, 'Close');

  await tap(page, 'Back');
  await openTiming(page, 'Short program');
  await corruptNextLoad(page);
  await tap(page, 'Play');
  await captureScreen(page, 'timing-music-unavailable');
});

test('beat-based timing', async ({ page }) => {
  await openPreview(page, 'sample');
  await openTiming(page, 'Club waltz');
  await pauseAt(page, 7);
  await captureScreen(page, 'timing-beats-replay');
  await tap(page, /^Timing of 3,/);
  await captureScreen(page, 'timing-beat-sheet');
  await page.getByRole('textbox', { name: 'Start beat' }).fill('7');
  await page.keyboard.press('Enter');
  await captureScreen(page, 'timing-beat-sheet-error');
  await tap(page, 'Close');

  await tap(page, 'Back to start');
  await tap(page, /^Timing settings/);
  await captureScreen(page, 'timing-settings-beat');
  await tap(page, 'Clear all beats');
  await tap(page, 'Use a dance preset');
  await captureScreen(page, 'timing-dance-presets');
  await tap(page, /^Dutch Waltz/);
  await chooseMusic(page, 'Skaters’ waltz (club championship edit).wav', generateMusic(30));
  await page.getByText('Undo brings them back').waitFor({ state: 'hidden' });
  await captureScreen(page, 'timing-no-beats');
  await tap(page, '3 beats');
  await tap(page, '1½ beats');
  await captureScreen(page, 'timing-beats-entry');

  await tap(page, /^Timing settings/);
  await captureScreen(page, 'timing-settings-beat-music');
  await tap(page, 'Play and mark beat 1');
  await captureScreen(page, 'timing-mark-first-beat');

  await tap(page, 'Back');
  await openTiming(page, 'Club waltz');
  await corruptNextLoad(page);
  await tap(page, 'Play');
  await captureScreen(page, 'timing-metronome-fallback');
});

test('timing of a new program', async ({ page }) => {
  await openPreview(page);
  await createProgram(page, { name: 'Exhibition' });
  await openPane(page, 'Timing');
  await captureScreen(page, 'timing-empty');

  await page.evaluate(() => (globalThis.shouldDenyPickers = true));
  await tap(page, 'Choose music');
  await captureScreen(page, 'timing-picker-denied');
  await tap(page, 'Not now');
  await page.evaluate(() => (globalThis.shouldDenyPickers = false));
  await chooseMusic(page, 'Notes.wav', Buffer.from('not audio'));
  await captureScreen(page, 'timing-undecodable-file');

  await chooseMusic(page, 'Clair de lune (cut).wav', generateMusic(30));
  await openPane(page, 'Elements');
  await typeCodes(page, '2A, 3T, LSp3');
  await openPane(page, 'Timing');
  await page.getByText('could not be played').waitFor({ state: 'hidden' });
  await captureScreen(page, 'timing-no-marks');
});
