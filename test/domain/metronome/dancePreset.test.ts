import { dancePresets } from '../../../src/data/dancePresets';
import { searchDancePresets } from '../../../src/domain/metronome/dancePreset';
import { clampTempo, SIGNATURES } from '../../../src/domain/metronome/tempo';

const searchNames = (query) => searchDancePresets(dancePresets, query).map((preset) => preset.name);

test('bundles 42 distinct dances', () => {
  expect(new Set(dancePresets.map((preset) => preset.name)).size).toBe(42);
});

test('bundles only rhythms that the metronome can play', () => {
  const isPlayable = ({ tempoBpm, signature }) => clampTempo(tempoBpm) === tempoBpm && SIGNATURES.includes(signature);

  expect(dancePresets.filter((preset) => !isPlayable(preset))).toEqual([]);
});

test('lists every dance for a blank query', () => {
  expect(searchNames('  ')).toHaveLength(42);
});

test.each([
  ['Tango Canasta', 'Canasta Tango'],
  ['Tango Fiesta', 'Fiesta Tango'],
  ['14 Step', 'Fourteenstep'],
  ['22-step', 'Twenty-Two Step'],
  ['Keats Foxtrot', 'Foxtrot'],
  ['Harris Tango', 'Tango'],
  ['Canadian Cha Cha', 'Cha Cha'],
  ['Preliminary Waltz', 'British Waltz'],
  ['Preliminary Foxtrot', 'Novice Foxtrot'],
])('finds the alternative name %p as %p', (query, name) => {
  expect(searchNames(query)).toEqual([name]);
});

test.each([
  ['  DUTCH   waltz ', 'Dutch Waltz'],
  ['tenfox', 'Ten-Fox'],
  ['fourteen step', 'Fourteenstep'],
  ['romántica', 'Tango Romantica'],
])('finds the spelling %p as %p', (query, name) => {
  expect(searchNames(query)).toEqual([name]);
});

test('finds dances by tempo', () => {
  expect(searchNames('138')).toEqual(['Dutch Waltz', 'Willow Waltz']);
});

test('narrows a name by signature', () => {
  expect(searchNames('festival 2/4')).toEqual(['Festival Quickstep']);
});

test('finds nothing for an unknown dance', () => {
  expect(searchNames('salsa')).toEqual([]);
});
