import { createExcerpt, findMatchingNote } from '../../../src/domain/log/search';

test('quotes the note that contains the most terms', () => {
  expect(findMatchingNote(['Axel', 'Double Axel landed', 'Landed'], ['axel', 'landed'])).toBe('Double Axel landed');
});

test('marks a matching word in its original spelling', () => {
  const matchingWords = createExcerpt('Two Chassés, then a mohawk', ['chasse']).filter((word) => word.isMatch);

  expect(matchingWords.map((word) => word.text)).toEqual(['Chassés,']);
});

test('starts the excerpt of a long note shortly before its match', () => {
  const excerpt = createExcerpt('one two three four five six seven Axel eight', ['axel']);

  expect(excerpt.map((word) => word.text).join(' ')).toBe('… four five six seven Axel eight');
});
