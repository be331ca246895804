import { formatRange } from '../../../src/domain/log/calendar';
import { formatDuration } from '../../../src/domain/log/duration';

test.each([
  [0, '0 min'],
  [45, '45 min'],
  [180, '3 h'],
  [125, '2 h 05'],
  [150, '2 h 30'],
])('formats %i minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  ['2027-02-01', '2027-02-28', 'February 2027'],
  ['2027-01-01', '2027-12-31', '2027'],
  ['2027-03-15', '2027-03-15', '15 Mar'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan'],
])('formats the range %s to %s as "%s"', (firstDate, lastDate, expected) => {
  expect(formatRange({ firstDate, lastDate }, '2027-03-15')).toBe(expected);
});
