import { typeCodes } from '../browser/elements';
import { captureScreen, createProgram, openPane, openPreview, tap, test } from '../browser/preview';
import { createRinkLocator, getCenter, holdDrag, pinch } from '../browser/rink';
import { createTouchscreen, interpolateLine } from '../browser/touch';

/** A lap in metres with a three turn on the way out and a loop on the way back, with a finger's jitter. */
function traceLap(locate) {
  const createArc = (along, across, radius, startDegrees, endDegrees, sampleCount) =>
    Array.from({ length: sampleCount }, (_, index) => {
      const angle = ((startDegrees + ((endDegrees - startDegrees) * index) / sampleCount) * Math.PI) / 180;
      return locate(along + radius * Math.cos(angle), across + radius * Math.sin(angle));
    });
  return [
    ...createArc(16, 19, 7, 180, 0, 22),
    ...createArc(30, 19, 7, 180, 0, 22),
    ...createArc(45, 19, 8, 180, -90, 24),
    ...createArc(45, 7, 4, 90, 180, 6),
    ...createArc(39, 7, 2, 0, -540, 22),
    ...createArc(29, 7, 8, 0, 130, 12),
  ].map(({ x, y }, index) => ({ x: x + Math.sin(index * 2.4), y: y + Math.cos(index * 1.9) }));
}

test('a new pattern', async ({ page }) => {
  await openPreview(page);
  await createProgram(page, { name: 'Free skate' });
  const touchscreen = await createTouchscreen(page);
  const locate = await createRinkLocator(page);
  await captureScreen(page, 'pattern-empty');
  await tap(page, 'Autoplace');
  await captureScreen(page, 'pattern-autoplace-refused');

  const lap = traceLap(locate);
  await holdDrag(touchscreen, lap);
  await captureScreen(page, 'pattern-drawing');
  await touchscreen.release();

  await openPane(page, 'Elements');
  await typeCodes(page, '3Lz+3T, 2A, FCSp4, StSq3, 3F+2A+SEQ, CCoSp4');
  await openPane(page, 'Pattern');
  await captureScreen(page, 'pattern-tray');
  await tap(page, 'Place 1, 3Lz+3T');
  await captureScreen(page, 'pattern-placing');
  await touchscreen.drag([lap[8]]);
  await tap(page, 'Autoplace');
  await tap(page, 'Erase');
  await tap(page, 'Part', 'radio');
  await holdDrag(touchscreen, lap.slice(24, 32));
  await captureScreen(page, 'pattern-erasing-part');
  await touchscreen.release();
  await tap(page, 'Colour');
  await tap(page, 'Orange', 'radio');
  await holdDrag(touchscreen, lap.slice(50, 66));
  await captureScreen(page, 'pattern-brushing');
  await touchscreen.release();
  await tap(page, 'Autoplace');
  await captureScreen(page, 'pattern-autoplace-menu');
});

test('a finished pattern', async ({ page }) => {
  await openPreview(page, 'sample');
  await tap(page, 'Open Short program');
  const touchscreen = await createTouchscreen(page);
  const locate = await createRinkLocator(page);
  await captureScreen(page, 'pattern-singles');
  const picture = await page.getByTestId('rink-canvas').screenshot();

  await tap(page, 'Nudge');
  await holdDrag(touchscreen, interpolateLine(locate(42, 18), locate(39, 20)));
  await captureScreen(page, 'pattern-nudging');
  await touchscreen.release();
  await touchscreen.drag([await getCenter(page.getByRole('button', { name: /^Marker 3,/ }))]);
  await captureScreen(page, 'pattern-marker-selected');
  await pinch(touchscreen, locate(20, 15), 50, 130);
  await captureScreen(page, 'pattern-zoomed');
  await tap(page, 'Fit the whole rink');
  await tap(page, 'Erase');
  await holdDrag(touchscreen, interpolateLine(locate(25, 1), locate(25, 6)));
  await captureScreen(page, 'pattern-erasing-whole');
  await touchscreen.release();

  await tap(page, 'Back');
  await tap(page, 'Open Club waltz');
  await tap(page, 'Colour');
  await captureScreen(page, 'pattern-couple');
  await tap(page, 'Partner: Both');
  await tap(page, 'Lady', 'radio');
  await captureScreen(page, 'pattern-lady');
  const fileChooser = page.waitForEvent('filechooser');
  await tap(page, 'Background picture');
  await (await fileChooser).setFiles({ name: 'diagram.png', mimeType: 'image/png', buffer: picture });
  await page.getByTestId('rink-background').waitFor();
  await captureScreen(page, 'pattern-background');
});
