import { normalizeText } from '../../../src/domain/text/normalizeText';

test.each([
  ['  Boléro \n FINAL ', 'bolero final'],
  ['Tromsø', 'tromso'],
  ['Łódź', 'lodz'],
  ['Eisstraße', 'eisstrasse'],
  ['Coach’s note', "coach's note"],
])('folds %j to %j', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});
