import { listEntries } from '../../../src/domain/program/entries';
import type { Program, ProgramElement } from '../../../src/domain/program/types';
import { findTimingFlags, type TimingFlag } from '../../../src/domain/timing/flags';
import { buildElement, buildProgram } from '../../builders/programBuilders';

function listFlags(details: Partial<Program>, steps: Partial<ProgramElement>[]): (TimingFlag | null)[] {
  const entries = listEntries(steps.map((step) => buildElement(step)));
  const flags = findTimingFlags(buildProgram(details), entries);
  return entries.map(({ id }) => flags.get(id) ?? null);
}

test('flags an entry that starts before the previous timed one', () => {
  const steps = [{ startMs: 9000 }, {}, { startMs: 1000 }, { startMs: 2000 }];

  expect(listFlags({}, steps)).toEqual([null, null, 'outOfOrder', null]);
});

test('compares a step only with the same partner’s steps', () => {
  const steps: Partial<ProgramElement>[] = [
    { partner: 'man', startBeat: 8 },
    { partner: 'lady', startBeat: 0 },
    { partner: 'both', startBeat: 4 },
  ];

  expect(listFlags({ timingMode: 'beat' }, steps)).toEqual([null, null, 'outOfOrder']);
});

test('flags a start after the last bar', () => {
  const steps = [{ startBeat: 7.5 }, { startBeat: 8 }];

  expect(listFlags({ timingMode: 'beat', bars: 2 }, steps)).toEqual([null, 'afterLastBar']);
});

test('flags a mark after the end of the music', () => {
  expect(listFlags({ musicDurationMs: 5000 }, [{ startMs: 5000 }, { startMs: 5001 }])).toEqual([null, 'afterMusic']);
});

test('flags a beat that falls after the end of the music', () => {
  const details = { timingMode: 'beat', musicDurationMs: 5000, firstBeatMs: 3000 } as const;

  expect(listFlags(details, [{ startBeat: 4 }, { startBeat: 5 }])).toEqual([null, 'afterMusic']);
});
