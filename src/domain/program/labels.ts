import type { Discipline, GroupKind, Partner, TimingMode } from './types';

export const DISCIPLINE_LABELS: Record<Discipline, string> = {
  single: 'Singles',
  pairs: 'Pairs',
  couples_dance: 'Couples dance',
  solo_dance_uk: 'UK solo dance',
};

export const TIMING_MODE_LABELS: Record<TimingMode, string> = { time: 'Time-based', beat: 'Beat-based' };

export const PARTNER_LABELS: Record<Partner, string> = { man: 'Man', lady: 'Lady', both: 'Both' };

export const GROUP_KIND_LABELS: Record<GroupKind, string> = {
  combo: 'Combination',
  sequence: 'Sequence',
  combo_lift: 'Combination lift',
};
