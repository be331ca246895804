import { assertValidElements } from '../catalog/assertValidElements';
import type { Catalog } from '../catalog/types';
import { updateElements } from '../program/entries';
import type { Level, Program, ProgramElement } from '../program/types';
import { getEntryMembers } from './entryMembers';

function updateMembers(program: Program, members: ProgramElement[], changes: Partial<ProgramElement>): Program {
  return { ...program, elements: updateElements(program.elements, new Map(members.map(({ id }) => [id, changes]))) };
}

function getElement(program: Program, elementId: string): ProgramElement {
  const element = program.elements.find(({ id }) => id === elementId);
  if (!element) throw new Error(`elementId must be the id of an element in program, received ${elementId}`);
  return element;
}

/** Applies `changes` to one element. Throws a `RefusalError` for a level, call or value that its code cannot have. */
export function updateElement(
  catalog: Catalog,
  program: Program,
  elementId: string,
  changes: Partial<ProgramElement>,
): Program {
  const editedProgram = updateMembers(program, [getElement(program, elementId)], changes);
  assertValidElements(catalog, getEntryMembers(editedProgram.elements, elementId), program.discipline);
  return editedProgram;
}

/** Grades the element, or under ISU rules every member of its group. */
export function setGoe(program: Program, elementId: string, goe: number): Program {
  const members =
    program.scoringRules === 'isu' ? getEntryMembers(program.elements, elementId) : [getElement(program, elementId)];
  return updateMembers(program, members, { goe });
}

/** Sets the second-half bonus on every member of the element's entry. */
export function setSecondHalf(program: Program, elementId: string, isSecondHalf: boolean): Program {
  return updateMembers(program, getEntryMembers(program.elements, elementId), { isSecondHalf });
}

/** Overrides the element's base value at `level` with decimal text. A null `baseValue` restores the published one. */
export function setBaseValue(
  catalog: Catalog,
  program: Program,
  elementId: string,
  level: Level | null,
  baseValue: string | null,
): Program {
  const baseValueOverrides = { ...getElement(program, elementId).baseValueOverrides };
  if (baseValue === null) delete baseValueOverrides[level ?? 'none'];
  else baseValueOverrides[level ?? 'none'] = baseValue;
  return updateElement(catalog, program, elementId, { baseValueOverrides });
}
