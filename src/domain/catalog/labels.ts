import type { ElementType } from './types';

export const TYPE_ABBREVIATIONS: Record<ElementType, string> = {
  jump: 'J',
  step: 'S',
  spin: 'Sp',
  lift: 'L',
  twist: 'Tw',
  throw: 'Th',
  death_spiral: 'DS',
  dance_step: 'DSt',
  pattern: 'PD',
};

export const TYPE_LABELS: Record<ElementType, string> = {
  jump: 'Jumps',
  step: 'Steps',
  spin: 'Spins',
  lift: 'Lifts',
  twist: 'Twists',
  throw: 'Throws',
  death_spiral: 'Death spirals',
  dance_step: 'Dance steps',
  pattern: 'Pattern dances',
};
