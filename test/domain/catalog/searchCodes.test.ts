import { catalog } from '../../../src/data/catalog';
import codeRecords from '../../../src/data/element-codes.json';
import { searchCodes, searchCodeSections } from '../../../src/domain/catalog/searchCodes';

const UNFILTERED = { query: '', discipline: null, type: null };

function findCodes(query, filter = {}) {
  return searchCodes(catalog, { ...UNFILTERED, query, ...filter }).map(({ code }) => code);
}

test('an empty query lists every code', () => {
  expect(findCodes('  ')).toHaveLength(catalog.codes.length);
});

test('finds every record by its own code, with the exact code first', () => {
  const missedRecords = codeRecords.filter((record) => !findCodes(record.code)[0].split('+').includes(record.code));

  expect(missedRecords).toEqual([]);
});

test('ranks an exact code above codes that contain it', () => {
  expect(findCodes('csp')).toEqual(['CSp', 'FCSp', 'CCSp', 'FCCSp']);
});

test('matches the start of a word in the description', () => {
  expect(findCodes('cam')).toEqual(['CSp', 'FCSp', 'CCSp', 'FCCSp']);
});

test('matches words in any order', () => {
  expect(findCodes('canasta tango')).toEqual(['TC1Sq', 'TC2Sq', 'TC3Sq']);
});

test('ignores case and accents', () => {
  expect(findCodes('CHASSE')).toEqual(expect.arrayContaining(['LFO-Ch', 'RFI-SlCh']));
});

test.each([
  ['mohawk', 'LFO-OpCSt'],
  ['choctaw', 'LFO-ClSSt'],
  ['run', 'RFI-Pr'],
  ['OpMo', 'RFI-OpCSt'],
  ['Sl Ch', 'LFI-SlCh'],
  ['axels', '2A'],
  ['quad toe', '4T'],
  ['synchronized', 'SyTwW+SyTwM'],
])('"%s" finds %s', (query, expectedCode) => {
  expect(findCodes(query)).toContain(expectedCode);
});

test.each([
  ['3Lz<', '3Lz'],
  ['ccosp3v', 'CCoSp'],
  ['SyTwW4+SyTwM3', 'SyTwW+SyTwM'],
])('%s finds only its base code %s', (query, expectedCode) => {
  expect(findCodes(query)).toEqual([expectedCode]);
});

test('treats punctuation as text rather than as a pattern', () => {
  expect(findCodes('.*[')).toEqual([]);
});

test('hides the codes of other disciplines', () => {
  expect(findCodes('3Lz', { discipline: 'single' })).toEqual(['3Lz']);
});

test('hides dance steps outside the dance disciplines', () => {
  expect(findCodes('', { discipline: 'pairs', type: 'dance_step' })).toEqual([]);
});

test('filters by type', () => {
  expect(findCodes('', { type: 'twist' })).toEqual(['1Tw', '2Tw', '3Tw', '4Tw']);
});

test('orders sections like the chips when there is no query', () => {
  const sections = searchCodeSections(catalog, { ...UNFILTERED, discipline: 'single' });

  expect(sections.map(({ type }) => type)).toEqual(['jump', 'step', 'spin']);
});

test('puts the section of the exact code first', () => {
  const sections = searchCodeSections(catalog, { ...UNFILTERED, query: 'LFO' });

  expect(sections.map(({ type }) => type)).toEqual(['dance_step', 'step']);
});
