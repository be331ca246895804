import type { Page } from '@playwright/test';

import { catalog } from '../../src/data/catalog';
import { createDefaultElement } from '../../src/domain/catalog/codes';
import type { Program } from '../../src/domain/program/types';
import { CONTENT_HEIGHT_PX } from '../../src/domain/sharing/summary/page';
import { encodeProgramFile } from '../../src/domain/sharing/programFile';
import { chooseTextFile, downloadFile, openShareSheet } from '../browser/files';
import { expect, openPreview, reloadPreview, tap, test } from '../browser/preview';
import { parseNotation } from '../builders/notationBuilders';
import { buildProgram, buildStroke } from '../builders/programBuilders';

/** Imports `program`, shares its summary, and returns the tab that shows it. */
async function openSummary(page: Page, program: Program): Promise<Page> {
  await openPreview(page);
  await chooseTextFile(page, 'Open a shared program', new TextDecoder().decode(encodeProgramFile(program)));
  await tap(page, 'Back');
  await openShareSheet(page, program.name);
  const [summary] = await Promise.all([page.context().waitForEvent('page'), tap(page, 'PDF summary')]);
  await summary.waitForLoadState();
  return summary;
}

test('a shared program opens on another device with the same score', async ({ page }) => {
  await openPreview(page, 'sample');
  const cardText = await page.getByRole('button', { name: 'Open Free skate' }).innerText();
  await openShareSheet(page, 'Free skate');
  const { text } = await downloadFile(page, 'Program file');

  await openPreview(page, 'empty');
  await chooseTextFile(page, 'Open a shared program', text);

  await expect(page.getByText(`Pairs · ${/\d+\.\d\d/.exec(cardText)![0]}`)).toBeVisible();
});

test('a restored backup survives a restart', async ({ page }) => {
  await openPreview(page, 'sample');
  await tap(page, 'Settings', 'tab');
  const { text } = await downloadFile(page, 'Back up');

  await openPreview(page, 'empty');
  await tap(page, 'Settings', 'tab');
  await chooseTextFile(page, 'Restore', text);
  await tap(page, 'Replace');
  await page.getByText('Backup restored').waitFor();
  await reloadPreview(page);

  await expect(page.getByRole('button', { name: 'Open Club waltz' })).toBeVisible();
});

test('the summary of a free skate prints on one page', async ({ page }) => {
  const codes = '3Lz+3T, 3F, 2A, FCSp4, 3Lo, StSq3, 3Lz+Eu+3S x, 3F+2A+2A+SEQ x, 3S x, ChSq1, LSp4, CCoSp3V';
  const elements = parseNotation(codes).map((element, index) => ({ ...element, note: index % 4 ? '' : 'Soft knees' }));
  const summary = await openSummary(page, buildProgram({ elements, strokes: [buildStroke()] }));

  const pdf = await summary.pdf({ preferCSSPageSize: true });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('no page overflows in the summary of every couples dance code', async ({ page }) => {
  const elements = catalog.codes
    .filter(({ disciplines }) => disciplines.includes('couples_dance'))
    .map((code, index) => ({ ...createDefaultElement(code, code.id), startBeat: 1.5 * index, lengthBeats: 1.5 }));
  const summary = await openSummary(page, buildProgram({ discipline: 'couples_dance', timingMode: 'beat', elements }));

  const pageHeights = await summary
    .locator('.page')
    .evaluateAll((pages) => pages.map(({ clientHeight }) => clientHeight));

  expect(pageHeights.length).toBeGreaterThan(1);
  expect(Math.max(...pageHeights)).toBeLessThanOrEqual(CONTENT_HEIGHT_PX);
});
