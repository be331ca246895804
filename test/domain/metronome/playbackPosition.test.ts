import { advancePosition, suppressJitter } from '../../../src/domain/metronome/playbackPosition';

const LOOP = { durationMs: 60_000, isLooping: true };
const SINGLE_PLAY = { durationMs: 60_000, isLooping: false };

test('wraps with a loop', () => {
  expect(advancePosition(59_990, 16, LOOP)).toBe(6);
});

test('stops at the end of a track that does not loop', () => {
  expect(advancePosition(59_990, 16, SINGLE_PLAY)).toBe(60_000);
});

test('follows an estimate that is ahead', () => {
  expect(suppressJitter(1000, 1016, LOOP)).toBe(1016);
});

test('holds while a poll is slightly behind', () => {
  expect(suppressJitter(1005, 980, SINGLE_PLAY)).toBe(1005);
});

test('holds while a poll is slightly behind across the loop point', () => {
  expect(suppressJitter(5, 59_980, LOOP)).toBe(5);
});

test('follows the estimate over the loop point', () => {
  expect(suppressJitter(59_990, 6, LOOP)).toBe(6);
});

test('follows a backward seek', () => {
  expect(suppressJitter(30_000, 10_000, SINGLE_PLAY)).toBe(10_000);
});
