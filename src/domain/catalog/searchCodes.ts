import { createCodeKey, findSpellings } from '../notation/spellings';
import type { Discipline } from '../program/types';
import { normalizeText } from '../text/normalizeText';
import { TYPE_LABELS } from './labels';
import { memoizeByCatalog } from './memoizeByCatalog';
import { ELEMENT_TYPES, type Catalog, type ElementCode, type ElementType } from './types';

export interface CodeFilter {
  query: string;
  /** Null matches every discipline. */
  discipline: Discipline | null;
  /** Null matches every type. */
  type: ElementType | null;
}

export interface CodeSection {
  type: ElementType;
  codes: ElementCode[];
}

/** Each key and word is preceded by a space, so that `includes` with a leading space is a prefix test. */
interface SearchEntry {
  code: ElementCode;
  codeKeys: string;
  words: string;
}

const WORD_SEPARATOR = /[\s,()+\-\u2010-\u2015]+/;
const PLURAL_ENDING = /^(.{4,})s$/;

/** From the best match to the worst. */
const RANKS = { exactCode: 0, codePrefix: 1, phrase: 2, allTerms: 3 } as const;

function splitWords(text: string): string[] {
  return normalizeText(text)
    .split(WORD_SEPARATOR)
    .filter((word) => word !== '');
}

function joinWithLeadingSpaces(words: string[]): string {
  return words.map((word) => ` ${word}`).join('');
}

const getSearchEntries = memoizeByCatalog((catalog): SearchEntry[] =>
  catalog.codes.map((code) => ({
    code,
    codeKeys: joinWithLeadingSpaces([...code.code.split('+'), ...code.aliases].map(createCodeKey)),
    words: joinWithLeadingSpaces(splitWords(`${code.description} ${code.keywords} ${TYPE_LABELS[code.type]}`)),
  })),
);

/**
 * Returns the codes that match `filter`, best first and otherwise in catalog order. Every term of the query must start
 * a word of the description or occur in the code. Notation with levels or calls, such as `3Lz<+3T`, finds its codes.
 */
export function searchCodes(catalog: Catalog, { query, discipline, type }: CodeFilter): ElementCode[] {
  const entries = getSearchEntries(catalog).filter(
    ({ code }) =>
      (type === null || code.type === type) && (discipline === null || code.disciplines.includes(discipline)),
  );
  const terms = splitWords(query);
  if (terms.length === 0) return entries.map((entry) => entry.code);

  const exactCodes = new Set(query.split('+').flatMap((word) => findSpellings(catalog, word).map(({ code }) => code)));
  const codePrefix = ` ${terms.join('')}`;
  const phrase = joinWithLeadingSpaces(terms);
  const wordPrefixes = terms.map((term) => ` ${term.replace(PLURAL_ENDING, '$1')}`);
  const getRank = ({ code, codeKeys, words }: SearchEntry): number | null => {
    if (exactCodes.has(code)) return RANKS.exactCode;
    if (codeKeys.includes(codePrefix)) return RANKS.codePrefix;
    if (words.includes(phrase)) return RANKS.phrase;
    const hasAllTerms = terms.every((term, index) => codeKeys.includes(term) || words.includes(wordPrefixes[index]));
    return hasAllTerms ? RANKS.allTerms : null;
  };

  const codesByRank = Object.values(RANKS).map((): ElementCode[] => []);
  for (const entry of entries) {
    const rank = getRank(entry);
    if (rank !== null) codesByRank[rank].push(entry.code);
  }
  return codesByRank.flat();
}

/** Groups the results by type. With a query, the type of the best match comes first. */
export function searchCodeSections(catalog: Catalog, filter: CodeFilter): CodeSection[] {
  const codes = searchCodes(catalog, filter);
  const types = filter.query.trim() === '' ? ELEMENT_TYPES : [...new Set(codes.map((code) => code.type))];
  return types
    .map((type) => ({ type, codes: codes.filter((code) => code.type === type) }))
    .filter((section) => section.codes.length > 0);
}
