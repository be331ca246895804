/** @jest-environment ./test/harness/timeZoneEnvironment.js */
import {
  addCalendarDays,
  formatDate,
  getPeriodRange,
  listPeriodRanges,
  parseCalendarDate,
  toCalendarDate,
} from '../../../src/domain/log/calendar';
import { readPeriodSeries } from '../../../src/services/database/repositories/statsRepository';
import { storeSession } from '../../builders/logBuilders';
import { createTestStore } from '../../harness/createTestStore';

/** Every clock change of 2027 in these zones falls on a Sunday. */
const ZONES = [
  {
    timeZone: 'Europe/London',
    januaryAndJulyOffsets: [0, -60],
    lateJuneInstantDate: '2027-07-01',
    clockChanges: [
      { monday: '2027-03-22', sunday: '2027-03-28', nextMonday: '2027-03-29', dayHours: 23 },
      { monday: '2027-10-25', sunday: '2027-10-31', nextMonday: '2027-11-01', dayHours: 25 },
    ],
  },
  {
    timeZone: 'America/Los_Angeles',
    januaryAndJulyOffsets: [480, 420],
    lateJuneInstantDate: '2027-06-30',
    clockChanges: [
      { monday: '2027-03-08', sunday: '2027-03-14', nextMonday: '2027-03-15', dayHours: 23 },
      { monday: '2027-11-01', sunday: '2027-11-07', nextMonday: '2027-11-08', dayHours: 25 },
    ],
  },
  {
    timeZone: 'Pacific/Auckland',
    januaryAndJulyOffsets: [-780, -720],
    lateJuneInstantDate: '2027-07-01',
    clockChanges: [
      { monday: '2027-03-29', sunday: '2027-04-04', nextMonday: '2027-04-05', dayHours: 25 },
      { monday: '2027-09-20', sunday: '2027-09-26', nextMonday: '2027-09-27', dayHours: 23 },
    ],
  },
];

const MS_PER_HOUR = 3_600_000;

describe.each(ZONES)('in $timeZone', ({ timeZone, januaryAndJulyOffsets, lateJuneInstantDate, clockChanges }) => {
  beforeAll(() => setTimeZone(timeZone));

  test('Date uses the offsets of the zone', () => {
    expect([0, 6].map((month) => new Date(2027, month, 1).getTimezoneOffset())).toEqual(januaryAndJulyOffsets);
  });

  test('takes the local date of an instant', () => {
    expect(toCalendarDate(new Date('2027-06-30T23:30:00Z'))).toBe(lateJuneInstantDate);
  });

  test('formats a stored date as the same day', () => {
    expect(formatDate('2027-01-01', 'EEE d MMM yyyy')).toBe('Fri 1 Jan 2027');
  });

  test('keeps a week together across the new year', () => {
    expect(getPeriodRange('week', '2027-01-01')).toEqual({ firstDate: '2026-12-28', lastDate: '2027-01-03' });
  });

  test('steps from January back to the whole of December', () => {
    expect(getPeriodRange('month', '2027-01-31', -1)).toEqual({ firstDate: '2026-12-01', lastDate: '2026-12-31' });
  });

  test.each(['week', 'month'])('lists %ss with no gap or overlap', (unit) => {
    const ranges = listPeriodRanges(unit, '2028-03-31', 0, 70);

    const followingDates = ranges.slice(0, -1).map((range) => addCalendarDays(range.lastDate, 1));
    expect(ranges.slice(1).map((range) => range.firstDate)).toEqual(followingDates);
  });

  describe.each(clockChanges)('when the clocks change on $sunday', ({ monday, sunday, nextMonday, dayHours }) => {
    test(`the day lasts ${dayHours} hours`, () => {
      expect((parseCalendarDate(nextMonday) - parseCalendarDate(sunday)) / MS_PER_HOUR).toBe(dayHours);
    });

    test('the next day is Monday', () => {
      expect(addCalendarDays(sunday, 1)).toBe(nextMonday);
    });

    test('the week runs from Monday to Sunday', () => {
      expect(getPeriodRange('week', sunday)).toEqual({ firstDate: monday, lastDate: sunday });
    });

    test('a session across the change counts its wall-clock length in its own week', async () => {
      const { database } = await createTestStore();
      storeSession(database, { date: sunday, startTime: '00:30', endTime: '03:30' });

      const { periods } = readPeriodSeries(database, listPeriodRanges('week', nextMonday, 0, 2));

      expect(periods.map((period) => period.sessionMinutes)).toEqual([180, 0]);
    });
  });
});

test('a session stays in its month after travel across the date line', async () => {
  setTimeZone('Pacific/Auckland');
  const { database } = await createTestStore();
  storeSession(database, { date: toCalendarDate(new Date(2027, 0, 1, 7)) });

  setTimeZone('America/Los_Angeles');
  const { periods } = readPeriodSeries(database, listPeriodRanges('month', '2027-01-15', 0, 2));

  expect(periods.map((period) => period.sessionCount)).toEqual([0, 1]);
});
