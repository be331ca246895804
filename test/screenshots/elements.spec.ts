import { openNewElementsPane, typeCodes } from '../browser/elements';
import { captureScreen, createProgram, openPane, tap, test } from '../browser/preview';

const SHEET_SETTLE_MS = 800;

async function raiseGoe(page, row, stepCount) {
  await tap(page, row);
  await page.waitForTimeout(SHEET_SETTLE_MS);
  for (let step = 0; step < stepCount; step += 1) await tap(page, 'Raise GOE');
}

/** Waits first, because focusing a field that is still sliding in scrolls the sheet's frame. */
async function fillInSheet(page, label, text) {
  const field = page.getByRole('dialog').getByLabel(label, { exact: true });
  await page.waitForTimeout(SHEET_SETTLE_MS);
  await field.fill(text);
}

/** Playwright's scrolling into view also scrolls the sheet's clipped frame, which a user cannot do. */
async function resetSheetFrame(page) {
  await page.getByRole('dialog').evaluate((dialog) => {
    for (const element of dialog.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
    }
  });
}

async function tapInDialog(page, name, role) {
  await page.getByRole('dialog').getByRole(role, { name, exact: true }).tap();
}

test('captures a singles program', async ({ page }) => {
  await openNewElementsPane(page, 'Short program');
  await captureScreen(page, 'elements-empty');

  await tap(page, 'Add from the code finder');
  await fillInSheet(page, 'Search codes', '3lz');
  await tap(page, /^Add 3Lz\b/);
  await captureScreen(page, 'elements-picker');
  await tap(page, 'Done');

  await raiseGoe(page, /^1\. 3Lz/, 2);
  await tap(page, 'Add a jump to this one');
  await fillInSheet(page, 'Search codes', 'toe');
  await captureScreen(page, 'elements-member-picker');
  await fillInSheet(page, 'Search codes', '3T');
  await tap(page, /^Add 3T\b/);
  await captureScreen(page, 'elements-sheet-combination');
  await tap(page, 'Done');

  await page.getByRole('textbox', { name: 'Type codes' }).fill('2A fc');
  await captureScreen(page, 'elements-suggestions');
  await typeCodes(page, '2A FCSp4 3Fz');
  await captureScreen(page, 'elements-typed-error');
  await typeCodes(page, '2A, FCSp4, 3F, StSq3, LSp4, CCoSp4');

  await raiseGoe(page, /^3\. FCSp4/, 2);
  await fillInSheet(page, 'Note', 'Hold the catch-foot for two full turns');
  await captureScreen(page, 'elements-sheet');
  await tap(page, 'Done');
  await captureScreen(page, 'elements-list');

  await tap(page, /^4\. 3F/);
  await tap(page, 'Lower GOE');
  await tap(page, 'More');
  await page.waitForTimeout(SHEET_SETTLE_MS);
  await tap(page, 'Under-rotated (<)', 'checkbox');
  await tap(page, 'Second half (x)', 'checkbox');
  await fillInSheet(page, 'Base value', '4,5');
  await page.getByRole('textbox', { name: 'Base value' }).blur();
  await resetSheetFrame(page);
  await captureScreen(page, 'elements-sheet-more');
  await fillInSheet(page, 'Note', 'Breathe. '.repeat(1112));
  await tap(page, 'Done');
  await resetSheetFrame(page);
  await captureScreen(page, 'elements-note-limit');
  await tap(page, 'Delete');

  await typeCodes(page, '3Lo+2A+2A+SEQ x');
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await captureScreen(page, 'elements-isu-comparison');
  await tap(page, 'Scoring rules: Simple');
  await captureScreen(page, 'elements-scoring-rules');
});

test('captures dance programs', async ({ page }) => {
  await openNewElementsPane(page, 'Foxtrot', 'Couples dance');
  await typeCodes(page, 'LFO XB-RFI');
  const partnerView = page.getByRole('radiogroup', { name: 'Partner view' }).first();
  const showPartner = (name) => partnerView.getByRole('radio', { name, exact: true }).tap();
  await showPartner('Man');
  await typeCodes(page, 'CR-RFO3 LBO');
  await captureScreen(page, 'elements-man-view');
  await showPartner('Lady');
  await typeCodes(page, 'CR-RFO');
  await showPartner('Both');
  await typeCodes(page, 'SyTwW4+SyTwM3 RoLi4+SlLi4');
  await captureScreen(page, 'elements-couples');

  await tap(page, /^5\. SyTwW4/);
  await tapInDialog(page, 'Man’s level 2', 'radio');
  await captureScreen(page, 'elements-sheet-partner-levels');
  await tap(page, 'Done');
  await tap(page, /^3\. CR-RFO3/);
  await captureScreen(page, 'elements-sheet-step');
  await tap(page, 'Done');

  await tap(page, 'Back');
  await createProgram(page, { name: 'Solo free dance', discipline: 'UK solo dance' });
  await openPane(page, 'Elements');
  await typeCodes(page, 'DSp3 CiSt2 ChSl LFO3 OFT2');
  await tap(page, /^1\. DSp3/);
  await captureScreen(page, 'elements-sheet-add-value');
  await fillInSheet(page, 'Base value at level 3', '4,25');
  await tap(page, 'Done');
  await captureScreen(page, 'elements-solo');
});
