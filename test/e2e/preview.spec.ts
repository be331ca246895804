import { createProgram, expect, openPreview, reloadPreview, test } from '../browser/preview';

test('the preview page loads the dev entry point and no other bundle', async ({ page }) => {
  await openPreview(page);

  const sources = await page
    .locator('script[src]')
    .evaluateAll((scripts) => scripts.map(({ src }) => new URL(src).pathname));

  expect(sources).toEqual(['/dev/index.bundle']);
});

test('phones are given the product entry point at the same address', async ({ request }) => {
  const response = await request.get('/', { headers: { 'expo-platform': 'ios', accept: 'application/expo+json' } });

  const { launchAsset } = await response.json();

  expect(new URL(launchAsset.url).pathname).toBe('/index.ts.bundle');
});

test('the preview keeps its database across a reload', async ({ page }) => {
  await openPreview(page);
  await createProgram(page, { name: 'Short' });

  await reloadPreview(page);

  await expect(page.getByRole('button', { name: 'Open Short' })).toBeVisible();
});
