import type Decimal from 'decimal.js';

/** Each figure has two decimal places, and `score` is `baseValue` plus `goePoints`. */
export interface Score {
  /** After calls, +REP, the second-half bonus and the sequence factor. */
  baseValue: Decimal;
  goePoints: Decimal;
  score: Decimal;
}

/** An element's share of its entry. The shares add up to the entry's figures. */
export interface ElementScore extends Score {
  elementId: string;
  /** Its own GOE, or its group's where the rules give the group one grade. */
  goe: number;
  /** The code has no published value at this level and the element has no override, so it scores 0. */
  isValueMissing: boolean;
  isOverridden: boolean;
}

export interface EntryScore extends Score {
  /** The GOE of the highest-valued member, the first on a tie. */
  goe: number;
  /** In member order. */
  elementScores: ElementScore[];
}

export interface ProgramScore extends Score {
  missingValueCount: number;
  /** By entry id. Unscored steps are absent. */
  entryScores: ReadonlyMap<string, EntryScore>;
  /** By element id. Unscored steps are absent. */
  elementScores: ReadonlyMap<string, ElementScore>;
}
