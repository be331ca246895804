import { listEntries } from '../../../src/domain/program/entries';
import { createTimeline, listCurrentEntryIds } from '../../../src/domain/timing/timeline';
import { buildElement, buildProgram } from '../../builders/programBuilders';

describe('createTimeline', () => {
  const waltz = buildProgram({
    timingMode: 'beat',
    signature: '3/4',
    bars: 4,
    firstBeatMs: 700,
    musicDurationMs: 9000,
  });
  const entries = listEntries([buildElement({ startBeat: 2, lengthBeats: 1 })]);

  test('puts a one-bar count-in before beat 1 of the metronome', () => {
    expect(createTimeline(waltz, entries, 'metronome')).toMatchObject({
      startMs: 1500,
      durationMs: 7500,
      cues: [{ startMs: 2500, endMs: 3000 }],
    });
  });

  test('counts beats from the marked beat 1 of the music', () => {
    expect(createTimeline(waltz, entries, 'music')).toMatchObject({
      startMs: 700,
      durationMs: 9000,
      cues: [{ startMs: 1700, endMs: 2200 }],
    });
  });

  test('orders marks by time and omits unmarked entries', () => {
    const elements = [buildElement({ startMs: 900 }), buildElement(), buildElement({ startMs: 400 })];

    const { cues } = createTimeline(buildProgram(), listEntries(elements), 'music');

    expect(cues.map(({ startMs }) => startMs)).toEqual([400, 900]);
  });
});

describe('listCurrentEntryIds', () => {
  const elements = [
    buildElement({ id: 'his', partner: 'man', startMs: 0 }),
    buildElement({ id: 'hers', partner: 'lady', startMs: 100 }),
    buildElement({ id: 'shared', startMs: 200 }),
  ];
  const entries = listEntries(elements);
  const { cues } = createTimeline(buildProgram(), entries, 'music');

  test('lists one entry for each partner, in list order', () => {
    expect(listCurrentEntryIds(entries, cues.slice(0, 2))).toEqual(['his', 'hers']);
  });

  test('ends both partners’ steps at a shared entry', () => {
    expect(listCurrentEntryIds(entries, cues)).toEqual(['shared']);
  });
});
