import { listWornSets } from '../../domain/blades/bladeWear';
import type { BladeState } from '../../domain/log/types';
import { useWearList } from './useWearList';

export function useWorstBladeState(): BladeState {
  return listWornSets(useWearList()).at(0)?.state ?? 'none';
}
