import { allowsSinglePartner, getCode } from '../catalog/codes';
import type { Catalog } from '../catalog/types';
import type { Partner, Program, ProgramElement } from '../program/types';

/** Adds `newElements` at the end of the list. Steps belong to the partner in view; scored elements belong to both. */
export function appendElements(
  catalog: Catalog,
  program: Program,
  newElements: ProgramElement[],
  partnerView: Partner,
): Program {
  const assignedElements = newElements.map((element) =>
    allowsSinglePartner(getCode(catalog, element.codeId), program.discipline)
      ? { ...element, partner: partnerView }
      : element,
  );
  return { ...program, elements: [...program.elements, ...assignedElements] };
}
