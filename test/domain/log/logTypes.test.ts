import { parseTypeName, sortTypes } from '../../../src/domain/log/logTypes';

const TYPES = [
  { name: 'Public', lastUsedAt: null, sortIndex: 0 },
  { name: 'patch', lastUsedAt: '2027-01-01T07:00:00.000Z', sortIndex: 1 },
  { name: 'Étude', lastUsedAt: null, sortIndex: 2 },
  { name: 'Lesson', lastUsedAt: '2027-02-01T07:00:00.000Z', sortIndex: 3 },
];

test.each([
  ['recent', ['Lesson', 'patch', 'Public', 'Étude']],
  ['alphabetical', ['Étude', 'Lesson', 'patch', 'Public']],
  ['unordered', ['Public', 'patch', 'Étude', 'Lesson']],
])('sorts types in %s order', (order, expectedNames) => {
  expect(sortTypes([...TYPES].reverse(), order).map((type) => type.name)).toEqual(expectedNames);
});

test('tidies the spaces of a name', () => {
  expect(parseTypeName('  Test   day ', TYPES)).toBe('Test day');
});

test.each([
  ['  ', 'Enter a name'],
  [' PUBLIC ', 'You already have “Public”'],
  ['x'.repeat(61), 'Use at most 60 characters'],
])('refuses the name "%s" with "%s"', (text, message) => {
  expect(() => parseTypeName(text, TYPES)).toThrow(message);
});
