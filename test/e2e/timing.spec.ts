import type { Page } from '@playwright/test';

import { typeCodes } from '../browser/elements';
import { chooseMusic, generateMusic } from '../browser/music';
import { createProgram, expect, openPane, openPreview, reloadPreview, tap, test } from '../browser/preview';
import { getCenter } from '../browser/rink';
import { createTouchscreen } from '../browser/touch';

/** Holds the playing audio at `seconds`, so that no assertion depends on the machine's speed. */
async function holdAudioAt(page: Page, seconds: number): Promise<void> {
  const audio = page.locator('audio');
  await expect(audio).toHaveJSProperty('paused', false);
  await audio.evaluate((element, currentTime) => Object.assign(element, { playbackRate: 0, currentTime }), seconds);
}

test('a program is marked to a generated audio file and replayed after a reload', async ({ page }) => {
  await openPreview(page);
  await createProgram(page, { name: 'Short' });
  await openPane(page, 'Elements');
  await typeCodes(page, '2A, 3T');
  await openPane(page, 'Timing');
  await chooseMusic(page, 'Song.wav', generateMusic(20));

  await page.getByText('0:00 / 0:20').waitFor();
  await tap(page, 'Play to mark 2A');
  await holdAudioAt(page, 1.5);
  await tap(page, 'Mark 2A');
  await holdAudioAt(page, 4.2);
  await tap(page, 'Mark 3T');
  await reloadPreview(page);
  await tap(page, 'Open Short');
  await openPane(page, 'Timing');
  await tap(page, 'Replay');

  const secondRow = page.getByRole('button', { name: 'Timing of 2, 3T, 0:04.2' });
  await expect(secondRow).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('button', { name: 'Timing of 1, 2A, 0:01.5' })).toHaveAttribute('aria-selected', 'false');
});

test.describe('with the sample short program', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, 'sample');
    await tap(page, 'Open Short program');
    await openPane(page, 'Timing');
  });

  test('the highlight is on an element’s marker at its time', async ({ page }) => {
    await tap(page, 'Play');
    await holdAudioAt(page, 33.8);
    await tap(page, 'Pause');

    const marker = (await page.getByTestId('replay-marker-2').boundingBox())!;
    const getDistanceToMarker = async (): Promise<number> => {
      const { x, y, width, height } = (await page.getByTestId('replay-highlight-man').boundingBox())!;
      return Math.hypot(x - marker.x + (width - marker.width) / 2, y - marker.y + (height - marker.height) / 2);
    };
    await expect.poll(getDistanceToMarker).toBeLessThan(1);
  });

  test('touching the middle of the seek bar moves the audio to the middle of the music', async ({ page }) => {
    const center = await getCenter(page.getByRole('slider', { name: 'Replay position' }));

    await (await createTouchscreen(page)).drag([{ ...center, x: center.x - 60 }, center]);

    await expect
      .poll(() => page.locator('audio').evaluate((audio: HTMLAudioElement) => Math.round(audio.currentTime)))
      .toBe(80);
  });

  test('Mark reads the position at touch-down, not at release', async ({ page }) => {
    const touchscreen = await createTouchscreen(page);
    await tap(page, 'Play');
    await holdAudioAt(page, 70);

    await touchscreen.press(await getCenter(page.getByRole('button', { name: 'Mark 3F', exact: true })));
    await page.getByRole('button', { name: 'Mark StSq3' }).waitFor();
    await holdAudioAt(page, 75);
    await touchscreen.release();

    await expect(page.getByRole('button', { name: 'Timing of 4, 3F, 1:10.0' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Timing of 5, StSq3, not timed' })).toBeVisible();
  });
});

test.describe('with a long dance on a sideways tablet', () => {
  const STEP_COUNT = 20;
  test.use({ viewport: { width: 1180, height: 820 } });

  test.beforeEach(async ({ page }) => {
    await openPreview(page);
    await createProgram(page, { name: 'Dance', discipline: 'UK solo dance', timingMode: 'Beat-based' });
    await typeCodes(page, Array(STEP_COUNT).fill('LFO').join(', '));
    for (let index = 0; index < STEP_COUNT; index += 1) await tap(page, '4 beats');
    await tap(page, 'Play');
  });

  test('the count-in brings the first step into view', async ({ page }) => {
    await holdAudioAt(page, 0.5);

    await expect(page.getByRole('button', { name: /^Timing of 1,/ })).toBeInViewport();
  });

  test('both lists scroll to the current step', async ({ page }) => {
    // Each step lasts one bar of 2 s, as does the count-in.
    await holdAudioAt(page, 9);

    await expect(page.getByRole('button', { name: /^Timing of 4,/ })).toBeInViewport({ ratio: 0.9 });
    await expect(page.getByRole('button', { name: /^4\. LFO/ })).toBeInViewport({ ratio: 0.9 });
  });
});
