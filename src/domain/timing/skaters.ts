import type { Partner } from '../program/types';

export type Skater = Exclude<Partner, 'both'>;

export function listSkaters(partner: Partner): Skater[] {
  return partner === 'both' ? ['man', 'lady'] : [partner];
}
