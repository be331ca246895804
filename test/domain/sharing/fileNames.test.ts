import fc from 'fast-check';

import { createProgramFileName } from '../../../src/domain/sharing/fileNames';

test.each([
  ['Short', 'Short (Rinktrace).pdf'],
  ['Boléro 白鳥', 'Boléro 白鳥 (Rinktrace).pdf'],
  ['Free 2026/27 [v2]', 'Free 2026 27 v2 (Rinktrace).pdf'],
  ['../../database', 'database (Rinktrace).pdf'],
  ['⛸⛸', 'Program (Rinktrace).pdf'],
  ['Gala ⛸\ufe0f', 'Gala (Rinktrace).pdf'],
])('names the file of %s', (programName, expectedFileName) => {
  expect(createProgramFileName(programName, 'pdf')).toBe(expectedFileName);
});

test('no program name puts a separator, a control character or URI syntax in the file name', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.oneof(fc.constantFrom(...'/\\:*?"<>|#%[]^.\n\0'), fc.string({ unit: 'binary' })) }),
      (name) => {
        expect(createProgramFileName(name, 'json')).toMatch(/^[^/\\:*?"<>|#%[\]^.\n\0]+\.json$/);
      },
    ),
  );
});

test('the longest name stays within the file system’s 255 bytes', () => {
  expect(Buffer.byteLength(createProgramFileName('白'.repeat(60), 'json'))).toBeLessThanOrEqual(255);
});
