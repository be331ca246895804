import { parseTempo } from '../../../src/domain/metronome/parseTempo';

test.each([
  ['120', 120],
  [' 096 ', 96],
  ['104 BPM', 104],
  ['104bpm ', 104],
  ['96,5', 97],
  ['96.4', 96],
  ['250.4', 250],
])('reads %p as %d without a notice', (text, tempoBpm) => {
  expect(parseTempo(text)).toEqual({ tempoBpm, notice: null });
});

test('clamps a fast tempo and says so', () => {
  expect(parseTempo('300')).toEqual({ tempoBpm: 250, notice: 'Tempo set to 250 BPM, the fastest available' });
});

test('clamps a slow tempo and says so', () => {
  expect(parseTempo('0')).toEqual({ tempoBpm: 60, notice: 'Tempo set to 60 BPM, the slowest available' });
});

test.each(['', 'fast', '1e2', '12 0'])('refuses %p with an example', (text) => {
  expect(() => parseTempo(text)).toThrow('Enter a number, such as 120');
});
