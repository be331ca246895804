import { createElement } from '../program/createProgram';
import { hasPartners } from '../program/disciplines';
import type { Discipline, Level, ProgramElement } from '../program/types';
import type { Catalog, ElementCode } from './types';

const EULER_CODE_ID = 'Eu';
const DEFAULT_LEVEL = 1;

export function getCode(catalog: Catalog, codeId: string): ElementCode {
  const code = catalog.codesById.get(codeId);
  if (!code) throw new Error(`codeId must be in the catalog, received ${codeId}`);
  return code;
}

/** Returns level 1 where `code` has it, otherwise its lowest level, or null for a code without levels. */
export function getDefaultLevel(code: ElementCode): Level | null {
  return code.levels.includes(DEFAULT_LEVEL) ? DEFAULT_LEVEL : (code.levels.at(0) ?? null);
}

/** Returns an element of `code` at its default level, with no calls and a GOE of 0. */
export function createDefaultElement(code: ElementCode, id: string): ProgramElement {
  const level = getDefaultLevel(code);
  return createElement({ id, codeId: code.id, level, manLevel: code.partnerParts ? level : null });
}

export function isEuler(code: ElementCode): boolean {
  return code.id === EULER_CODE_ID;
}

export function allowsRepeat(code: ElementCode): boolean {
  return code.type === 'jump' && !isEuler(code);
}

export function allowsSecondHalf(code: ElementCode, discipline: Discipline): boolean {
  return code.type === 'jump' && discipline === 'single';
}

/** Returns whether an element of `code` may belong to the man or the lady alone. */
export function allowsSinglePartner(code: ElementCode, discipline: Discipline): boolean {
  return !code.isScored && hasPartners(discipline);
}

/** Returns whether `code` is scored in `discipline` with a value that was published for couples only. */
export function usesCouplesValue(code: ElementCode, discipline: Discipline): boolean {
  return discipline === 'solo_dance_uk' && code.season !== null;
}
