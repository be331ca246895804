import { typeCodes } from '../browser/elements';
import { createProgram, expect, openPane, openPreview, reloadPreview, tap, test } from '../browser/preview';
import { createRinkLocator, dragAndRest, getCenter, getStrokes, pinch } from '../browser/rink';
import { createTouchscreen, interpolateLine } from '../browser/touch';

/** Opens a new program and draws one straight line down the middle of the rink. */
async function openProgramWithLine(page) {
  await openPreview(page);
  await createProgram(page, { name: 'Short' });
  const touchscreen = await createTouchscreen(page);
  const locate = await createRinkLocator(page);
  await dragAndRest(touchscreen, interpolateLine(locate(10, 15), locate(50, 15)));
  await expect(getStrokes(page)).toHaveCount(1);
  return { touchscreen, locate };
}

const readStrokes = (page, attribute) =>
  getStrokes(page).evaluateAll((paths, name) => paths.map((path) => path.getAttribute(name)), attribute);

test('a drawn, nudged and highlighted pattern survives a reload', async ({ page }) => {
  const { touchscreen, locate } = await openProgramWithLine(page);
  const [straightPath] = await readStrokes(page, 'd');

  await tap(page, 'Nudge');
  await dragAndRest(touchscreen, interpolateLine(locate(40, 15), locate(40, 19)));
  await expect(getStrokes(page)).not.toHaveAttribute('d', straightPath);
  await tap(page, 'Colour');
  await tap(page, 'Orange', 'radio');
  await dragAndRest(touchscreen, interpolateLine(locate(16, 15), locate(26, 15)));
  await expect.poll(() => readStrokes(page, 'stroke')).toEqual(['#2F5FD0', '#D9660B', '#2F5FD0']);
  const paths = await readStrokes(page, 'd');

  await reloadPreview(page);
  await tap(page, 'Open Short');

  await expect.poll(() => readStrokes(page, 'd')).toEqual(paths);
});

test('a fast swipe erases a line, and undo restores it', async ({ page }) => {
  const { touchscreen, locate } = await openProgramWithLine(page);

  await tap(page, 'Erase');
  await dragAndRest(touchscreen, [locate(30, 3), locate(30, 6), locate(30, 27)]);
  await expect(getStrokes(page)).toHaveCount(0);
  await tap(page, 'Undo');

  await expect(getStrokes(page)).toHaveCount(1);
});

test('a line drawn across an erased part goes between the pieces', async ({ page }) => {
  const { touchscreen, locate } = await openProgramWithLine(page);

  await tap(page, 'Erase');
  await tap(page, 'Part', 'radio');
  await dragAndRest(touchscreen, interpolateLine(locate(25, 15), locate(35, 15)));
  await expect(getStrokes(page)).toHaveCount(2);
  await tap(page, 'Draw');
  await tap(page, 'Pink', 'radio');
  await dragAndRest(touchscreen, [locate(24, 15), locate(27, 19), locate(33, 19), locate(36, 15)]);

  await expect.poll(() => readStrokes(page, 'stroke')).toEqual(['#2F5FD0', '#D6336C', '#2F5FD0']);
});

test('a pinch zooms up to six times without drawing, and the button refits', async ({ page }) => {
  const { touchscreen, locate } = await openProgramWithLine(page);
  const getRinkWidth = async () => (await page.getByTestId('rink-surface').boundingBox()).width;
  const fittedWidth = await getRinkWidth();

  await pinch(touchscreen, locate(30, 15), 20, 320);
  await expect.poll(getRinkWidth).toBeCloseTo(6 * fittedWidth, 0);
  await expect(getStrokes(page)).toHaveCount(1);
  await tap(page, 'Fit the whole rink');

  await expect.poll(getRinkWidth).toBeCloseTo(fittedWidth, 0);
});

test('a marker snaps to the line when dragged from the tray and along the rink', async ({ page }) => {
  const { touchscreen, locate } = await openProgramWithLine(page);
  await openPane(page, 'Elements');
  await typeCodes(page, '2A');
  await openPane(page, 'Pattern');
  const marker = page.getByRole('button', { name: 'Marker 1, 2A' });
  const getDistanceFrom = async (position) => {
    const { x, y } = await getCenter(marker);
    return Math.hypot(x - position.x, y - position.y);
  };

  const chipCenter = await getCenter(page.getByRole('button', { name: 'Place 1, 2A' }));
  await dragAndRest(touchscreen, interpolateLine(chipCenter, locate(20, 16)));
  await expect.poll(() => getDistanceFrom(locate(20, 15))).toBeLessThan(2);
  await dragAndRest(touchscreen, interpolateLine(locate(20, 15), locate(40, 14)));

  await expect.poll(() => getDistanceFrom(locate(40, 15))).toBeLessThan(2);
});
