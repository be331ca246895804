import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listWorkletFaults } from '../harness/workletFaults';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

test('every worklet captures only what the UI runtime can use', () => {
  const filePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => path.join(SOURCE_DIRECTORY, fileName))
    .filter((filePath) => /worklet|reanimated|gesture-handler/.test(readFileSync(filePath, 'utf8')));

  expect(filePaths).not.toHaveLength(0);
  expect(filePaths.flatMap(listWorkletFaults)).toEqual([]);
});

describe('listWorkletFaults', () => {
  let directory;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'rinktrace-worklets-'));
    writeFileSync(path.join(directory, 'module.ts'), 'export function getValue() {}');
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  test.each([
    ['getValue is not a worklet', `import { getValue } from './module'; useDerivedValue(() => getValue());`],
    [
      'second is declared after the worklet',
      `function first() { 'worklet'; second(); } function second() { 'worklet'; }`,
    ],
    ['LIMIT is used in a default parameter', `const LIMIT = 1; function getLimit(limit = LIMIT) { 'worklet'; }`],
  ])('reports that %s', (fault, source) => {
    const filePath = path.join(directory, 'example.ts');
    writeFileSync(filePath, source);

    expect(listWorkletFaults(filePath)).toEqual([`example.ts: ${fault}`]);
  });
});
