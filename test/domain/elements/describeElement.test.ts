import { catalog } from '../../../src/data/catalog';
import { describeElement } from '../../../src/domain/elements/describeElement';
import type { Discipline, ProgramElement } from '../../../src/domain/program/types';
import { scoreProgram } from '../../../src/domain/scoring/scoreProgram';
import { buildTypedProgram } from '../../builders/elementBuilders';

function describeCode(notation: string, discipline: Discipline = 'single', changes: Partial<ProgramElement> = {}) {
  const [element] = buildTypedProgram(notation, { discipline }, { 0: changes }).elements;
  const score = scoreProgram(catalog, [element], 'simple').elementScores.get(element.id);
  return describeElement(catalog, element, discipline, score, element.goe);
}

test.each([
  ['FCSp4', 'single', 'FCSp', 'L4'],
  ['FCSpB', 'single', 'FCSp', 'B'],
  ['3Lze<+REP x', 'single', '3Lze<+REP x', null],
  ['ChSq', 'single', 'ChSq1', null],
  ['SyTwW4+SyTwM3', 'couples_dance', 'SyTwW4+SyTwM3', null],
] as const)('shows %s in %s with the title %s and the tag %s', (notation, discipline, title, tag) => {
  expect(describeCode(notation, discipline)).toMatchObject({ title, tag });
});

test("tags one partner's step", () => {
  expect(describeCode('LFO', 'couples_dance', { partner: 'lady' }).tag).toBe('Lady');
});

test('marks an overridden value', () => {
  expect(describeCode('2A', 'single', { baseValueOverrides: { none: '4.00' } }).valueSource).toBe('Own value');
});

test('marks a couples value in solo dance', () => {
  expect(describeCode('ChSl', 'solo_dance_uk').valueSource).toBe('Couples value');
});

test('speaks the grade and score', () => {
  expect(describeCode('3Lz', 'single', { goe: 2 }).spokenText).toBe('3Lz, Triple Lutz, GOE +2, 7.08');
});

test('speaks no grade for an unscored step', () => {
  expect(describeCode('LFO', 'solo_dance_uk').spokenText).not.toContain('GOE');
});
