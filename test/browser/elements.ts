import { fillField } from './fields';
import { createProgram, openPane, openPreview } from './preview';

export async function typeCodes(page, text) {
  await fillField(page, 'Type codes', text);
  await page.getByRole('button', { name: 'Add typed codes' }).click();
}

/** Opens the preview on the Elements pane of a new, empty program. */
export async function openNewElementsPane(page, name, discipline = 'Singles') {
  await openPreview(page, 'empty');
  await createProgram(page, { name, discipline });
  await openPane(page, 'Elements');
}
