import { assertValidElements } from '../catalog/assertValidElements';
import { createDefaultElement, getDefaultLevel } from '../catalog/codes';
import { getDefaultGroupKind } from '../catalog/groupRules';
import type { Catalog } from '../catalog/types';
import { assertWithinLimits } from '../program/limits';
import type { Discipline, ProgramElement } from '../program/types';
import { RefusalError } from '../RefusalError';
import { formatCount } from '../text/formatCount';
import { quoteText, resolveWord } from './resolveWord';
import { findSpellings, formatSpelling, type Spelling } from './spellings';
import { splitEntries, SUFFIX, type EntryText } from './splitEntries';

export const MAX_TYPED_TEXT_LENGTH = 30_000;

interface ParseContext {
  catalog: Catalog;
  discipline: Discipline;
  createId: () => string;
}

function createMember({ code, marks }: Spelling, id: string): ProgramElement {
  return { ...createDefaultElement(code, id), ...marks, level: marks.level ?? getDefaultLevel(code) };
}

/** Joins the two halves of an element with a level for each partner, which may be written in either order. */
function createPartnerElement(spellings: Spelling[], half: Spelling, id: string): ProgramElement {
  const lady = spellings.find(({ code, partner }) => code === half.code && partner === 'lady');
  const man = spellings.find(({ code, partner }) => code === half.code && partner === 'man');
  if (!lady || !man || spellings.length > 2) {
    throw new RefusalError(`Write this element with one part for each partner, like ${formatSpelling(half)}`);
  }
  return { ...createMember(lady, id), manLevel: man.marks.level ?? getDefaultLevel(man.code) };
}

function groupMembers(context: ParseContext, members: ProgramElement[], isSequence: boolean): ProgramElement[] {
  if (members.length === 1) return members;
  const groupKind = isSequence ? 'sequence' : getDefaultGroupKind(context.catalog, members[0]);
  const groupId = context.createId();
  return members.map((member) => ({ ...member, groupId, groupKind }));
}

/** Returns whether `text` ends with a valid word and an x, as in `2Ax`. In `3Lx` the x is a typing error instead. */
function hasAttachedSecondHalfMark(catalog: Catalog, text: string): boolean {
  const lastWord = text.slice(text.lastIndexOf('+') + 1, -1);
  return /x$/i.test(text) && (SUFFIX.test(lastWord) || findSpellings(catalog, lastWord).length > 0);
}

function parseEntry(context: ParseContext, entryText: EntryText): ProgramElement[] {
  const { catalog, discipline, createId } = context;
  const { text } = entryText;
  const hasAttachedMark = hasAttachedSecondHalfMark(catalog, text);
  const isSecondHalf = entryText.isSecondHalf || hasAttachedMark;
  const words = (hasAttachedMark ? text.slice(0, -1) : text).split('+');
  if (words.includes('') || SUFFIX.test(words[0]) || text.toLowerCase() === 'x') {
    throw new RefusalError(`${quoteText(text)} is missing a code`);
  }

  const spellings: Spelling[] = [];
  const repeatIndexes = new Set<number>();
  for (const word of words) {
    if (!SUFFIX.test(word)) spellings.push(resolveWord(catalog, word, discipline, entryText));
    else if (word.toUpperCase() === 'REP') repeatIndexes.add(spellings.length - 1);
  }

  const partnerHalf = spellings.find(({ partner }) => partner !== 'both');
  const members = partnerHalf
    ? [createPartnerElement(spellings, partnerHalf, createId())]
    : spellings.map((spelling) => createMember(spelling, createId()));
  return groupMembers(
    context,
    members.map((member, index) => ({ ...member, isSecondHalf, isRepeat: repeatIndexes.has(index) })),
    words.some((word) => word.toUpperCase() === 'SEQ'),
  );
}

/**
 * Parses one code or a whole pasted program into valid elements. A code typed without its level gets the default one.
 * Throws a `RefusalError` that names the first problem, also when `text` holds no code.
 */
export function parseElements(
  catalog: Catalog,
  text: string,
  discipline: Discipline,
  createId: () => string,
): ProgramElement[] {
  if (text.length > MAX_TYPED_TEXT_LENGTH) {
    throw new RefusalError(`Enter up to ${formatCount(MAX_TYPED_TEXT_LENGTH, 'character')} at a time`);
  }
  const hasStepNumbers = discipline === 'couples_dance' || discipline === 'solo_dance_uk';
  const context = { catalog, discipline, createId };
  const elements = splitEntries(text, hasStepNumbers).flatMap((entryText) => parseEntry(context, entryText));
  if (elements.length === 0) throw new RefusalError('There is no code to add');

  assertWithinLimits({ strokes: [], elements });
  assertValidElements(catalog, elements, discipline);
  return elements;
}
