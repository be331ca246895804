import { captureScreen, createProgram, openPane, openPreview, tap, test } from '../browser/preview';

async function searchCodes(page, query) {
  await page.getByRole('textbox', { name: 'Search codes' }).last().fill(query);
}

async function chooseDiscipline(page, label) {
  await tap(page, /^Discipline, /);
  await tap(page, label, 'radio');
}

test('code finder', async ({ page }) => {
  await openPreview(page);
  await tap(page, 'Tools', 'tab');
  await captureScreen(page, 'catalog-all');

  await tap(page, /^Discipline, /);
  await captureScreen(page, 'catalog-disciplines');
  await tap(page, 'Singles', 'radio');
  await tap(page, 'Spins');
  await searchCodes(page, 'camel');
  await captureScreen(page, 'catalog-spins');

  await searchCodes(page, 'mohawk');
  await captureScreen(page, 'catalog-hidden-by-filters');
  await tap(page, 'Show all matches');
  await captureScreen(page, 'catalog-dance-steps');

  await searchCodes(page, 'twizzles');
  await captureScreen(page, 'catalog-partner-values');

  await chooseDiscipline(page, 'UK solo dance');
  await searchCodes(page, 'waltz');
  await captureScreen(page, 'catalog-solo-pattern-dances');

  await searchCodes(page, 'zamboni');
  await captureScreen(page, 'catalog-no-results');
});

test('code picker', async ({ page }) => {
  await openPreview(page);
  await createProgram(page, { name: 'Free dance', discipline: 'Couples dance' });
  await openPane(page, 'Elements');
  await tap(page, 'Add from the code finder');
  await captureScreen(page, 'catalog-picker');

  await tap(page, /^Add PSt,/);
  await searchCodes(page, 'lfo');
  await tap(page, /^Add LFO,/);
  await tap(page, /^Add LFOI,/);
  await tap(page, /^Add LFO,/);
  await captureScreen(page, 'catalog-picker-added');

  await searchCodes(page, 'axel');
  await captureScreen(page, 'catalog-picker-other-discipline');
});
