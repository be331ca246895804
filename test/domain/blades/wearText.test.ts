import { formatHours, formatRemainingTime } from '../../../src/domain/blades/wearText';

test.each([
  [0, '0.0'],
  [750, '12.5'],
  [899, '14.9'],
  [900, '15.0'],
])('formats %i minutes as %s hours, rounding down', (minutes, expectedText) => {
  expect(formatHours(minutes)).toBe(expectedText);
});

test.each([
  [150, '2 h 30 left'],
  [0, 'Due now'],
  [-20, '20 min overdue'],
])('formats %i remaining minutes as "%s"', (remainingMinutes, expectedText) => {
  expect(formatRemainingTime({ remainingMinutes })).toBe(expectedText);
});
