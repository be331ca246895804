import { catalog } from '../../../src/data/catalog';
import { formatScore } from '../../../src/domain/scoring/formatScore';
import { scoreProgram } from '../../../src/domain/scoring/scoreProgram';
import { parseNotation } from '../../builders/notationBuilders';

const getTotalText = (elements, rules = 'simple') => formatScore(scoreProgram(catalog, elements, rules).score);

test('an empty program scores 0.00', () => {
  expect(getTotalText([])).toBe('0.00');
});

test('totals base value, GOE points and score', () => {
  const elements = parseNotation('3Lz, FCSp4').map((element) => ({ ...element, goe: 2 }));

  const { baseValue, goePoints, score } = scoreProgram(catalog, elements, 'simple');

  expect([baseValue, goePoints, score].map(formatScore)).toEqual(['9.70', '1.94', '11.64']);
});

test('gives an unscored step no score', () => {
  const [step] = parseNotation('LFO-Spiral');

  expect(scoreProgram(catalog, [step], 'simple').elementScores.has(step.id)).toBe(false);
});

test('counts the elements that lack a value', () => {
  const [twizzles, ...otherElements] = parseNotation('SoTw2, DSp3, CiSt1, ChSl1, LFO', 'solo_dance_uk');
  const elements = [{ ...twizzles, baseValueOverrides: { 2: '3.00' } }, ...otherElements];

  expect(scoreProgram(catalog, elements, 'isu').missingValueCount).toBe(2);
});

test('scores the same elements separately under each rule set', () => {
  const elements = parseNotation('3Lo+2A+2A+SEQ');

  expect([getTotalText(elements, 'simple'), getTotalText(elements, 'isu')]).toEqual(['9.20', '11.50']);
});

test('rescores a group when a later member changes', () => {
  const [lutz, toeLoop] = parseNotation('3Lz+3T');
  getTotalText([lutz, toeLoop]);

  expect(getTotalText([lutz, { ...toeLoop, goe: 1 }])).toBe('10.52');
});

test('rescores a group when it loses its last member', () => {
  const elements = parseNotation('3Lz+3T+2T');
  getTotalText(elements);

  expect(getTotalText(elements.slice(0, 2))).toBe('10.10');
});

test('reuses the score object of an unchanged entry', () => {
  const [lutz, axel] = parseNotation('3Lz, 2A');
  const previousScore = scoreProgram(catalog, [lutz, axel], 'simple');

  const nextScore = scoreProgram(catalog, [{ ...lutz, goe: 1 }, axel], 'simple');

  expect(nextScore.entryScores.get(axel.id)).toBe(previousScore.entryScores.get(axel.id));
});
