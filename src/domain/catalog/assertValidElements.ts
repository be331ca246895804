import { listEntries } from '../program/entries';
import { DISCIPLINE_LABELS } from '../program/labels';
import { MAX_GOE, MIN_GOE } from '../program/limits';
import type { Discipline, Level, ProgramElement } from '../program/types';
import { RefusalError } from '../RefusalError';
import { allowsRepeat, allowsSecondHalf, allowsSinglePartner } from './codes';
import { assertValidGroup } from './groupRules';
import type { Catalog, ElementCode } from './types';

export const MAX_BASE_VALUE = 99.99;
const BASE_VALUE_PATTERN = /^\d{1,2}(\.\d{1,2})?$/;

function isValidLevel(levels: Level[], level: Level | null): boolean {
  return level === null ? levels.length === 0 : levels.includes(level);
}

function assertValidLevels(code: ElementCode, { level, manLevel }: ProgramElement): void {
  if (!isValidLevel(code.levels, level) || !isValidLevel(code.partnerParts?.man.levels ?? [], manLevel)) {
    throw new RefusalError(`${code.code} does not have that level`);
  }
}

function assertValidCalls(code: ElementCode, element: ProgramElement, discipline: Discipline): void {
  const calls = [element.rotationCall, element.edgeCall, element.hasVCall ? ('V' as const) : null];
  const invalidCall = calls.find((call) => call !== null && !code.calls.includes(call));
  if (invalidCall) throw new RefusalError(`${code.code} cannot take the call “${invalidCall}”`);
  if (element.isRepeat && !allowsRepeat(code)) throw new RefusalError(`${code.code} cannot be marked +REP`);
  if (element.isSecondHalf && !allowsSecondHalf(code, discipline)) {
    throw new RefusalError(`${code.code} cannot take the second-half bonus (x), which is for singles jumps`);
  }
}

function assertValidOverrides(code: ElementCode, { baseValueOverrides }: ProgramElement): void {
  for (const [levelKey, baseValue] of Object.entries(baseValueOverrides)) {
    const levelKeys = code.levels.length > 0 ? code.levels.map(String) : ['none'];
    if (!code.isScored || !levelKeys.includes(levelKey)) {
      throw new RefusalError(`${code.code} has no such base value to change`);
    }
    if (!BASE_VALUE_PATTERN.test(baseValue)) {
      throw new RefusalError(`A base value runs from 0 to ${MAX_BASE_VALUE}, with up to two decimal places`);
    }
  }
}

function assertValidElement(catalog: Catalog, element: ProgramElement, discipline: Discipline): void {
  const code = catalog.codesById.get(element.codeId);
  if (!code) throw new RefusalError(`“${element.codeId}” is not a code that Rinktrace knows`);
  if (!code.disciplines.includes(discipline)) {
    throw new RefusalError(`${code.code} is not a code for ${DISCIPLINE_LABELS[discipline]}`);
  }
  if (!Number.isInteger(element.goe) || element.goe < MIN_GOE || element.goe > MAX_GOE) {
    throw new RefusalError(`The GOE of ${code.code} must be a whole number from ${MIN_GOE} to +${MAX_GOE}`);
  }
  if (element.partner !== 'both' && !allowsSinglePartner(code, discipline)) {
    throw new RefusalError(`${code.code} cannot belong to one partner`);
  }
  assertValidLevels(code, element);
  assertValidCalls(code, element, discipline);
  assertValidOverrides(code, element);
}

function assertValidGroups(catalog: Catalog, elements: ProgramElement[]): void {
  const seenGroupIds = new Set<string>();
  for (const { members } of listEntries(elements)) {
    const { groupId, groupKind } = members[0];
    if (groupId === null && groupKind === null) continue;
    if (groupId === null || groupKind === null || members.some((member) => member.groupKind !== groupKind)) {
      throw new RefusalError('A group must be one combination, sequence or combination lift');
    }
    if (seenGroupIds.has(groupId)) throw new RefusalError('The parts of a combination or sequence must stay together');
    seenGroupIds.add(groupId);
    assertValidGroup(catalog, members, groupKind);
  }
}

/** Throws a `RefusalError` that names the first code, level, call, override, partner or group that is not allowed. */
export function assertValidElements(catalog: Catalog, elements: ProgramElement[], discipline: Discipline): void {
  for (const element of elements) assertValidElement(catalog, element, discipline);
  assertValidGroups(catalog, elements);
}
