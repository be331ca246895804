import { distance } from 'fastest-levenshtein';

import { searchCodes } from '../catalog/searchCodes';
import type { Catalog } from '../catalog/types';
import { DISCIPLINE_LABELS } from '../program/labels';
import type { Discipline } from '../program/types';
import { RefusalError } from '../RefusalError';
import { createCodeKey, findSpellings, formatSpelling, getSpellingsByKey, type Spelling } from './spellings';
import type { EntryText } from './splitEntries';

/** Longer than any code. It bounds both a message and the cost of finding the nearest match. */
const MAX_WORD_LENGTH = 24;
const MAX_MATCH_COUNT = 2;
/** Less than one edit: of two equally near spellings, the one without a call is the likelier. */
const CALL_COST = 0.5;
const NAME_WORD = /^[a-zé]{3,}$/i;

type AdjacentWords = Pick<EntryText, 'previousWord' | 'nextWord'>;

export function quoteText(text: string): string {
  const characters = [...text];
  return `“${characters.slice(0, MAX_WORD_LENGTH).join('')}${characters.length > MAX_WORD_LENGTH ? '…' : ''}”`;
}

function filterByDiscipline(spellings: Spelling[], discipline: Discipline): Spelling[] {
  return spellings.filter(({ code }) => code.disciplines.includes(discipline));
}

/** The edit distance, plus a fraction that breaks ties in favour of the same start, last character and length. */
function getEditCost(wordKey: string, key: string): number {
  let prefixLength = 0;
  while (prefixLength < wordKey.length && wordKey[prefixLength] === key[prefixLength]) prefixLength += 1;
  const similarity = prefixLength + (wordKey.at(-1) === key.at(-1) ? 2 : 0) + (wordKey.length === key.length ? 1 : 0);
  return distance(wordKey, key) + 1 / (2 + similarity);
}

function hasCall({ marks }: Spelling): boolean {
  return marks.rotationCall !== null || marks.edgeCall !== null || marks.hasVCall;
}

function listNearestSpellings(catalog: Catalog, word: string, discipline: Discipline): Spelling[] {
  const wordKey = createCodeKey(word.slice(0, MAX_WORD_LENGTH));
  let nearestSpellings: Spelling[] = [];
  let lowestCost = Infinity;
  for (const [key, allSpellings] of getSpellingsByKey(catalog)) {
    const spellings = filterByDiscipline(allSpellings, discipline);
    if (spellings.length === 0) continue;
    const cost = getEditCost(wordKey, key) + (hasCall(spellings[0]) ? CALL_COST : 0);
    if (cost < lowestCost) [nearestSpellings, lowestCost] = [spellings, cost];
    else if (cost === lowestCost) nearestSpellings.push(...spellings);
  }
  return nearestSpellings;
}

/** Tries a code split by a space (`FCSp 4`), then a name (`triple lutz`), and last the fewest edits (`3Lx`). */
function listNearestMatches(
  catalog: Catalog,
  word: string,
  discipline: Discipline,
  { previousWord, nextWord }: AdjacentWords,
): string[] {
  const joinedSpellings = [previousWord + word, word + nextWord].flatMap((text) => findSpellings(catalog, text));
  const [joinedSpelling] = filterByDiscipline(joinedSpellings, discipline);
  if (joinedSpelling) return [formatSpelling(joinedSpelling)];

  const queries = NAME_WORD.test(word) ? [`${word} ${nextWord}`, word] : [];
  const [namedCode] = queries.flatMap((query) => searchCodes(catalog, { query, discipline, type: null }));
  if (namedCode) return [namedCode.code];

  return [...new Set(listNearestSpellings(catalog, word, discipline).map(formatSpelling))].slice(0, MAX_MATCH_COUNT);
}

/** Returns what `word` stands for in `discipline`, or throws a `RefusalError` that names it and its nearest match. */
export function resolveWord(
  catalog: Catalog,
  word: string,
  discipline: Discipline,
  adjacentWords: AdjacentWords,
): Spelling {
  const allSpellings = findSpellings(catalog, word);
  const spellings = filterByDiscipline(allSpellings, discipline);
  if (spellings.length === 1) return spellings[0];
  if (spellings.length > 1) {
    throw new RefusalError(`${quoteText(word)} could be ${spellings.map(formatSpelling).join(' or ')}`);
  }

  const problem = allSpellings.length > 0 ? `is not a code for ${DISCIPLINE_LABELS[discipline]}` : 'is not a code';
  const nearestMatches = listNearestMatches(catalog, word, discipline, adjacentWords);
  throw new RefusalError(`${quoteText(word)} ${problem}. Did you mean ${nearestMatches.join(' or ')}?`);
}
