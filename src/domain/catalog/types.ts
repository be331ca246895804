import type { BaseValues, Discipline, EdgeCall, Level, RotationCall } from '../program/types';

export const ELEMENT_TYPES = [
  'jump',
  'step',
  'spin',
  'lift',
  'twist',
  'throw',
  'death_spiral',
  'dance_step',
  'pattern',
] as const;
export type ElementType = (typeof ELEMENT_TYPES)[number];

export type Call = RotationCall | EdgeCall | 'V';

export interface ElementCode {
  /** Equal to `code`, except for `ChSp-dance` and `DSp-solo`, whose codes another discipline also uses. */
  id: string;
  code: string;
  description: string;
  type: ElementType;
  disciplines: Discipline[];
  /** Other spellings of `code`, for typed entry and search. */
  aliases: string[];
  /** Search words that `description` lacks. */
  keywords: string;
  /** False for steps, holds and field moves, which have no level, GOE or score. */
  isScored: boolean;
  /** Ascending. Choreographic elements have level 1 only. */
  levels: Level[];
  /** The season of the oldest value, or null if the code has no published values. */
  season: string | null;
  /** Empty for an unscored code, and for a solo dance code without published values. */
  baseValues: BaseValues;
  calls: Call[];
  /** Base values by the calls that lower them: `<`, `<<`, `e`, `e<`, `e<<` and `V`. */
  callValues: Partial<Record<string, BaseValues>>;
  /** ISU points per grade. A missing level takes 10 % of its base value. */
  goeSteps: BaseValues;
  /** Replaces `goeSteps` for negative grades. */
  negativeGoeSteps: BaseValues;
  /**
   * The two halves of an element with a level for each partner, such as `SyTwW+SyTwM`; otherwise null.
   * The `baseValues` of such a code are one partner's.
   */
  partnerParts: { lady: ElementCode; man: ElementCode } | null;
}

/** One line of element-codes.json. `levels` is needed only where there are no `baseValues` to derive it from. */
export interface CodeRecord
  extends
    Pick<ElementCode, 'id' | 'code' | 'description' | 'type' | 'disciplines'>,
    Partial<Omit<ElementCode, 'id' | 'code' | 'description' | 'type' | 'disciplines' | 'isScored' | 'partnerParts'>> {
  /** On the lady's half of an element with a level for each partner: the man's half, and the name of the whole. */
  partnerElement?: { manCodeId: string; description: string };
}

export interface Catalog {
  /** Every code that a program can hold, in display order. */
  codes: ElementCode[];
  codesById: ReadonlyMap<string, ElementCode>;
}
