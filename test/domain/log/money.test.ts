import fc from 'fast-check';

import { formatMoney, parseCost } from '../../../src/domain/log/money';

test.each(['7.5', '7,50', '£7.50', ' £ 7.50 ', '7,50 €', '￡７．５０'])('reads the cost "%s" as 7.50', (text) => {
  expect(parseCost(text, '£')).toBe('7.50');
});

test('accepts the chosen currency symbol in any case', () => {
  expect(parseCost('chf 7.50', 'CHF')).toBe('7.50');
});

test('reads a blank cost as null', () => {
  expect(parseCost('  ', '£')).toBeNull();
});

test.each([
  ['-£5', 'cannot be negative'],
  ['£-5', 'cannot be negative'],
  ['NaN', 'Enter a number, such as 7.50'],
  ['£', 'Enter a number, such as 7.50'],
  ['£1,234', 'could mean 1234 or 1.234'],
  ['7.505', 'at most two decimal places'],
  ['1.500', 'at most two decimal places'],
  ['1,000,000', 'under a million'],
  ['1000000', 'under a million'],
])('refuses the cost "%s" with "%s"', (text, message) => {
  expect(() => parseCost(text, '£')).toThrow(message);
});

test.each([
  ['1234.5', '£', '£1,234.50'],
  ['6.255', '£', '£6.26'],
  ['7.5', 'kr.', 'kr.\u00a07.50'],
  ['7.5', 'CHF', 'CHF\u00a07.50'],
])('formats %s with %s as %s', (amount, currencySymbol, expected) => {
  expect(formatMoney(amount, currencySymbol)).toBe(expected);
});

test('reads back every amount that it formats', () => {
  fc.assert(
    fc.property(fc.nat(999_999), fc.nat(99), (pounds, pence) => {
      const cost = `${pounds}.${String(pence).padStart(2, '0')}`;
      expect(parseCost(formatMoney(cost, '£'), '£')).toBe(cost);
    }),
  );
});
