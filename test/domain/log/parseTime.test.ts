import { parseTime } from '../../../src/domain/log/parseTime';

test.each([
  ['7', '07:00'],
  ['19', '19:00'],
  ['730', '07:30'],
  ['0730', '07:30'],
  ['130', '01:30'],
  ['1230', '12:30'],
  ['7.30', '07:30'],
  ['7,30', '07:30'],
  [' 7 30 ', '07:30'],
  ['7:30 pm', '19:30'],
  ['7PM', '19:00'],
  ['7.30 p.m.', '19:30'],
  ['19:30 pm', '19:30'],
  ['12 am', '00:00'],
  ['12:15pm', '12:15'],
])('reads the time "%s" as %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test.each(['', '24:00', '7:60', '73', '7.5', '19:30 am', '12345', 'noon'])('rejects the time "%s"', (text) => {
  expect(parseTime(text)).toBeNull();
});
