import { formatEditDate } from '../../../src/domain/program/formatEditDate';

test.each([
  ['today', new Date(2027, 2, 15, 0, 5)],
  ['yesterday', new Date(2027, 2, 14, 23, 55)],
  ['Tuesday', new Date(2027, 2, 9)],
  ['8 Mar', new Date(2027, 2, 8)],
  ['31 Dec 2026', new Date(2026, 11, 31)],
])('on Monday 15 March 2027, describes an edit as "%s"', (expectedText, editedAt) => {
  expect(formatEditDate(editedAt, new Date(2027, 2, 15, 12))).toBe(expectedText);
});
