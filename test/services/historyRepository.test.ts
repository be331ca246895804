import { addCalendarDays } from '../../src/domain/log/calendar';
import { parseSearchTerms } from '../../src/domain/log/search';
import { createHistoryReader, HISTORY_PAGE_SIZE } from '../../src/services/database/repositories/historyRepository';
import { storeGrind } from '../builders/bladeBuilders';
import { buildActivity, getTypeId, storeSession } from '../builders/logBuilders';
import { createTestStore } from '../harness/createTestStore';

const MARCH = { firstDate: '2027-03-01', lastDate: '2027-03-31' };

let database;
let services;

beforeEach(async () => {
  ({ database, services } = await createTestStore());
});

function createReader(query = '', costRange = null) {
  return createHistoryReader(database, { terms: parseSearchTerms(query), costRange });
}

function listRecords(query, costRange) {
  return createReader(query, costRange)(1).items.filter((item) => item.kind !== 'month');
}

function listIds(query, costRange) {
  return listRecords(query, costRange).map((record) => record.id);
}

describe('by date', () => {
  test('lists the newest session first, under a header for each month', () => {
    storeSession(database, { id: 'morning', date: '2027-01-01' });
    storeSession(database, { id: 'december', date: '2026-12-31' });
    storeSession(database, { id: 'evening', date: '2027-01-01', startTime: '19:00', endTime: '20:00' });

    const ids = createReader()(1).items.map((item) => item.id);

    expect(ids).toEqual(['2027-01', 'evening', 'morning', '2026-12', 'december']);
  });

  describe('with one more session than a page holds', () => {
    const sessionCount = HISTORY_PAGE_SIZE + 1;
    beforeEach(() => {
      for (let index = 0; index < sessionCount; index += 1) storeSession(database, { iceMinutes: 10 });
    });

    test('totals the whole month on the first page', () => {
      expect(createReader()(1).items[0].summary.iceMinutes).toBe(10 * sessionCount);
    });

    test('reports more until the last page', () => {
      const readHistory = createReader();

      expect([readHistory(1).hasMore, readHistory(2).hasMore]).toEqual([true, false]);
    });

    test('lists every session once across the pages', () => {
      const sessions = createReader()(2).items.filter((item) => item.kind === 'session');

      expect(new Set(sessions.map((session) => session.id)).size).toBe(sessionCount);
    });

    test('runs one query for the next page', () => {
      const readHistory = createReader();
      readHistory(1);
      services.connection.onStatement = jest.fn();

      readHistory(2);

      expect(services.connection.onStatement).toHaveBeenCalledTimes(1);
    });
  });
});

describe('search', () => {
  beforeEach(() => {
    storeSession(database, { id: 'other', note: 'Nothing of interest' });
    storeSession(database, {
      id: 'target',
      sessionTypeId: getTypeId(database, 'session', 'Lesson'),
      rink: 'Patinoire Étoile',
      note: 'Coach’s drill: 100% of free_leg \\ knee',
      activities: [buildActivity({ activityTypeId: getTypeId(database, 'activity', 'Spins'), note: 'Camel entry' })],
    });
  });

  test.each([
    ['a session note', 'drill'],
    ['an activity note', 'camel'],
    ['a rink, without its accent', 'ETOILE'],
    ['a session type', 'less'],
    ['an activity type', 'spins'],
    ['words from several fields', ' camel  lesson étoile '],
    ['a per cent sign as text', '%'],
    ['a backslash as text', '\\'],
    ['an underscore as text', '_'],
    ['a straight apostrophe for a curly one', "coach's"],
  ])('matches %s', (_description, query) => {
    expect(listIds(query)).toEqual(['target']);
  });

  test('requires every word', () => {
    expect(listIds('camel interest')).toEqual([]);
  });

  test('quotes the matching activity with its type', () => {
    expect(listRecords('camel')[0].matchingNote).toBe('Spins: Camel entry');
  });

  test('quotes no note when only the rink matches', () => {
    expect(listRecords('patinoire')[0].matchingNote).toBeNull();
  });

  test('lists matching grinds among the sessions by date', () => {
    storeGrind(database, { id: 'earlier', date: '2027-03-01', note: 'Before the drill' });
    storeGrind(database, { id: 'later', date: '2027-03-20', note: 'DRILL marks removed' });
    storeGrind(database, { id: 'unrelated', date: '2027-03-21', note: 'Deep hollow' });

    expect(listIds('drill')).toEqual(['later', 'target', 'earlier']);
  });

  test('only appends when a page is added, whatever the dates of the grinds', () => {
    for (let index = 1; index <= HISTORY_PAGE_SIZE + 5; index += 1) {
      const date = addCalendarDays('2027-03-15', -index);
      storeSession(database, { date, note: 'skid' });
      storeGrind(database, { id: `grind-${index}`, date, note: 'skid' });
    }
    const readHistory = createReader('skid');
    const firstItems = readHistory(1).items;

    expect(readHistory(2).items.slice(0, firstItems.length)).toEqual(firstItems);
  });
});

describe('by cost', () => {
  test('includes both ends of the range and nothing beyond them', () => {
    for (const date of ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'])
      storeSession(database, { id: date, date });

    expect(listIds('', MARCH)).toEqual(['2027-03-31', '2027-03-01']);
  });

  test('orders costs as numbers, with blank costs last', () => {
    for (const cost of ['9.00', null, '12.00', '0.00']) storeSession(database, { cost });

    expect(listRecords('', MARCH).map((session) => session.cost)).toEqual(['12.00', '9.00', '0.00', null]);
  });
});
