import fc from 'fast-check';

import { deriveBladeWear, listWornSets } from '../../../src/domain/blades/bladeWear';
import { toTimeOfDay } from '../../../src/domain/log/duration';
import { SAME_DAY_ORDERS } from '../../../src/domain/log/types';
import { buildBladeSet, buildGrind } from '../../builders/bladeBuilders';
import { buildSession } from '../../builders/logBuilders';

const TODAY = '2027-03-15';

function buildTimedSession(minutes, overrides = {}) {
  return buildSession({ startTime: '00:00', endTime: toTimeOfDay(minutes), ...overrides });
}

function deriveWear({ bladeSet = {}, grinds = [], sessions = [], today = TODAY }) {
  return deriveBladeWear(buildBladeSet(bladeSet), grinds, sessions, today);
}

describe('hours', () => {
  test('counts every session when there is no grind', () => {
    const sessions = [buildTimedSession(30, { date: '2019-01-01' }), buildTimedSession(45)];

    expect(deriveWear({ sessions }).minutes).toBe(75);
  });

  test('counts session length, not ice time', () => {
    expect(deriveWear({ sessions: [buildTimedSession(60, { iceMinutes: 20 })] }).minutes).toBe(60);
  });

  test('counts from the latest grind by date when an earlier grind is recorded afterwards', () => {
    const grinds = [
      buildGrind({ date: '2027-03-10', recordIndex: 1 }),
      buildGrind({ date: '2027-03-01', recordIndex: 9 }),
    ];
    const sessions = [buildTimedSession(30, { date: '2027-03-05' }), buildTimedSession(45, { date: '2027-03-11' })];

    expect(deriveWear({ grinds, sessions }).minutes).toBe(45);
  });

  test.each([
    ['2027-03-15', 0],
    ['2027-03-16', 30],
  ])('on %s, counts a session dated 16 March as %i minutes', (today, expectedMinutes) => {
    const sessions = [buildTimedSession(30, { date: '2027-03-16' })];

    expect(deriveWear({ sessions, today }).minutes).toBe(expectedMinutes);
  });

  test.each([
    ['recorded', 40],
    ['before', 50],
    ['after', 0],
  ])('with a same-day grind ordered "%s", counts %i minutes', (sameDayOrder, expectedMinutes) => {
    const sessions = [buildTimedSession(10, { recordIndex: 0 }), buildTimedSession(40, { recordIndex: 2 })];
    const grinds = [buildGrind({ sameDayOrder, recordIndex: 1 })];

    expect(deriveWear({ grinds, sessions }).minutes).toBe(expectedMinutes);
  });
});

describe('state', () => {
  test.each([
    [47, 'none'],
    [48, 'warned'],
    [59, 'warned'],
    [60, 'due'],
    [200, 'due'],
  ])('at %i minutes of a 1-hour interval with a warning at 80 %% is %s', (minutes, expectedState) => {
    expect(deriveWear({ sessions: [buildTimedSession(minutes)] }).state).toBe(expectedState);
  });

  test('is due at exactly 8.3 hours, although 8.3 × 60 exceeds 498 in floating point', () => {
    expect(deriveWear({ bladeSet: { intervalHours: '8.3' }, sessions: [buildTimedSession(498)] }).state).toBe('due');
  });

  test('agrees with integer arithmetic on both sides of each threshold', () => {
    const hundredthsArbitrary = fc.integer({ min: 10, max: 2300 });
    fc.assert(
      fc.property(hundredthsArbitrary, fc.integer({ min: 1, max: 100 }), (hundredths, warnAtPercent) => {
        const bladeSet = { intervalHours: (hundredths / 100).toFixed(2), warnAtPercent };
        for (const percent of [warnAtPercent, 100]) {
          const lastMinuteBelow = Math.ceil((hundredths * 60 * percent) / 10_000) - 1;
          for (const minutes of [lastMinuteBelow, lastMinuteBelow + 1]) {
            const hasReached = (threshold) => minutes * 10_000 >= hundredths * 60 * threshold;
            const expectedState = hasReached(100) ? 'due' : hasReached(warnAtPercent) ? 'warned' : 'none';
            expect(deriveWear({ bladeSet, sessions: [buildTimedSession(minutes)] }).state).toBe(expectedState);
          }
        }
      }),
    );
  });

  test('is none for a retired set', () => {
    expect(deriveWear({ bladeSet: { isRetired: true }, sessions: [buildTimedSession(90)] }).state).toBe('none');
  });
});

describe('history', () => {
  test('gives the minutes before each grind, latest first', () => {
    const grinds = [buildGrind({ date: '2027-02-01' }), buildGrind({ date: '2027-03-01' })];
    const sessions = [buildTimedSession(30, { date: '2027-01-20' }), buildTimedSession(45, { date: '2027-02-20' })];

    expect(deriveWear({ grinds, sessions }).history).toEqual([
      { grind: grinds[1], minutesBefore: 45 },
      { grind: grinds[0], minutesBefore: 30 },
    ]);
  });

  test('assigns each past session to exactly one period, whatever the order of the records', () => {
    const dateArbitrary = fc.constantFrom('2027-03-13', '2027-03-14', TODAY);
    const recordArbitrary = fc.record({
      date: dateArbitrary,
      sameDayOrder: fc.option(fc.constantFrom(...SAME_DAY_ORDERS), { freq: 2 }),
    });
    fc.assert(
      fc.property(fc.array(recordArbitrary), (records) => {
        const indexedRecords = records.map((record, recordIndex) => ({ ...record, recordIndex }));
        const grinds = indexedRecords.filter(({ sameDayOrder }) => sameDayOrder !== null).map(buildGrind);
        const sessions = indexedRecords.filter(({ sameDayOrder }) => sameDayOrder === null).map(buildSession);

        const { minutes, history } = deriveWear({ grinds, sessions });

        expect(history.reduce((sum, entry) => sum + entry.minutesBefore, minutes)).toBe(sessions.length * 60);
        expect(deriveWear({ grinds: [...grinds].reverse(), sessions }).history).toEqual(history);
      }),
    );
  });
});

test('lists worn sets with the most urgent first', () => {
  const [sharp, warned, due] = [10, 50, 70].map((minutes) => deriveWear({ sessions: [buildTimedSession(minutes)] }));

  expect(listWornSets([sharp, warned, due])).toEqual([due, warned]);
});
