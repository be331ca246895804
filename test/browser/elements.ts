import { createProgram, openPane, openPreview } from './preview';

export async function typeCodes(page, text) {
  const field = page.getByRole('textbox', { name: 'Type codes' });
  await field.fill(text);
  await field.press('Enter');
}

/** Opens the preview on the Elements pane of a new, empty program. */
export async function openNewElementsPane(page, name, discipline = 'Singles') {
  await openPreview(page, 'empty');
  await createProgram(page, { name, discipline });
  await openPane(page, 'Elements');
}
