import { expect, openPreview, tap, test } from '../browser/preview';

test('scrolls a refused field into view on saving', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, 'sample');
  await tap(page, /^Log/, 'tab');
  await tap(page, 'Log session');
  await page.getByRole('textbox', { name: 'Ice time' }).fill('500');
  await page.getByRole('button', { name: 'Add activity' }).scrollIntoViewIfNeeded();
  await page.getByRole('textbox', { name: 'Note' }).tap();
  await expect(page.getByText(/^Cannot be longer/)).not.toBeInViewport();

  await tap(page, 'Save session');

  await expect(page.getByText(/^Cannot be longer/)).toBeInViewport();
});

test('sets the date of a session from the calendar', async ({ page }) => {
  await page.clock.setFixedTime(new Date(2027, 2, 15, 12));
  await openPreview(page);
  await tap(page, /^Log/, 'tab');
  await tap(page, 'Log session');

  await tap(page, /^Date, /);
  await page.getByTestId('react-native-paper-dates-day-2027-2-28').tap();

  await expect(page.getByRole('button', { name: 'Date, Sun 28 Mar 2027' })).toBeVisible();
});

test('opens the year list at the year of the date', async ({ page }) => {
  await page.clock.setFixedTime(new Date(2027, 2, 15, 12));
  await openPreview(page);
  await tap(page, /^Log/, 'tab');
  await tap(page, 'Log session');
  await tap(page, /^Date, /);

  await tap(page, 'March 2027');

  await expect(page.getByRole('button', { name: '2027', exact: true })).toBeInViewport();
});

test('moves from Start to End with the return key', async ({ page }) => {
  await openPreview(page);
  await tap(page, /^Log/, 'tab');
  await tap(page, 'Log session');

  await page.getByRole('textbox', { name: 'Start' }).press('Enter');

  await expect(page.getByRole('textbox', { name: 'End' })).toBeFocused();
});

test('loads earlier months as the history scrolls', async ({ page }) => {
  await page.clock.setFixedTime(new Date(2027, 2, 15, 12));
  await openPreview(page, 'sample');
  await tap(page, /^Log/, 'tab');
  const earliestMonth = page.getByRole('heading', { name: 'August 2026' });

  await expect(async () => {
    await page
      .getByRole('button', { name: / min, £/ })
      .last()
      .scrollIntoViewIfNeeded();
    await expect(earliestMonth).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [100] });
});
