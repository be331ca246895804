import { createDefaultElement, getCode, isEuler } from '../catalog/codes';
import { assertValidGroup, getDefaultGroupKind, isSecondHalfEntry } from '../catalog/groupRules';
import type { Catalog, ElementCode } from '../catalog/types';
import type { GroupKind, Program, ProgramElement } from '../program/types';
import { scoreEntry } from '../scoring/scoreEntry';
import { MAX_LENGTH_BEATS } from '../timing/limits';
import { getEntryMembers, getNextEntryMembers } from './entryMembers';

/** The fields that an entry stores on its first member only. */
type Placement = Pick<ProgramElement, 'marker' | 'startMs' | 'startBeat' | 'lengthBeats'>;

const NO_PLACEMENT: Placement = { marker: null, startMs: null, startBeat: null, lengthBeats: null };
const NO_GROUP = { groupId: null, groupKind: null };

function sumLengthBeats(members: ProgramElement[]): number | null {
  const totalBeats = members.reduce((sum, member) => sum + (member.lengthBeats ?? 0), 0);
  return totalBeats === 0 ? null : Math.min(totalBeats, MAX_LENGTH_BEATS);
}

/** Takes the marker and the start from the first of `members` that has one, and adds the lengths. */
function mergePlacements(members: ProgramElement[]): Placement {
  const findValue = <Field extends keyof Placement>(field: Field): Placement[Field] | null =>
    members.find((member) => member[field] !== null)?.[field] ?? null;
  return {
    marker: findValue('marker'),
    startMs: findValue('startMs'),
    startBeat: findValue('startBeat'),
    lengthBeats: sumLengthBeats(members),
  };
}

function assignPlacement(members: ProgramElement[], placement: Placement): ProgramElement[] {
  return members.map((member, index) => ({ ...member, ...(index === 0 ? placement : NO_PLACEMENT) }));
}

/** Replaces the adjacent elements `previousMembers` with `nextMembers`. */
function replaceMembers(program: Program, previousMembers: ProgramElement[], nextMembers: ProgramElement[]): Program {
  const elements = [...program.elements];
  elements.splice(elements.indexOf(previousMembers[0]), previousMembers.length, ...nextMembers);
  return { ...program, elements };
}

/** Makes one group of `members`, of the kind that one of them already has or else the default kind for the first. */
function createGroup(catalog: Catalog, members: ProgramElement[], createId: () => string): ProgramElement[] {
  const groupedMember = members.find((member) => member.groupId !== null);
  const groupKind = groupedMember?.groupKind ?? getDefaultGroupKind(catalog, members[0]);
  assertValidGroup(catalog, members, groupKind);

  const groupFields = {
    groupId: groupedMember?.groupId ?? createId(),
    groupKind,
    isSecondHalf: isSecondHalfEntry(members),
  };
  return assignPlacement(members, mergePlacements(members)).map((member) => ({ ...member, ...groupFields }));
}

/** Throws a `RefusalError` if `members` are a group that can take no further jump or lift. */
export function assertGroupHasCapacity(catalog: Catalog, members: ProgramElement[]): void {
  const { groupKind } = members[0];
  const countedMember = members.find((member) => !isEuler(getCode(catalog, member.codeId)));
  if (groupKind !== null && countedMember) assertValidGroup(catalog, [...members, countedMember], groupKind);
}

/**
 * Adds an element of `code` to the end of the element's entry, which becomes a group if it is not one.
 * Under ISU rules the new member takes the entry's grade, which would otherwise drop to 0 behind a higher-valued jump.
 */
export function addGroupMember(
  catalog: Catalog,
  program: Program,
  elementId: string,
  code: ElementCode,
  createId: () => string,
): Program {
  const members = getEntryMembers(program.elements, elementId);
  const goe = program.scoringRules === 'isu' ? scoreEntry(catalog, members, 'isu').goe : 0;
  const newMember = { ...createDefaultElement(code, createId()), goe };
  return replaceMembers(program, members, createGroup(catalog, [...members, newMember], createId));
}

/** Makes one group of the element's entry and the next. The earlier entry's marker and start take precedence. */
export function joinNextEntry(catalog: Catalog, program: Program, elementId: string, createId: () => string): Program {
  const members = [
    ...getEntryMembers(program.elements, elementId),
    ...getNextEntryMembers(program.elements, elementId),
  ];
  return replaceMembers(program, members, createGroup(catalog, members, createId));
}

export function setGroupKind(catalog: Catalog, program: Program, elementId: string, groupKind: GroupKind): Program {
  const members = getEntryMembers(program.elements, elementId);
  assertValidGroup(catalog, members, groupKind);
  return replaceMembers(
    program,
    members,
    members.map((member) => ({ ...member, groupKind })),
  );
}

/** Makes each member of the element's group an entry of its own. The first keeps the marker and timing. */
export function dissolveGroup(program: Program, elementId: string): Program {
  const members = getEntryMembers(program.elements, elementId);
  return replaceMembers(
    program,
    members,
    members.map((member) => ({ ...member, ...NO_GROUP })),
  );
}

/** Deletes the element. Its group's marker and timing pass to the new first member, and a group of one dissolves. */
export function deleteElement(program: Program, elementId: string): Program {
  const members = getEntryMembers(program.elements, elementId);
  const remainingMembers = assignPlacement(
    members.filter(({ id }) => id !== elementId),
    mergePlacements(members),
  );
  return replaceMembers(
    program,
    members,
    remainingMembers.length === 1 ? [{ ...remainingMembers[0], ...NO_GROUP }] : remainingMembers,
  );
}
