import type { ScoringRules } from '../domain/program/types';
import { VALUES_SEASON } from './catalog';

interface ScoringRulesText {
  name: string;
  chipLabel: string;
  description: string;
}

export const SCORING_RULES_TEXT: Record<ScoringRules, ScoringRulesText> = {
  simple: {
    name: 'Simple',
    chipLabel: 'Simple scoring',
    description:
      'Each grade is worth 10\u00a0% of the base value. Jumps in a combination are graded one by one, and a sequence counts 80\u00a0%.',
  },
  isu: {
    name: `ISU ${VALUES_SEASON}`,
    chipLabel: `ISU ${VALUES_SEASON}`,
    description:
      'The number that a protocol shows. A combination or sequence has one grade, a sequence counts in full, and grades follow the ISU tables.',
  },
};
