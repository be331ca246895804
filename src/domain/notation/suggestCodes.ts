import { listGroupKinds } from '../catalog/groupRules';
import { searchCodes } from '../catalog/searchCodes';
import type { Catalog, ElementCode } from '../catalog/types';
import type { Discipline } from '../program/types';
import { createCodeKey, findSpellings, formatSpelling } from './spellings';

const MAX_SUGGESTION_COUNT = 8;

export interface CodeSuggestion {
  code: ElementCode;
  /** The code in its standard spelling, with any level and calls that were typed. */
  label: string;
  /** The whole text, with its last word replaced by `label`. */
  completedText: string;
}

/** Suggests codes of `discipline` for the last word of `text`. There are none after a separator or a lone `x`. */
export function suggestCodes(catalog: Catalog, text: string, discipline: Discipline): CodeSuggestion[] {
  const word = text.split(/[\s,;+]/).at(-1) ?? '';
  if (!/[a-z\d]/i.test(word) || word.toLowerCase() === 'x') return [];
  const precedingText = text.slice(0, -word.length);
  const continuesEntry = precedingText.trimEnd().endsWith('+');
  const spellings = findSpellings(catalog, word);

  // After a "+" the word may be the start of SEQ or REP, so a match in the description alone is not offered.
  const canContinueEntry = (code: ElementCode): boolean =>
    listGroupKinds(code).length > 0 &&
    (createCodeKey(code.code).startsWith(createCodeKey(word)) || spellings.some((spelling) => spelling.code === code));

  return searchCodes(catalog, { query: word, discipline, type: null })
    .filter((code) => !continuesEntry || canContinueEntry(code))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((code) => {
      const spelling = spellings.find((candidate) => candidate.code === code);
      const label = spelling ? formatSpelling(spelling) : code.code;
      return { code, label, completedText: precedingText + label };
    });
}
