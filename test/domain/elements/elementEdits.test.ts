import { catalog } from '../../../src/data/catalog';
import { setBaseValue, setGoe, setSecondHalf, updateElement } from '../../../src/domain/elements/elementEdits';
import { buildTypedProgram } from '../../builders/elementBuilders';

test.each([
  ['simple', [0, 3, 0]],
  ['isu', [3, 3, 0]],
] as const)('under %s rules, grading the second jump of a combination gives %j', (scoringRules, expectedGrades) => {
  const program = buildTypedProgram('3Lz+3T 2A', { scoringRules });

  expect(setGoe(program, program.elements[1].id, 3).elements.map(({ goe }) => goe)).toEqual(expectedGrades);
});

test('removes the second-half bonus from every member', () => {
  const program = buildTypedProgram('3Lz+3T x');

  const { elements } = setSecondHalf(program, program.elements[1].id, false);

  expect(elements.map(({ isSecondHalf }) => isSecondHalf)).toEqual([false, false]);
});

test('refuses a call that the code does not have', () => {
  const program = buildTypedProgram('3T');

  expect(() => updateElement(catalog, program, program.elements[0].id, { edgeCall: 'e' })).toThrow('cannot take');
});

test('overrides one level and keeps the override of another', () => {
  const program = buildTypedProgram('FCSp4', {}, { 0: { baseValueOverrides: { 3: '2.00' } } });

  const [element] = setBaseValue(catalog, program, program.elements[0].id, 4, '2.50').elements;

  expect(element.baseValueOverrides).toEqual({ 3: '2.00', 4: '2.50' });
});

test('removes an override for a null baseValue', () => {
  const program = buildTypedProgram('2A', {}, { 0: { baseValueOverrides: { none: '4.00' } } });

  expect(setBaseValue(catalog, program, program.elements[0].id, null, null).elements[0].baseValueOverrides).toEqual({});
});
