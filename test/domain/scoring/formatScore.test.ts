import Decimal from 'decimal.js';

import { formatGoe, formatLevel, formatSignedScore } from '../../../src/domain/scoring/formatScore';

test.each([
  ['4.1', '+4.10'],
  ['-0.59', '−0.59'],
  ['-0', '0.00'],
])('formats %s points as %s', (points, expectedText) => {
  expect(formatSignedScore(new Decimal(points))).toBe(expectedText);
});

test('signs every grade except zero', () => {
  expect([-1, 0, 2].map(formatGoe)).toEqual(['−1', '0', '+2']);
});

test('shows level 0 as B', () => {
  expect([0, 4].map(formatLevel)).toEqual(['B', '4']);
});
