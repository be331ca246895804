import { checkProtocolRow, readProtocolRows } from '../../scripts/protocol';
import { catalog } from '../../src/data/catalog';

const HEADER = 'discipline,notation,base_value,second_half_bonus,judges_goe,panel_score';

/** Without the highest and the lowest grade, the judges give 0.59, 1.18 and 1.18 points: a mean of 0.98. */
const ROW = {
  discipline: 'single',
  notation: '3Lz+3T',
  base_value: '10.10',
  second_half_bonus: 'false',
  judges_goe: '5 1 2 2 -5',
  panel_score: '11.08',
};

const checkRow = (changes) => checkProtocolRow(catalog, { ...ROW, ...changes });

test('a row matches when its score is the base value plus the trimmed mean', () => {
  expect(checkRow({})).toBeNull();
});

test('applies the second-half column', () => {
  expect(checkRow({ second_half_bonus: 'TRUE', base_value: '11.11', panel_score: '12.09' })).toBeNull();
});

test('accepts decimal commas', () => {
  expect(checkRow({ base_value: '10,1', panel_score: '11,08' })).toBeNull();
});

test.each([
  ['another score', { panel_score: '11.09' }, 'score 11.08, published 11.09'],
  ['another base value', { base_value: '10.00' }, 'base value 10.10, published 10.00'],
  ['notation that does not parse', { notation: '3Lz+3T*' }, '“3T*” is not a code'],
  ['two elements', { notation: '3Lz 3T' }, 'notation must be one element, received 2'],
  ['an unscored step', { notation: 'Pivot' }, 'base value 0.00, published 10.10'],
  ['a grade out of range', { judges_goe: '1 2 6' }, 'judges_goe must be at least 3'],
  ['a figure that is not a number', { base_value: 'n/a' }, 'base_value must be a number such as 5.90, received "n/a"'],
])('reports %s as a mismatch', (_title, changes, expectedText) => {
  expect(checkRow(changes)).toContain(expectedText);
});

test('numbers a row by its line in the file', () => {
  const rows = readProtocolRows(`${HEADER}\n\nsingle,2A,3.30,false,0 0 0,3.30\n`);

  expect(rows).toMatchObject([{ lineNumber: 3, fields: { notation: '2A' } }]);
});

test('reads a semicolon-separated export with a byte order mark', () => {
  const rows = readProtocolRows(`\ufeff${HEADER.replaceAll(',', ';')}\r\nsingle;2A;3,30;false;0 0 0;3,30\r\n`);

  expect(rows).toMatchObject([{ fields: { discipline: 'single', base_value: '3,30' } }]);
});

test('names a missing column', () => {
  expect(() => readProtocolRows(`${HEADER.replace('notation,', '')}\n`)).toThrow('lacks the columns notation');
});

test('refuses a file without rows', () => {
  expect(() => readProtocolRows(HEADER)).toThrow('no rows');
});
