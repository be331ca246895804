import { catalog } from '../../src/data/catalog';
import { formatEntry } from '../../src/domain/notation/formatElement';
import { listEntries } from '../../src/domain/program/entries';
import type { Partner, Program, ProgramElement } from '../../src/domain/program/types';
import { parseNotation } from './notationBuilders';
import { buildProgram } from './programBuilders';

/** Builds a program from typed notation. `changesByIndex` sets further fields of its elements. */
export function buildTypedProgram(
  notation: string,
  overrides: Partial<Program> = {},
  changesByIndex: Record<number, Partial<ProgramElement>> = {},
): Program {
  const program = buildProgram(overrides);
  const elements = parseNotation(notation, program.discipline);
  return { ...program, elements: elements.map((element, index) => ({ ...element, ...changesByIndex[index] })) };
}

/** Returns the notation of the entries in `partnerView`, separated by spaces. */
export function formatProgram(program: Program, partnerView: Partner = 'both'): string {
  return listEntries(program.elements, partnerView)
    .map((entry) => formatEntry(catalog, entry.members))
    .join(' ');
}
