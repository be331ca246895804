import { appendTap, calculateTapTempo } from '../../../src/domain/metronome/tapTempo';

function getTappedTempo(timesMs) {
  return calculateTapTempo(timesMs.reduce((taps, timeMs) => appendTap(taps, timeMs), []));
}

test('has no tempo after three taps', () => {
  expect(getTappedTempo([0, 500, 1000])).toBeNull();
});

test('has a tempo after four taps', () => {
  expect(getTappedTempo([0, 500, 1000, 1500])).toBe(120);
});

test('averages the intervals rather than their tempos', () => {
  expect(getTappedTempo([0, 250, 1000, 1500])).toBe(120);
});

test('rounds to the nearest whole tempo', () => {
  expect(getTappedTempo([0, 435, 870, 1305])).toBe(138);
});

test('uses exactly the last eight taps', () => {
  expect(getTappedTempo([0, 1900, 3100, 3600, 4100, 4600, 5100, 5600, 6100])).toBe(100);
});

test('leaves a gap over two seconds out of the mean', () => {
  expect(getTappedTempo([0, 500, 1000, 3001, 3501])).toBe(120);
});

test('counts a gap of exactly two seconds', () => {
  expect(getTappedTempo([0, 2000, 4000, 6000])).toBe(30);
});

test('has no tempo when every gap is too long', () => {
  expect(getTappedTempo([0, 3000, 6000, 9000])).toBeNull();
});

test('has no tempo when all taps share one time', () => {
  expect(getTappedTempo([7, 7, 7, 7])).toBeNull();
});
