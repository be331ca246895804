import fc from 'fast-check';

import { catalog } from '../../../src/data/catalog';
import { assertValidElements } from '../../../src/domain/catalog/assertValidElements';
import { getCode } from '../../../src/domain/catalog/codes';
import {
  addGroupMember,
  assertGroupHasCapacity,
  deleteElement,
  dissolveGroup,
  joinNextEntry,
  setGroupKind,
} from '../../../src/domain/elements/groupEdits';
import { moveEntry } from '../../../src/domain/elements/moveEntry';
import { listEntries } from '../../../src/domain/program/entries';
import type { Program } from '../../../src/domain/program/types';
import { RefusalError } from '../../../src/domain/RefusalError';
import { buildTypedProgram, formatProgram } from '../../builders/elementBuilders';
import { createTestId } from '../../builders/notationBuilders';

const PLACEMENT = {
  marker: { kind: 'free', point: { x: 0.2, y: 0.4 } },
  startMs: 1500,
  startBeat: 4,
  lengthBeats: 2,
} as const;

function addToFirstEntry(program: Program, codeId: string): Program {
  return addGroupMember(catalog, program, program.elements[0].id, getCode(catalog, codeId), createTestId);
}

function joinFirstEntries(program: Program): Program {
  return joinNextEntry(catalog, program, program.elements[0].id, createTestId);
}

describe('addGroupMember', () => {
  test('makes a combination in the position of the first jump', () => {
    expect(formatProgram(addToFirstEntry(buildTypedProgram('3Lz 2A'), '3T'))).toBe('3Lz+3T 2A');
  });

  test('keeps a sequence a sequence', () => {
    expect(formatProgram(addToFirstEntry(buildTypedProgram('3Lo+2A+SEQ'), '2A'))).toBe('3Lo+2A+2A+SEQ');
  });

  test('makes a combination lift of two lifts', () => {
    const program = addToFirstEntry(buildTypedProgram('RoLi4', { discipline: 'couples_dance' }), 'SlLi');

    expect(program.elements.map((element) => element.groupKind)).toEqual(['combo_lift', 'combo_lift']);
  });

  test('builds three jumps and a linking Euler one member at a time', () => {
    expect(formatProgram(['Eu', '3S', '2T'].reduce(addToFirstEntry, buildTypedProgram('3Lz')))).toBe('3Lz+Eu+3S+2T');
  });

  test('refuses a fourth jump', () => {
    expect(() => addToFirstEntry(buildTypedProgram('3Lz+3T+2T'), '2Lo')).toThrow('A combination holds up to 3 jumps');
  });

  test.each([
    ['simple', 0],
    ['isu', 2],
  ] as const)('under %s rules, grades the new member of a +2 jump %i', (scoringRules, expectedGoe) => {
    const program = buildTypedProgram('2A', { scoringRules }, { 0: { goe: 2 } });

    expect(addToFirstEntry(program, '3T').elements[1].goe).toBe(expectedGoe);
  });

  test("gives the new member its entry's second-half bonus", () => {
    expect(addToFirstEntry(buildTypedProgram('3Lz x'), '3T').elements[1].isSecondHalf).toBe(true);
  });

  test('shares the elements outside the group', () => {
    const program = buildTypedProgram('3Lz 2A');

    expect(addToFirstEntry(program, '3T').elements[2]).toBe(program.elements[1]);
  });
});

describe('assertGroupHasCapacity', () => {
  test.each(['3Lz', 'Eu', '3Lz+Eu', '3Lz+Eu+3S'])('accepts %s', (notation) => {
    expect(() => assertGroupHasCapacity(catalog, buildTypedProgram(notation).elements)).not.toThrow();
  });

  test('refuses a combination lift of two lifts', () => {
    const { elements } = buildTypedProgram('RoLi4+SlLi4', { discipline: 'couples_dance' });

    expect(() => assertGroupHasCapacity(catalog, elements)).toThrow('A combination lift holds up to 2 lifts');
  });
});

