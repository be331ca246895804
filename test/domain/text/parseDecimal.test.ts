import { parseDecimal } from '../../../src/domain/text/parseDecimal';

test.each([
  ['7.5', '7.5'],
  [' 7,50 ', '7.5'],
  ['.5', '0.5'],
  ['7.', '7'],
  ['0,125', '0.125'],
  ['1,234.50', '1234.5'],
  ['1.234,50', '1234.5'],
  ['1,234,567', '1234567'],
])('reads "%s" as %s', (text, expected) => {
  expect(parseDecimal(text).toString()).toBe(expected);
});

test.each(['', 'NaN', 'Infinity', '1e3', '0x10', '7.5.1', '7 5', '.'])('refuses "%s" as not a number', (text) => {
  expect(() => parseDecimal(text)).toThrow('Enter a number, such as 7.5');
});

test.each(['-5', '− 5', '-.5'])('refuses "%s" as negative', (text) => {
  expect(() => parseDecimal(text)).toThrow('cannot be negative');
});

test('names both readings of an ambiguous comma', () => {
  expect(() => parseDecimal('1,234')).toThrow('“1,234” could mean 1234 or 1.234');
});
