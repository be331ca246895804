import { expect, openPreview, tap, test } from '../browser/preview';
import { createTouchscreen, interpolateLine } from '../browser/touch';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await tap(page, 'Metronome', 'tab');
});

test('dragging round the dial past its end stops at 250 without scrolling the page', async ({ page }) => {
  const dial = page.getByRole('slider', { name: 'Tempo' });
  const bounds = await dial.boundingBox();
  const center = { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.width / 2 };
  const radius = bounds.width / 2 - 15;
  const positions = Array.from({ length: 32 }, (_, index) => {
    const radians = ((index * 10 - 100) * Math.PI) / 180;
    return { x: center.x + radius * Math.sin(radians), y: center.y - radius * Math.cos(radians) };
  });

  await (await createTouchscreen(page)).drag(positions);

  await expect(dial).toHaveAttribute('aria-valuenow', '250');
  expect(await dial.boundingBox()).toEqual(bounds);
});

test('on a tall phone the dances scroll under the dial', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const firstDance = page.getByRole('button', { name: /^American Waltz/ });
  await expect(firstDance).toBeInViewport({ ratio: 1 });

  await (await createTouchscreen(page)).drag(interpolateLine({ x: 195, y: 750 }, { x: 195, y: 450 }));

  await expect(firstDance).not.toBeInViewport();
  await expect(page.getByRole('slider', { name: 'Tempo' })).toBeInViewport({ ratio: 1 });
});

test('the browser plays the click track, and follows a change of dance', async ({ page }) => {
  const readAudio = () =>
    page.locator('audio').evaluate(({ paused, duration }) => ({ paused, durationMs: Math.round(duration * 1000) }));
  await tap(page, 'Start');
  await expect.poll(readAudio).toEqual({ paused: false, durationMs: 60_000 });

  await tap(page, 'British Waltz, 135 BPM, 3/4');
  await tap(page, 'Faster');

  // 46 bars of 3/4 at 136 BPM.
  await expect.poll(readAudio).toEqual({ paused: false, durationMs: 60_882 });
});

test('the beat light follows the position of the audio', async ({ page }) => {
  await tap(page, 'Start');
  await expect(page.locator('audio')).toHaveJSProperty('paused', false);

  // At a rate of 0 the audio stays on beat 3 of the second bar.
  await page.locator('audio').evaluate((audio) => Object.assign(audio, { playbackRate: 0, currentTime: 3.05 }));

  await expect(page.getByTestId('beat-light-3')).toHaveCSS('opacity', '1');
});
