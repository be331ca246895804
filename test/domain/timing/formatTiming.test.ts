import { formatBarAndBeat, formatLength, formatStartTime } from '../../../src/domain/timing/formatTiming';

test.each([
  [0, '0:00.0'],
  [16_240, '0:16.2'],
  [59_960, '1:00.0'],
  [754_100, '12:34.1'],
])('formatStartTime formats %d ms as %s', (startMs, expected) => {
  expect(formatStartTime(startMs)).toBe(expected);
});

test.each([
  [0, '4/4', 'Bar 1, beat 1'],
  [17.5, '4/4', 'Bar 5, beat 2½'],
  [3, '3/4', 'Bar 2, beat 1'],
  [3.5, '2/4', 'Bar 2, beat 2½'],
] as const)('formatBarAndBeat formats beat %d in %s as %s', (startBeat, signature, expected) => {
  expect(formatBarAndBeat(startBeat, signature)).toBe(expected);
});

test.each([
  [0.5, '½ beat'],
  [1, '1 beat'],
  [1.5, '1½ beats'],
])('formatLength formats %d as %s', (lengthBeats, expected) => {
  expect(formatLength(lengthBeats)).toBe(expected);
});
