import { fillField } from '../browser/fields';
import { captureScreen, expect, openPreview, tap, test } from '../browser/preview';

const SEARCH_LABEL = 'Search notes, rinks and types';
const LONG_NAME = 'Early morning figures and field moves patch for adult squads';

test('the history and stats of a filled log', async ({ page }) => {
  await openPreview(page, 'sample');
  await tap(page, /^Log/, 'tab');
  await captureScreen(page, 'log-sessions');

  await fillField(page, SEARCH_LABEL, 'skiddy');
  await captureScreen(page, 'log-search');
  await fillField(page, SEARCH_LABEL, 'zamboni');
  await captureScreen(page, 'log-no-results');
  await tap(page, 'Clear search');

  await tap(page, 'By cost', 'radio');
  await tap(page, 'Last month');
  await captureScreen(page, 'log-cost');
  await page
    .getByRole('heading', { name: 'Highest cost first' })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'log-cost-list');
  await tap(page, 'This year');
  await tap(page, 'Next month');
  await captureScreen(page, 'log-cost-empty');

  await tap(page, 'Stats', 'tab');
  await captureScreen(page, 'log-stats-weekly');
  await tap(page, 'Monthly', 'radio');
  await page
    .getByRole('radio', { name: /on ice$/ })
    .nth(2)
    .tap();
  await page.getByRole('progressbar').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'log-stats-monthly');
});

test('the session form and the type picker', async ({ page }) => {
  await openPreview(page, 'sample');
  await tap(page, /^Log/, 'tab');
  await page
    .getByRole('button', { name: /^Patch, / })
    .first()
    .tap();
  await captureScreen(page, 'log-form-edit');
  await page.getByRole('button', { name: 'Add activity' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'log-form-activities');
  await tap(page, 'Delete session');
  await captureScreen(page, 'log-form-delete');
  await tap(page, 'Cancel');

  await tap(page, /^Date, /);
  await captureScreen(page, 'log-calendar');
  await tap(page, 'Today');

  await tap(page, /^Session type, /);
  await captureScreen(page, 'log-types');
  await tap(page, 'Delete Patch');
  await captureScreen(page, 'log-types-in-use');
  await tap(page, 'Merge into another type');
  await tap(page, 'Merge into Lesson');
  await captureScreen(page, 'log-types-merge');
  await tap(page, 'Cancel');
  await tap(page, 'Rename Club');
  await fillField(page, 'New name for Club', ' patch');
  await tap(page, 'Rename');
  await captureScreen(page, 'log-types-rename');
  await tap(page, 'Close');

  await tap(page, 'Back');
  await captureScreen(page, 'log-form-discard');
});

test('an empty log and its first session', async ({ page }) => {
  await openPreview(page);
  await tap(page, /^Log/, 'tab');
  await expect(page.getByRole('button', { name: 'Log session' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'log-empty');
  await tap(page, 'Stats', 'tab');
  await captureScreen(page, 'log-stats-empty');
  await tap(page, 'Sessions', 'tab');

  await tap(page, 'Log session');
  await captureScreen(page, 'log-form-new');
  await fillField(page, 'Start', '730');
  await fillField(page, 'End', '7');
  await fillField(page, 'Cost', '1,234');
  await tap(page, 'Save session');
  await expect(page.getByText(/^End must be after/)).toBeInViewport();
  await captureScreen(page, 'log-form-errors');

  await tap(page, 'End after 1 h 30');
  await fillField(page, 'Cost', '1234');
  await fillField(page, 'Rink', 'The International Ice and Leisure Centre, second pad');
  await tap(page, /^Session type, /);
  await fillField(page, 'New type', LONG_NAME);
  await tap(page, 'Add');
  await captureScreen(page, 'log-form-long-names');
  await tap(page, 'Save session');
  await captureScreen(page, 'log-saved');
});
