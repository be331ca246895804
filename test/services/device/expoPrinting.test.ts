import { printToFileAsync } from 'expo-print';

import { createExpoPrinting } from '../../../src/services/device/expoPrinting';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })) }));

const html = '<p>Short</p>';

test('resolves to the URI of the PDF', async () => {
  expect(await createExpoPrinting().printToPdf(html)).toBe('file:///cache/Print/1.pdf');
});

test.each([
  ['A4 instead of US Letter', { html, width: 595, height: 842 }],
  ['the margins that iOS does not read from CSS', { margins: { top: 35, right: 35, bottom: 35, left: 35 } }],
  ["text that ignores Android's font scale", { textZoom: 100 }],
])('requests %s', async (_description, expectedOptions) => {
  await createExpoPrinting().printToPdf(html);

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedOptions));
});
