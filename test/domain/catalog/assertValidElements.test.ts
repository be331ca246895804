import { catalog } from '../../../src/data/catalog';
import { assertValidElements } from '../../../src/domain/catalog/assertValidElements';
import { createDefaultElement } from '../../../src/domain/catalog/codes';
import { DISCIPLINES } from '../../../src/domain/program/types';
import { buildElement } from '../../builders/programBuilders';

const COMBINATION = { groupId: 'group', groupKind: 'combo' };

function createCheck(fieldsList, discipline = 'single') {
  return () => assertValidElements(catalog, fieldsList.map(buildElement), discipline);
}

test.each(DISCIPLINES)('accepts the default element of every %s code', (discipline) => {
  const codes = catalog.codes.filter((code) => code.disciplines.includes(discipline));
  const elements = codes.map((code) => createDefaultElement(code, code.id));

  expect(() => assertValidElements(catalog, elements, discipline)).not.toThrow();
});

test('accepts a step that belongs to one partner', () => {
  expect(createCheck([{ codeId: 'LFO', partner: 'man' }], 'couples_dance')).not.toThrow();
});

test.each([
  ['an unknown code', { codeId: '6A' }, 'single', '“6A” is not a code'],
  ['a code of another discipline', { codeId: '3Tw', level: 1 }, 'single', '3Tw is not a code for Singles'],
  ['a level on a jump', { level: 2 }, 'single', '2A does not have that level'],
  ['a spin without a level', { codeId: 'CSp' }, 'single', 'CSp does not have that level'],
  ['a level that the code lacks', { codeId: 'DW1Sq', level: 4 }, 'couples_dance', 'DW1Sq does not have that level'],
  ['twizzles without the man’s level', { codeId: 'SyTwW+SyTwM', level: 4 }, 'couples_dance', 'not have that level'],
  ['a man’s level on a spin', { codeId: 'DSp', level: 4, manLevel: 4 }, 'couples_dance', 'not have that level'],
  ['a GOE above 5', { goe: 6 }, 'single', 'from -5 to +5'],
  ['a fractional GOE', { goe: 0.5 }, 'single', 'whole number'],
  ['an edge call on an Axel', { edgeCall: 'e' }, 'single', '2A cannot take the call “e”'],
  ['V on a plain camel spin', { codeId: 'CSp', level: 1, hasVCall: true }, 'single', 'cannot take the call “V”'],
  ['a repeated spin', { codeId: 'CSp', level: 1, isRepeat: true }, 'single', 'CSp cannot be marked +REP'],
  ['a second-half jump in pairs', { isSecondHalf: true }, 'pairs', 'cannot take the second-half bonus'],
  ['a scored element for one partner', { partner: 'lady' }, 'pairs', '2A cannot belong to one partner'],
  ['a partner in solo dance', { codeId: 'LFO', partner: 'man' }, 'solo_dance_uk', 'cannot belong to one partner'],
  ['an override of a level that is absent', { baseValueOverrides: { 3: '2.00' } }, 'single', 'no such base value'],
  ['an override on a step', { codeId: 'Pivot', baseValueOverrides: { none: '1' } }, 'single', 'no such base value'],
  ['a negative override', { baseValueOverrides: { none: '-1' } }, 'single', 'from 0 to 99.99'],
])('refuses %s', (_title, fields, discipline, message) => {
  expect(createCheck([fields], discipline)).toThrow(message);
});

test.each([
  ['a group of one', [COMBINATION], 'needs at least 2 jumps'],
  ['a group with a gap', [COMBINATION, COMBINATION, {}, COMBINATION, COMBINATION], 'must stay together'],
  ['members that disagree on the kind', [COMBINATION, { ...COMBINATION, groupKind: 'sequence' }], 'must be one'],
  ['a kind without a group', [{ groupKind: 'combo' }], 'must be one'],
])('refuses %s', (_title, fieldsList, message) => {
  expect(createCheck(fieldsList)).toThrow(message);
});
