import fc from 'fast-check';

import type { Partner, Program, ProgramElement } from '../../../src/domain/program/types';
import {
  countFilledBars,
  getStartBeat,
  offsetLengthBeats,
  offsetStartBeat,
  setLengthBeats,
  setStartBeat,
} from '../../../src/domain/timing/beats';
import { MAX_START_BEAT } from '../../../src/domain/timing/limits';
import { buildElement, buildProgram } from '../../builders/programBuilders';

function buildDance(steps: Partial<ProgramElement>[]): Program {
  const elements = steps.map((step, index) => buildElement({ id: `step-${index}`, ...step }));
  return buildProgram({ timingMode: 'beat', discipline: 'couples_dance', elements });
}

/** Builds a dance by entering each step's length in list order. */
function enterLengths(steps: [Partner, number][]): Program {
  return steps.reduce(
    (program, [, lengthBeats], index) => setLengthBeats(program, `step-${index}`, lengthBeats),
    buildDance(steps.map(([partner]) => ({ partner }))),
  );
}

const listStartBeats = (program: Program): (number | null)[] => program.elements.map(({ startBeat }) => startBeat);

const buildSharedStep = (lengthBeats: number): [Partner, number] => ['both', lengthBeats];
const buildManStep = (lengthBeats: number): [Partner, number] => ['man', lengthBeats];
const buildLadyStep = (lengthBeats: number): [Partner, number] => ['lady', lengthBeats];

describe('setLengthBeats', () => {
  test('starts each step at the sum of the earlier lengths', () => {
    const halfBeatCounts = fc.array(fc.integer({ min: 1, max: 16 }), { minLength: 1 });
    fc.assert(
      fc.property(halfBeatCounts, (counts) => {
        const expected = counts.map((_, index) => counts.slice(0, index).reduce((sum, count) => sum + count / 2, 0));

        expect(listStartBeats(enterLengths(counts.map((count) => buildSharedStep(count / 2))))).toEqual(expected);
      }),
    );
  });

  test('gives the next step a start and leaves the steps after it untimed', () => {
    expect(listStartBeats(setLengthBeats(buildDance([{}, {}, {}]), 'step-0', 1.5))).toEqual([0, 1.5, null]);
  });

  test('counts each partner’s steps separately between shared steps', () => {
    const program = enterLengths([
      buildSharedStep(2),
      buildManStep(2),
      buildManStep(2),
      buildLadyStep(4),
      buildSharedStep(1),
    ]);

    expect(listStartBeats(program)).toEqual([0, 2, 4, 2, 6]);
  });

  test('leaves the other partner’s steps where they are', () => {
    const program = enterLengths([buildManStep(1), buildLadyStep(1), buildManStep(1), buildLadyStep(1)]);

    expect(listStartBeats(setLengthBeats(program, 'step-0', 3))).toEqual([0, 0, 3, 1]);
  });

  test('moves a shared step once when both partners’ steps before it lengthen', () => {
    const program = enterLengths([buildManStep(2), buildLadyStep(2), buildSharedStep(1), buildLadyStep(1)]);

    const lengthened = setLengthBeats(setLengthBeats(program, 'step-0', 3), 'step-1', 3);

    expect(listStartBeats(lengthened)).toEqual([0, 0, 3, 4]);
  });

  test('keeps the distance between later steps that have no length', () => {
    const program = buildDance([{ startBeat: 0 }, { startBeat: 4 }, { startBeat: 12 }]);

    expect(listStartBeats(setLengthBeats(program, 'step-0', 6))).toEqual([0, 6, 14]);
  });

  test('makes room for a step inserted between timed steps', () => {
    const program = buildDance([{ startBeat: 0, lengthBeats: 2 }, {}, { startBeat: 2, lengthBeats: 1 }]);

    expect(listStartBeats(setLengthBeats(program, 'step-1', 3))).toEqual([0, 2, 5]);
  });

  test('times a group by its first member', () => {
    const group = { groupId: 'group', groupKind: 'combo' } as const;

    expect(listStartBeats(setLengthBeats(buildDance([group, group, {}]), 'step-0', 4))).toEqual([0, null, 4]);
  });

  test('refuses to move a step beyond the start limit', () => {
    const program = buildDance([{ startBeat: MAX_START_BEAT }, {}]);

    expect(() => setLengthBeats(program, 'step-0', 1)).toThrow('A step cannot start after beat 10,000');
  });
});

describe('setStartBeat', () => {
  test('moves the later steps that lengths link to it', () => {
    const program = enterLengths([buildSharedStep(2), buildSharedStep(1), buildSharedStep(3)]);

    expect(listStartBeats(setStartBeat(program, 'step-0', 8))).toEqual([8, 10, 11]);
  });

  test('leaves later steps that no length links to it', () => {
    const program = buildDance([{ startBeat: 0 }, { startBeat: 16 }]);

    expect(listStartBeats(setStartBeat(program, 'step-0', 4))).toEqual([4, 16]);
  });

  test('changes the previous step’s length to reach the new start', () => {
    const program = enterLengths([buildSharedStep(2), buildSharedStep(1)]);

    expect(setStartBeat(program, 'step-1', 3.5).elements[0].lengthBeats).toBe(3.5);
  });
});

test.each([
  ['moves a start by a half beat', 4, 0.5, 4.5],
  ['stops at beat 0', 1, -4, 0],
  ['gives an untimed first step beat 0', null, 4, 0],
])('offsetStartBeat %s', (_title, startBeat, offsetBeats, expected) => {
  expect(listStartBeats(offsetStartBeat(buildDance([{ startBeat }]), 'step-0', offsetBeats))).toEqual([expected]);
});

test.each([
  ['changes a length by a half beat', 2, 0.5, 2.5],
  ['stops at a half beat', 0.5, -0.5, 0.5],
  ['gives an untimed step one beat', null, -0.5, 1],
])('offsetLengthBeats %s', (_title, lengthBeats, offsetBeats, expected) => {
  expect(offsetLengthBeats(buildDance([{ lengthBeats }]), 'step-0', offsetBeats).elements[0].lengthBeats).toBe(
    expected,
  );
});

test('getStartBeat counts beats from the start of bar 1', () => {
  expect(getStartBeat({ bar: 3, beat: 2.5 }, '3/4')).toBe(7.5);
});

test('countFilledBars rounds the longer partner’s steps up to a whole bar', () => {
  expect(countFilledBars(enterLengths([buildManStep(8.5), buildLadyStep(4)]))).toBe(3);
});
