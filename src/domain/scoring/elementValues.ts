import Decimal from 'decimal.js';

import { getCode } from '../catalog/codes';
import type { Catalog, ElementCode } from '../catalog/types';
import type { Level, ProgramElement } from '../program/types';

export const DEFAULT_GOE_RATE = new Decimal('0.1');

/** The value of an element, or of one partner's half of it, before +REP and the second-half bonus. */
export interface PartValue {
  value: Decimal;
  /** ISU points per grade. */
  goeStep: Decimal;
  negativeGoeStep: Decimal;
  source: 'published' | 'override' | 'missing';
}

type ElementCalls = Pick<ProgramElement, 'rotationCall' | 'edgeCall' | 'hasVCall'>;

/** Returns the published value of `code` at `level` after `calls`, as decimal text, or undefined if there is none. */
export function getPublishedValue(code: ElementCode, level: Level | null, calls: ElementCalls): string | undefined {
  // The calls q and ! leave the base value unchanged.
  const callKey = [calls.edgeCall, calls.rotationCall, calls.hasVCall ? 'V' : null]
    .filter((call) => call !== 'q' && call !== '!')
    .join('');
  return (code.callValues[callKey] ?? code.baseValues)[level ?? 'none'];
}

function createDefaultStepValue(baseValue: string, source: PartValue['source']): PartValue {
  const goeStep = DEFAULT_GOE_RATE.times(baseValue);
  return { value: new Decimal(baseValue), goeStep, negativeGoeStep: goeStep, source };
}

function getPartValue(code: ElementCode, level: Level | null, element: ProgramElement): PartValue {
  const levelKey = level ?? 'none';
  const override = element.baseValueOverrides[levelKey];
  if (override !== undefined) return createDefaultStepValue(override, 'override');

  const publishedValue = getPublishedValue(code, level, element);
  if (publishedValue === undefined) return createDefaultStepValue('0', 'missing');

  const goeStep = code.goeSteps[levelKey];
  if (goeStep === undefined) return createDefaultStepValue(publishedValue, 'published');
  return {
    value: new Decimal(publishedValue),
    goeStep: new Decimal(goeStep),
    negativeGoeStep: new Decimal(code.negativeGoeSteps[levelKey] ?? goeStep),
    source: 'published',
  };
}

/**
 * Returns one value, or the lady's and the man's for an element with a level for each partner.
 * An override replaces the published value of its level whatever the calls, and serves each partner at that level.
 */
export function listPartValues(catalog: Catalog, element: ProgramElement): PartValue[] {
  const code = getCode(catalog, element.codeId);
  if (!code.partnerParts) return [getPartValue(code, element.level, element)];
  const { lady, man } = code.partnerParts;
  return [getPartValue(lady, element.level, element), getPartValue(man, element.manLevel, element)];
}
