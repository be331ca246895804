import { parseBars, parseBeatInBar, parseLengthBeats } from '../../../src/domain/timing/parseTiming';

test.each(['1.5', ' 1,5 ', '1½', '1 ½', '1 1/2', '1.50'])('parseLengthBeats reads "%s" as 1.5', (text) => {
  expect(parseLengthBeats(text)).toBe(1.5);
});

test.each([
  ['1.25', 'Use whole or half beats'],
  ['0', 'Enter ½ to 256'],
  ['-2', 'cannot be negative'],
  ['11/2', 'Enter a number'],
  ['', 'Enter a number'],
])('parseLengthBeats refuses "%s" and names the cause', (text, message) => {
  expect(() => parseLengthBeats(text)).toThrow(message);
});

test('parseBeatInBar refuses a beat that the signature does not have', () => {
  expect(() => parseBeatInBar('4', '3/4')).toThrow('Enter 1 to 3½');
});

test.each(['0', '2.5', '301'])('parseBars refuses "%s" and names the range', (text) => {
  expect(() => parseBars(text)).toThrow('Enter a whole number from 1 to 300');
});
