import type { Discipline, Partner } from './types';

export function hasPartners(discipline: Discipline): boolean {
  return discipline === 'pairs' || discipline === 'couples_dance';
}

/** Returns whether a stroke or step that belongs to `owner` shows in `partnerView`. */
export function isVisibleInView(owner: Partner, partnerView: Partner): boolean {
  return owner === 'both' || partnerView === 'both' || owner === partnerView;
}
