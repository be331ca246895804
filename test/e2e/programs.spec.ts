import { expect, openPreview, test } from '../browser/preview';

test('a sideways phone shows the first action without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });

  await openPreview(page, 'empty');

  await expect(page.getByRole('button', { name: 'Create a program' })).toBeInViewport({ ratio: 1 });
});
