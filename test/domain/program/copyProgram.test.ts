import { copyProgram } from '../../../src/domain/program/copyProgram';
import { buildProgram } from '../../builders/programBuilders';

const getCopyName = (name) => copyProgram(buildProgram({ name }), () => 'id', '2027-03-15T12:00:00.000Z').name;

test('a copy is named after its original', () => {
  expect(getCopyName('Short')).toBe('Short copy');
});

test('the name of a copy stays within 60 characters', () => {
  expect(getCopyName('n'.repeat(60))).toBe(`${'n'.repeat(55)} copy`);
});

test('truncating the name leaves no half of an emoji', () => {
  expect(getCopyName(`${'n'.repeat(54)}🎵`)).toBe(`${'n'.repeat(54)} copy`);
});
