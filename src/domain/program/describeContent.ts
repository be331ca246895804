import { getCode } from '../catalog/codes';
import type { Catalog } from '../catalog/types';
import { formatCount } from '../text/formatCount';
import { listEntries } from './entries';
import type { ProgramElement } from './types';

/** Counts the entries, as "7 elements", or as "16 steps" when none is scored. */
export function describeContent(catalog: Catalog, elements: ProgramElement[]): string {
  if (elements.length === 0) return 'No elements';
  const hasScoredElement = elements.some((element) => getCode(catalog, element.codeId).isScored);
  return formatCount(listEntries(elements).length, hasScoredElement ? 'element' : 'step');
}