describe('joinNextEntry', () => {
  test('takes the kind of the group that it joins', () => {
    expect(formatProgram(joinFirstEntries(buildTypedProgram('3Lo 2A+2A+SEQ 3F')))).toBe('3Lo+2A+2A+SEQ 3F');
  });

  test("moves the later entry's marker and timing to a first member that has none", () => {
    const { elements } = joinFirstEntries(buildTypedProgram('3Lz 3T', {}, { 1: PLACEMENT }));

    expect(elements).toMatchObject([PLACEMENT, { marker: null, startMs: null, startBeat: null, lengthBeats: null }]);
  });

  test("prefers the earlier entry's start", () => {
    const program = buildTypedProgram('3Lz 3T', {}, { 0: { startMs: 0 }, 1: { startMs: 900 } });

    expect(joinFirstEntries(program).elements[0].startMs).toBe(0);
  });

  test('lasts as many beats as the two entries did', () => {
    const program = buildTypedProgram(
      '3Lz 3T',
      {},
      { 0: { startBeat: 0, lengthBeats: 4 }, 1: { startBeat: 4, lengthBeats: 2 } },
    );

    expect(joinFirstEntries(program).elements[0]).toMatchObject({ startBeat: 0, lengthBeats: 6 });
  });

  test('refuses a spin', () => {
    expect(() => joinFirstEntries(buildTypedProgram('3Lz FCSp4'))).toThrow('A combination holds only jumps');
  });
});

test('setGroupKind makes a combination a sequence from any member', () => {
  const program = buildTypedProgram('3T+2A');

  expect(formatProgram(setGroupKind(catalog, program, program.elements[1].id, 'sequence'))).toBe('3T+2A+SEQ');
});

test('dissolveGroup makes each member an entry', () => {
  const program = buildTypedProgram('3Lz+3T+2T 2A');

  expect(formatProgram(dissolveGroup(program, program.elements[1].id))).toBe('3Lz 3T 2T 2A');
});

describe('deleteElement', () => {
  test('removes a single element', () => {
    const program = buildTypedProgram('3Lz 2A');

    expect(formatProgram(deleteElement(program, program.elements[0].id))).toBe('2A');
  });

  test("transfers a group's marker and timing to its new first member", () => {
    const program = buildTypedProgram('3Lz+3T+2T', {}, { 0: PLACEMENT });

    expect(deleteElement(program, program.elements[0].id).elements[0]).toMatchObject({ codeId: '3T', ...PLACEMENT });
  });

  test('dissolves a group that is left with one member', () => {
    const program = buildTypedProgram('3T+2A+SEQ');

    expect(deleteElement(program, program.elements[1].id).elements).toMatchObject([{ groupId: null, groupKind: null }]);
  });
});

test('any series of list edits leaves valid groups whose markers are on their first members', () => {
  const edits: ((program: Program, elementId: string, index: number) => Program)[] = [
    (program, id) => addGroupMember(catalog, program, id, getCode(catalog, '2T'), createTestId),
    (program, id) => addGroupMember(catalog, program, id, getCode(catalog, 'Eu'), createTestId),
    (program, id) => joinNextEntry(catalog, program, id, createTestId),
    (program, id) => dissolveGroup(program, id),
    (program, id) => deleteElement(program, id),
    (program, id, index) => moveEntry(program, id, index, 'both'),
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...edits), fc.nat(), fc.nat(6)), { maxLength: 30 });

  fc.assert(
    fc.property(steps, (stepList) => {
      let program = buildTypedProgram('3Lz+3T 2A FCSp4 3F+2A+SEQ 3S', {}, { 0: PLACEMENT, 2: PLACEMENT, 4: PLACEMENT });
      for (const [edit, elementIndex, targetIndex] of stepList) {
        if (program.elements.length === 0) break;
        try {
          program = edit(program, program.elements[elementIndex % program.elements.length].id, targetIndex);
        } catch (error) {
          if (!(error instanceof RefusalError)) throw error;
        }
      }

      assertValidElements(catalog, program.elements, 'single');
      const laterMembers = listEntries(program.elements).flatMap((entry) => entry.members.slice(1));
      expect(laterMembers.filter((member) => member.marker !== null)).toEqual([]);
    }),
  );
});
