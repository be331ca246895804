import Decimal from 'decimal.js';

import { isSecondHalfEntry } from '../catalog/groupRules';
import type { Catalog } from '../catalog/types';
import type { GroupKind, ProgramElement, ScoringRules } from '../program/types';
import { DEFAULT_GOE_RATE, listPartValues, type PartValue } from './elementValues';
import type { ElementScore, EntryScore, Score } from './types';

const ZERO = new Decimal(0);
const REPEAT_FACTOR = '0.8';
const SECOND_HALF_FACTOR = '1.1';

interface RuleSet {
  sequenceFactor: string;
  /** The groups that are graded once, by their highest-valued member, and rounded as a whole. */
  singleGradeKinds: GroupKind[];
  getGoePoints: (part: PartValue, goe: number) => Decimal;
}

/** Rounds to two decimal places, half away from zero. */
export function roundScore(value: Decimal): Decimal {
  return value.toDecimalPlaces(2, Decimal.ROUND_HALF_UP);
}

const RULE_SETS: Record<ScoringRules, RuleSet> = {
  simple: {
    sequenceFactor: '0.8',
    singleGradeKinds: ['sequence'],
    getGoePoints: (part, goe) => part.value.times(DEFAULT_GOE_RATE).times(goe),
  },
  isu: {
    sequenceFactor: '1',
    singleGradeKinds: ['combo', 'sequence', 'combo_lift'],
    getGoePoints: (part, goe) => roundScore((goe < 0 ? part.negativeGoeStep : part.goeStep).times(goe)),
  },
};

interface ValuedElement {
  element: ProgramElement;
  parts: PartValue[];
  value: Decimal;
}

function findHighestValued(members: ValuedElement[]): ValuedElement {
  return members.reduce((highest, member) => (member.value.greaterThan(highest.value) ? member : highest));
}

export function sumScores(scores: Score[]): Score {
  const baseValue = scores.reduce((sum, figures) => sum.plus(figures.baseValue), ZERO);
  const score = scores.reduce((sum, figures) => sum.plus(figures.score), ZERO);
  return { baseValue, goePoints: score.minus(baseValue), score };
}

/**
 * Scores `members` with one grade. Each member's share is the step that it adds to the rounded running total, so the
 * whole is rounded once and the shares still add up to it.
 */
function scoreWithOneGrade(members: ValuedElement[], baseFactor: Decimal, ruleSet: RuleSet): ElementScore[] {
  const highestValued = findHighestValued(members);
  const { goe, groupKind } = highestValued.element;
  let runningBaseValue = ZERO;
  let runningScore = ZERO;

  return members.map((member) => {
    const { element, parts, value } = member;
    const exactBaseValue = value.times(element.isRepeat ? REPEAT_FACTOR : 1).times(baseFactor);
    const gradedParts = member === highestValued || groupKind === 'combo_lift' ? parts : [];
    const exactScore = Decimal.sum(exactBaseValue, ...gradedParts.map((part) => ruleSet.getGoePoints(part, goe)));

    const baseValue = roundScore(runningBaseValue.plus(exactBaseValue)).minus(roundScore(runningBaseValue));
    const score = roundScore(runningScore.plus(exactScore)).minus(roundScore(runningScore));
    runningBaseValue = runningBaseValue.plus(exactBaseValue);
    runningScore = runningScore.plus(exactScore);

    return {
      elementId: element.id,
      baseValue,
      goePoints: score.minus(baseValue),
      score,
      goe,
      isValueMissing: parts.some((part) => part.source === 'missing'),
      isOverridden: parts.some((part) => part.source === 'override'),
    };
  });
}

/** Returns whether `rules` grade a group of `kind` once, rather than member by member. */
export function hasSingleGrade(kind: GroupKind | null, rules: ScoringRules): boolean {
  return kind !== null && RULE_SETS[rules].singleGradeKinds.includes(kind);
}

/** Scores one element, or the members of one group. */
export function scoreEntry(catalog: Catalog, members: ProgramElement[], rules: ScoringRules): EntryScore {
  const ruleSet = RULE_SETS[rules];
  const { groupKind } = members[0];
  const baseFactor = Decimal.mul(
    groupKind === 'sequence' ? ruleSet.sequenceFactor : 1,
    isSecondHalfEntry(members) ? SECOND_HALF_FACTOR : 1,
  );
  const valuedMembers = members.map((element) => {
    const parts = listPartValues(catalog, element);
    return { element, parts, value: Decimal.sum(...parts.map((part) => part.value)) };
  });

  const elementScores = hasSingleGrade(groupKind, rules)
    ? scoreWithOneGrade(valuedMembers, baseFactor, ruleSet)
    : valuedMembers.flatMap((member) => scoreWithOneGrade([member], baseFactor, ruleSet));

  return { ...sumScores(elementScores), goe: findHighestValued(valuedMembers).element.goe, elementScores };
}
