import { GROUP_KIND_LABELS } from '../program/labels';
import type { GroupKind, ProgramElement } from '../program/types';
import { RefusalError } from '../RefusalError';
import { getCode, isEuler } from './codes';
import type { Catalog, ElementCode } from './types';

const MAX_JUMP_COUNT = 3;
const MAX_LIFT_COUNT = 2;

/** Returns the kinds of group that `code` can be a member of, the default first. */
export function listGroupKinds(code: ElementCode): GroupKind[] {
  if (code.type === 'jump') return ['combo', 'sequence'];
  return code.type === 'lift' ? ['combo_lift'] : [];
}

/** Returns the kind of a new group that starts with `member`. `assertValidGroup` refuses a code that has none. */
export function getDefaultGroupKind(catalog: Catalog, member: ProgramElement): GroupKind {
  return listGroupKinds(getCode(catalog, member.codeId)).at(0) ?? 'combo';
}

/**
 * Throws a `RefusalError` unless `members`, in order, can form a group of `kind`.
 * An Euler between two jumps is not counted. At either end it counts as a jump, so that `3Lz+Eu+3S` can be built, and
 * taken apart, one jump at a time.
 */
export function assertValidGroup(catalog: Catalog, members: Pick<ProgramElement, 'codeId'>[], kind: GroupKind): void {
  const subject = `A ${GROUP_KIND_LABELS[kind].toLowerCase()}`;
  const [memberNoun, maxCount] = kind === 'combo_lift' ? ['lifts', MAX_LIFT_COUNT] : ['jumps', MAX_JUMP_COUNT];
  const codes = members.map((member) => getCode(catalog, member.codeId));

  const invalidCode = codes.find((code) => !listGroupKinds(code).includes(kind));
  if (invalidCode) throw new RefusalError(`${subject} holds only ${memberNoun}, and ${invalidCode.code} is not one`);
  if (codes.length < 2) throw new RefusalError(`${subject} needs at least 2 ${memberNoun}`);
  if (codes.filter(isEuler).length > 1) throw new RefusalError(`${subject} holds only one Euler`);

  const linkingEulerCount = codes.slice(1, -1).filter(isEuler).length;
  if (codes.length - linkingEulerCount > maxCount) {
    throw new RefusalError(`${subject} holds up to ${maxCount} ${memberNoun}`);
  }
}

/** The second-half bonus belongs to a whole entry, so an edit should set `isSecondHalf` on every member. */
export function isSecondHalfEntry(members: ProgramElement[]): boolean {
  return members.some((member) => member.isSecondHalf);
}
