/** Replaces the text of the field with the exact accessible `name`. */
export async function fillField(page, name, text) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}
