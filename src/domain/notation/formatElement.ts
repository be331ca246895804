import { getCode } from '../catalog/codes';
import { isSecondHalfEntry } from '../catalog/groupRules';
import type { Catalog, ElementCode } from '../catalog/types';
import type { ProgramElement } from '../program/types';
import { formatLevel } from '../scoring/formatScore';

/** What a protocol prints directly after a code. */
export type CodeMarks = Pick<ProgramElement, 'level' | 'edgeCall' | 'rotationCall' | 'hasVCall'>;

/** Returns the printed signs of `marks` in protocol order. */
export function listSigns({ level, edgeCall, rotationCall, hasVCall }: CodeMarks): string[] {
  const signs = [level === null ? null : formatLevel(level), edgeCall, rotationCall, hasVCall ? 'V' : null];
  return signs.filter((sign) => sign !== null);
}

/** Formats `code` with its levels and calls: `3Lze<`, `CCoSp3V`, `SyTwW4+SyTwM3`. A null level is left out. */
export function formatCode(code: ElementCode, marks: CodeMarks & Pick<ProgramElement, 'manLevel'>): string {
  if (!code.partnerParts) return code.code + listSigns(marks).join('');
  const { lady, man } = code.partnerParts;
  return `${formatCode(lady, marks)}+${formatCode(man, { ...marks, level: marks.manLevel })}`;
}

function formatMember(catalog: Catalog, element: ProgramElement): string {
  return formatCode(getCode(catalog, element.codeId), element) + (element.isRepeat ? '+REP' : '');
}

function formatSecondHalf(members: ProgramElement[]): string {
  return isSecondHalfEntry(members) ? ' x' : '';
}

/** Formats one element without its group: `FCSp4`, `3Lo+REP x`. */
export function formatElement(catalog: Catalog, element: ProgramElement): string {
  return formatMember(catalog, element) + formatSecondHalf([element]);
}

/** Formats one element or group as a protocol prints it: `3Lz+3T`, `3F+2A+SEQ x`. */
export function formatEntry(catalog: Catalog, members: ProgramElement[]): string {
  const memberText = members.map((member) => formatMember(catalog, member)).join('+');
  return memberText + (members[0].groupKind === 'sequence' ? '+SEQ' : '') + formatSecondHalf(members);
}
