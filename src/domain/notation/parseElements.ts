import { assertValidElements } from '../catalog/assertValidElements';
import { createDefaultElement, getCode, getDefaultLevel } from '../catalog/codes';
import { listGroupKinds } from '../catalog/groupRules';
import type { Catalog } from '../catalog/types';
import { DISCIPLINE_LABELS } from '../program/labels';
import { assertWithinLimits } from '../program/limits';
import type { Discipline, ProgramElement } from '../program/types';
import { RefusalError } from '../RefusalError';
import { formatCount } from '../text/formatCount';
import { findNearestSpelling, findSpellings, formatSpelling, type Spelling } from './spellings';
import { splitEntries, type EntryText } from './splitEntries';

export const MAX_TYPED_TEXT_LENGTH = 30_000;
const MAX_QUOTED_LENGTH = 24;

const SUFFIX = /^(SEQ|REP|COMBO|kp[YNT]+)$/i;
const SECOND_HALF_MARK = /x$/i;

interface ParseContext {
  catalog: Catalog;
  discipline: Discipline;
  createId: () => string;
}

function quoteText(text: string): string {
  const characters = [...text];
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${characters.length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}

function findDisciplineSpellings({ catalog, discipline }: ParseContext, word: string): Spelling[] {
  return findSpellings(catalog, word).filter(({ code }) => code.disciplines.includes(discipline));
}

function resolveWord(context: ParseContext, word: string, previousWord: string): Spelling {
  const spellings = findDisciplineSpellings(context, word);
  if (spellings.length === 1) return spellings[0];
  if (spellings.length > 1) {
    throw new RefusalError(`${quoteText(word)} could be ${spellings.map(formatSpelling).join(' or ')}`);
  }

  const { catalog, discipline } = context;
  const problem =
    findSpellings(catalog, word).length > 0 ? `is not a code for ${DISCIPLINE_LABELS[discipline]}` : 'is not a code';
  const nearest =
    findDisciplineSpellings(context, previousWord + word).at(0) ??
    findNearestSpelling(catalog, word.slice(0, MAX_QUOTED_LENGTH), discipline);
  throw new RefusalError(`${quoteText(word)} ${problem}.${nearest ? ` Did you mean ${formatSpelling(nearest)}?` : ''}`);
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
  const [usualKind = 'combo'] = listGroupKinds(getCode(context.catalog, members[0].codeId));
  const groupId = context.createId();
  return members.map((member) => ({ ...member, groupId, groupKind: isSequence ? 'sequence' : usualKind }));
}

function parseEntry(context: ParseContext, { text, previousWord }: EntryText): ProgramElement[] {
  const isSecondHalf = SECOND_HALF_MARK.test(text);
  const words = text.replace(SECOND_HALF_MARK, '').split('+');
  if (words.includes('') || SUFFIX.test(words[0])) throw new RefusalError(`${quoteText(text)} is missing a code`);

  const spellings: Spelling[] = [];
  const repeatIndexes = new Set<number>();
  for (const word of words) {
    if (!SUFFIX.test(word)) spellings.push(resolveWord(context, word, previousWord));
    else if (word.toUpperCase() === 'REP') repeatIndexes.add(spellings.length - 1);
  }

  const partnerHalf = spellings.find(({ partner }) => partner !== 'both');
  const members = partnerHalf
    ? [createPartnerElement(spellings, partnerHalf, context.createId())]
    : spellings.map((spelling) => createMember(spelling, context.createId()));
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
  const elements: ProgramElement[] = [];
  for (const entryText of splitEntries(text, hasStepNumbers)) {
    elements.push(...parseEntry({ catalog, discipline, createId }, entryText));
  }
  if (elements.length === 0) throw new RefusalError('There is no code to add');

  assertWithinLimits({ strokes: [], elements });
  assertValidElements(catalog, elements, discipline);
  return elements;
}
