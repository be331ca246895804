import {
  getDialOffset,
  getDraggedFraction,
  getFractionTempo,
  getTempoFraction,
  isOnDialArc,
} from '../../../src/domain/metronome/dial';

test.each([60, 61, 138, 155, 249, 250])('reads a touch on the thumb at %d BPM as that tempo', (tempoBpm) => {
  const offset = getDialOffset(getTempoFraction(tempoBpm), 100);

  expect(getFractionTempo(getDraggedFraction(offset, null))).toBe(tempoBpm);
});

test('stays at the maximum when a drag crosses the gap clockwise', () => {
  expect(getDraggedFraction({ x: -80, y: 60 }, 1)).toBe(1);
});

test('stays at the minimum when a drag crosses the gap anticlockwise', () => {
  expect(getDraggedFraction({ x: 80, y: 60 }, 0)).toBe(0);
});

test.each([
  ['the top of the arc', { x: 0, y: -110 }, true],
  ['the thumb just beyond an end', { x: 60, y: 80 }, true],
  ['the centre', { x: 5, y: 5 }, false],
  ['the gap', { x: 0, y: 100 }, false],
  ['a corner', { x: 110, y: -110 }, false],
])('isOnDialArc at %s', (_name, offset, expected) => {
  expect(isOnDialArc(offset, 100, 22)).toBe(expected);
});
