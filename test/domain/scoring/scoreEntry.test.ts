import Decimal from 'decimal.js';

import { catalog } from '../../../src/data/catalog';
import { formatScore } from '../../../src/domain/scoring/formatScore';
import { scoreEntry } from '../../../src/domain/scoring/scoreEntry';
import { SCORING_RULES } from '../../../src/domain/program/types';
import { parseNotation } from '../../builders/notationBuilders';

/** Scores `notation`, giving its members the GOEs in `grades`. */
function scoreNotation(rules, notation, grades, { discipline = 'single', ...fields } = {}) {
  const members = parseNotation(notation, discipline).map((member, index) => ({
    ...member,
    goe: grades[index],
    ...fields,
  }));
  return scoreEntry(catalog, members, rules);
}

const getScoreText = (...parameters) => formatScore(scoreNotation(...parameters).score);
const DANCE = { discipline: 'couples_dance' };

describe('simple rules', () => {
  test.each([
    ['a grade is worth 10 % of the base value', '3Lz', [2], '7.08'],
    ['a combination is the sum of its jumps', '3Lz+3T', [2, 0], '11.28'],
    ['each jump of a combination keeps its own grade', '3Lz+3T', [2, -1], '10.86'],
    ['a sequence is 80 % of the base values plus the best jump’s GOE', '3T+2A+SEQ', [2, 0], '6.84'],
    ['a sequence ignores the grade of a lower jump', '2A+3T+SEQ', [-5, 2], '6.84'],
    ['a half rounds up, once', 'CCoSp2V', [-1], '2.03'],
    ['a choreographic element takes the 10 % step', 'ChSq1', [2], '4.20'],
    ['the second-half bonus and the GOE are rounded together', '3F< x', [1], '5.09'],
  ])('%s', (_title, notation, grades, expectedScore) => {
    expect(getScoreText('simple', notation, grades)).toBe(expectedScore);
  });

  test('a combination lift is the sum of its lifts', () => {
    expect(getScoreText('simple', 'RoLi4+SlLi4', [2, 0], DANCE)).toBe('11.99');
  });

  test('an element with two levels takes 10 % of both partners’ values', () => {
    expect(getScoreText('simple', 'SyTwW4+SyTwM3', [1], DANCE)).toBe('7.12');
  });
});

describe('ISU rules', () => {
  test.each([
    ['a combination takes the step of its best jump', '3Lz+3T', [3, 3], '11.87'],
    ['a group takes the grade of its highest-valued member', '2A+3T', [-5, 1], '7.92'],
    ['the first member gives the grade on a tie', '3T+3T', [1, -5], '8.82'],
    ['the best jump is chosen after calls', '3Lz<<+3T', [-5, 1], '6.72'],
    ['a sequence has no 0.8 factor', '3Lo+2A+2A+SEQ', [0, 0, 0], '11.50'],
    ['a choreographic element has its own step', 'ChSq1', [2], '4.50'],
    ['GOE points round half away from zero before they are added', 'CCoSp2V', [-1], '2.02'],
    ['the second-half bonus of a combination is rounded once', '3F<+2T< x', [0, 0], '5.81'],
  ])('%s', (_title, notation, grades, expectedScore) => {
    expect(getScoreText('isu', notation, grades)).toBe(expectedScore);
  });

  test.each([
    ['a dance element has its own step', 'CuLi4', [2], '6.41'],
    ['a combination lift adds the points of both lifts', 'RoLi4+SlLi4', [3, 3], '13.78'],
    ['a combination lift has one grade', 'RoLi4+SlLi4', [3, -5], '13.78'],
    ['each partner’s points are rounded separately', 'SyTwW4+SyTwM3', [2], '7.93'],
    ['a negative grade can have a smaller step', 'ChLi1', [-2], '0.66'],
  ])('%s', (_title, notation, grades, expectedScore) => {
    expect(getScoreText('isu', notation, grades, DANCE)).toBe(expectedScore);
  });

  test('every member reports the group’s grade', () => {
    const { elementScores } = scoreNotation('isu', '2A+3T', [-5, 1]);

    expect(elementScores.map(({ goe }) => goe)).toEqual([1, 1]);
  });
});

describe.each(SCORING_RULES)('calls, bonuses and overrides under %s rules', (rules) => {
  test.each([
    ['3Lzq', '5.90'],
    ['3Lz!', '5.90'],
    ['3Lz<', '4.72'],
    ['3Lz!<', '4.72'],
    ['3Lz<<', '2.10'],
    ['3Lze', '4.72'],
    ['3Lzeq', '4.72'],
    ['3Lze<', '3.54'],
    ['3Lze<<', '1.68'],
    ['CCoSp4V', '3.15'],
    ['2Lz+REP x', '1.85'],
  ])('%s has a base value of %s', (notation, expectedBaseValue) => {
    expect(formatScore(scoreNotation(rules, notation, [0]).baseValue)).toBe(expectedBaseValue);
  });

  test('an Euler adds nothing', () => {
    expect(getScoreText(rules, '3Lz+Eu+3S', [0, 0, 0])).toBe('10.20');
  });

  test('the second-half bonus leaves the GOE points unchanged', () => {
    expect(getScoreText(rules, '2A x', [-5])).toBe('1.98');
  });

  test('a repeat leaves the GOE points unchanged', () => {
    expect(getScoreText(rules, '3Lo+REP', [-3])).toBe('2.45');
  });

  test('an override takes a 10 % step', () => {
    expect(getScoreText(rules, 'ChSq1', [2], { baseValueOverrides: { 1: '3.00' } })).toBe('3.60');
  });

  test('an override applies only at its own level', () => {
    expect(getScoreText(rules, 'StSq4', [0], { baseValueOverrides: { 3: '9.00' } })).toBe('4.10');
  });

  test('an override replaces the value after calls', () => {
    expect(getScoreText(rules, '3Lz<', [0], { baseValueOverrides: { none: '5.00' } })).toBe('5.00');
  });

  test('an override serves only the partner at that level', () => {
    expect(getScoreText(rules, 'SyTwW4+SyTwM3', [0], { ...DANCE, baseValueOverrides: { 3: '1' } })).toBe('4.42');
  });

  test('an overridden element is marked', () => {
    const { elementScores } = scoreNotation(rules, '2A', [0], { baseValueOverrides: { none: '3' } });

    expect(elementScores[0].isOverridden).toBe(true);
  });

  test('a solo element without a value scores nothing', () => {
    expect(getScoreText(rules, 'SoTw3', [5], { discipline: 'solo_dance_uk' })).toBe('0.00');
  });

  test('the members’ shares add up to the entry’s score', () => {
    const { score, elementScores } = scoreNotation(rules, '3F<+2T<+2A<+SEQ x', [1, 0, 0]);

    expect(Decimal.sum(...elementScores.map((share) => share.score))).toEqual(score);
  });
});
