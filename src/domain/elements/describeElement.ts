import { getCode, usesCouplesValue } from '../catalog/codes';
import type { Catalog } from '../catalog/types';
import { formatElement } from '../notation/formatElement';
import { PARTNER_LABELS } from '../program/labels';
import type { Discipline, ProgramElement } from '../program/types';
import { formatGoe, formatLevel, formatScore } from '../scoring/formatScore';
import type { ElementScore } from '../scoring/types';

/** The text of an element's row. */
export interface ElementDescription {
  /** The notation, without the level where `tag` shows it. */
  title: string;
  /** The level, or the partner whose step this is. */
  tag: string | null;
  /** Marks a base value that is not the discipline's published one. */
  valueSource: 'Own value' | 'Couples value' | null;
  name: string;
  /** The whole row, for screen readers. */
  spokenText: string;
}

function describeScore(score: ElementScore | undefined, goe: number): string | null {
  if (!score) return null;
  return score.isValueMissing ? 'Add value' : `GOE ${formatGoe(goe)}, ${formatScore(score.score)}`;
}

export function describeElement(
  catalog: Catalog,
  element: ProgramElement,
  discipline: Discipline,
  score: ElementScore | undefined,
  goe: number,
): ElementDescription {
  const code = getCode(catalog, element.codeId);
  const taggedLevel = code.levels.length > 1 && !code.partnerParts ? element.level : null;
  const partnerLabel = element.partner === 'both' ? null : PARTNER_LABELS[element.partner];
  const couplesValue = usesCouplesValue(code, discipline) ? 'Couples value' : null;
  const valueSource = score?.isOverridden ? 'Own value' : couplesValue;
  const notation = formatElement(catalog, element);
  const noteLabel = element.note === '' ? null : 'has a note';

  return {
    title: taggedLevel === null ? notation : formatElement(catalog, { ...element, level: null }),
    tag: taggedLevel === null ? partnerLabel : `${taggedLevel === 0 ? '' : 'L'}${formatLevel(taggedLevel)}`,
    valueSource,
    name: code.description,
    spokenText: [notation, code.description, partnerLabel, describeScore(score, goe), valueSource, noteLabel]
      .filter((part) => part !== null)
      .join(', '),
  };
}
