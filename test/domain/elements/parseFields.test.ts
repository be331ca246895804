import { parseBaseValue, parseNote } from '../../../src/domain/elements/parseFields';

test.each([
  ['3.5', '3.50'],
  [' 3,5 ', '3.50'],
  ['0', '0.00'],
  ['  ', null],
])('parses the base value %j as %j', (text, expected) => {
  expect(parseBaseValue(text)).toBe(expected);
});

test.each([
  ['100', 'Enter a base value up to 99.99'],
  ['3.256', 'Use up to two decimal places'],
  ['-1', 'cannot be negative'],
  ['three', 'Enter a number, such as 3.50'],
])('refuses the base value %j', (text, expectedMessage) => {
  expect(() => parseBaseValue(text)).toThrow(expectedMessage);
});

test('accepts a note of 10,000 characters', () => {
  expect(parseNote('a'.repeat(10_000))).toHaveLength(10_000);
});

test('names the excess of a longer note', () => {
  expect(() => parseNote('a'.repeat(10_002))).toThrow(
    'A note holds up to 10,000 characters. Shorten it by 2 characters',
  );
});
