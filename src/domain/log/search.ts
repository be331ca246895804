import { normalizeText } from '../text/normalizeText';

/** The words that an excerpt keeps before its first match. */
const LEADING_WORD_COUNT = 4;
const EXCERPT_WORD_COUNT = 30;

interface ExcerptWord {
  text: string;
  isMatch: boolean;
}

/** Splits a typed query into normalised terms, all of which a record must contain. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(normalizeText(query).split(' '))].filter((term) => term !== '');
}

export function countMatchingTerms(text: string, terms: string[]): number {
  const normalizedText = normalizeText(text);
  return terms.filter((term) => normalizedText.includes(term)).length;
}

/** Returns the first of `notes` that contains the most `terms`, or null when none contains any. */
export function findMatchingNote(notes: string[], terms: string[]): string | null {
  const matchCounts = notes.map((note) => countMatchingTerms(note, terms));
  const highestCount = Math.max(0, ...matchCounts);
  return highestCount === 0 ? null : notes[matchCounts.indexOf(highestCount)];
}

/** Returns the words of `note` from shortly before its first match. An ellipsis marks omitted leading words. */
export function createExcerpt(note: string, terms: string[]): ExcerptWord[] {
  const words = note
    .trim()
    .split(/\s+/)
    .map((text) => ({ text, isMatch: countMatchingTerms(text, terms) > 0 }));
  const startIndex = Math.max(0, words.findIndex((word) => word.isMatch) - LEADING_WORD_COUNT);
  const excerpt = words.slice(startIndex, startIndex + EXCERPT_WORD_COUNT);
  return startIndex === 0 ? excerpt : [{ text: '…', isMatch: false }, ...excerpt];
}
