import { moveEntry } from '../../../src/domain/elements/moveEntry';
import { buildTypedProgram, formatProgram } from '../../builders/elementBuilders';

function buildCouplesProgram() {
  return buildTypedProgram(
    'LFO RFI LBO RBO LFI',
    { discipline: 'couples_dance' },
    { 0: { partner: 'man' }, 1: { partner: 'lady' }, 3: { partner: 'lady' }, 4: { partner: 'man' } },
  );
}

test('moves a group down with all its members', () => {
  const program = buildTypedProgram('3Lz+3T 2A 3F');

  expect(formatProgram(moveEntry(program, program.elements[0].id, 2, 'both'))).toBe('2A 3F 3Lz+3T');
});

test.each([
  ['down', 0, 1, '3Lz+3T 2A 3F'],
  ['up', 3, 1, '2A 3F 3Lz+3T'],
])('moves an element %s past a whole group', (_direction, elementIndex, targetIndex, expected) => {
  const program = buildTypedProgram('2A 3Lz+3T 3F');

  expect(formatProgram(moveEntry(program, program.elements[elementIndex].id, targetIndex, 'both'))).toBe(expected);
});

test.each([-1, 0, 2])('returns the same program for targetIndex %i of the first of two entries', (targetIndex) => {
  const program = buildTypedProgram('2A 3F');

  expect(moveEntry(program, program.elements[0].id, targetIndex, 'both')).toBe(program);
});

test("counts targetIndex among one partner's entries", () => {
  const program = buildCouplesProgram();

  expect(formatProgram(moveEntry(program, program.elements[0].id, 2, 'man'), 'man')).toBe('LBO LFI LFO');
});

test("keeps the hidden partner's order", () => {
  const program = buildCouplesProgram();

  expect(formatProgram(moveEntry(program, program.elements[0].id, 2, 'man'), 'lady')).toBe('RFI LBO RBO');
});
