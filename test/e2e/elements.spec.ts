import { openNewElementsPane, typeCodes } from '../browser/elements';
import { expect, openPane, tap, test } from '../browser/preview';
import { createRinkLocator } from '../browser/rink';
import { createTouchscreen, interpolateLine } from '../browser/touch';

const SETTLE_MS = 800;

function getRow(page, name) {
  return page.getByTestId('element-list').getByRole('button', { name });
}

/** Returns the window position at `xFraction` of the locator's width, once animations have settled. */
async function getPosition(locator, xFraction = 0.5) {
  await locator.page().waitForTimeout(SETTLE_MS);
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * xFraction, y: y + height / 2 };
}

test('drags a combination below two other elements by its handle', async ({ page }) => {
  await openNewElementsPane(page, 'Free');
  await typeCodes(page, '3Lz+3T 2A FCSp4 StSq3');
  const start = await getPosition(page.getByRole('button', { name: 'Reorder element 1' }));
  const touchscreen = await createTouchscreen(page);

  await touchscreen.drag(interpolateLine(start, { x: start.x, y: start.y + 135 }, 25));

  await expect(getRow(page, /^\d/)).toHaveText([/2A/, /FCSp/, /3Lz/, /3T/, /StSq/]);
});

test('opens a row after a tap on its handle', async ({ page }) => {
  await openNewElementsPane(page, 'Free');
  await typeCodes(page, '3Lz 2A FCSp4');
  const { x, y } = await getPosition(page.getByRole('button', { name: 'Reorder element 2' }));
  await page.touchscreen.tap(x, y);

  await tap(page, /^2\. 2A/);

  await expect(page.getByLabel('Element score 3.30')).toBeVisible();
});

test('scrolls to an element that is added after 600 others', async ({ page }) => {
  await openNewElementsPane(page, 'Long');
  await typeCodes(page, '2A '.repeat(600));
  await expect(getRow(page, /^600\. 2A/)).toBeInViewport();
  await page.getByTestId('element-list').evaluate((list) => (list.scrollTop = 0));
  await expect(getRow(page, /^1\. 2A/)).toBeInViewport();

  await typeCodes(page, 'FCSp4');

  await expect(getRow(page, /^601\. FCSp4/)).toBeInViewport({ ratio: 0.9 });
});

test('selects and scrolls to the row of a tapped marker', async ({ page }) => {
  await openNewElementsPane(page, 'Long');
  await typeCodes(page, '2A '.repeat(20));
  await openPane(page, 'Pattern');
  const touchscreen = await createTouchscreen(page);
  const locate = await createRinkLocator(page);
  await touchscreen.drag(interpolateLine(locate(4, 22), locate(56, 8)));
  await page.getByRole('button', { name: 'Autoplace', exact: true }).click();

  const { x, y } = await getPosition(page.getByLabel('Marker 16, 2A'));
  await page.touchscreen.tap(x, y);
  await openPane(page, 'Elements');

  await expect(getRow(page, /^16\. 2A/)).toHaveAttribute('aria-selected', 'true');
  await expect(getRow(page, /^16\. 2A/)).toBeInViewport({ ratio: 0.9 });
});

test('sets any grade with one tap on the scale', async ({ page }) => {
  await openNewElementsPane(page, 'Short');
  await typeCodes(page, '3Lz');
  await tap(page, /^1\. 3Lz/);

  const { x, y } = await getPosition(page.getByRole('slider', { name: 'Grade of execution' }), 0.02);
  await page.touchscreen.tap(x, y);

  await expect(page.getByLabel('Program total 2.95')).toBeVisible();
});

test('undoes a slide along the grade scale in one step', async ({ page }) => {
  await openNewElementsPane(page, 'Short');
  await typeCodes(page, '3Lz');
  await tap(page, /^1\. 3Lz/);
  const scale = page.getByRole('slider', { name: 'Grade of execution' });
  const touchscreen = await createTouchscreen(page);
  await touchscreen.drag(interpolateLine(await getPosition(scale), await getPosition(scale, 0.98)));
  await expect(page.getByLabel('Program total 8.85')).toBeVisible();
  // Chromium ignores a tap while the slide's fling lasts.
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByLabel('Total element score 5.90')).toBeVisible();
});
