import { catalog } from '../../../src/data/catalog';
import { suggestCodes } from '../../../src/domain/notation/suggestCodes';

function listCompletions(text, discipline = 'single') {
  return suggestCodes(catalog, text, discipline).map((suggestion) => suggestion.completedText);
}

test('completes the last word and keeps the text before it', () => {
  expect(listCompletions('2A, 3l')).toEqual(['2A, 3Lo', '2A, 3Lz']);
});

test('offers the codes of the discipline', () => {
  expect(listCompletions('3lz', 'pairs')).toEqual(['3Lz', '3LzTh']);
});

test('finds a code by its name', () => {
  expect(listCompletions('layb')[0]).toBe('LSp');
});

test('keeps a typed level and call', () => {
  expect(listCompletions('ccosp3v')).toEqual(['CCoSp3V']);
});

test('completes one partner’s half to the whole element', () => {
  expect(listCompletions('sytww4', 'couples_dance')).toEqual(['SyTwW4+SyTwM4']);
});

test('offers only codes that can be grouped after a plus sign', () => {
  expect(listCompletions('3Lz+3l', 'pairs')).not.toContain('3Lz+3LzTh');
});

test.each(['', '2A ', '3Lz+', '2A x', '3F+2A+S'])('offers nothing for "%s"', (text) => {
  expect(listCompletions(text)).toEqual([]);
});
