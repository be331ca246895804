import { DISCIPLINE_LABELS, TIMING_MODE_LABELS } from '../../domain/program/labels';
import type { Discipline, TimingMode } from '../../domain/program/types';
import type { DescribedOption } from '../common/OptionCards';

export const DISCIPLINE_OPTIONS: DescribedOption<Discipline>[] = [
  { value: 'single', label: DISCIPLINE_LABELS.single, icon: 'person-outline', description: 'Jumps, spins and steps' },
  { value: 'pairs', label: DISCIPLINE_LABELS.pairs, icon: 'people-outline', description: 'Lifts, twists and throws' },
  {
    value: 'couples_dance',
    label: DISCIPLINE_LABELS.couples_dance,
    icon: 'infinite-outline',
    description: 'Steps for each partner',
  },
  {
    value: 'solo_dance_uk',
    label: DISCIPLINE_LABELS.solo_dance_uk,
    icon: 'footsteps-outline',
    description: 'Pattern and free dances',
  },
];

export const TIMING_MODE_OPTIONS: DescribedOption<TimingMode>[] = [
  {
    value: 'time',
    label: TIMING_MODE_LABELS.time,
    icon: 'musical-notes-outline',
    description: 'Tap along to your music',
  },
  { value: 'beat', label: TIMING_MODE_LABELS.beat, icon: 'pulse-outline', description: 'Count in bars and beats' },
];
