import { useCallback } from 'react';

import type { BladeWear, GrindHistoryEntry } from '../../domain/blades/bladeWear';
import type { GrindDetails } from '../../domain/blades/formSchemas';
import type { BladeSet, Grind } from '../../domain/log/types';
import type { Database } from '../../services/database/database';
import { readBladeWear } from '../../services/database/repositories/bladeWearRepository';
import { listGrinds } from '../../services/database/repositories/grindRepository';
import { readNextRecordIndex } from '../../services/database/repositories/recordIndex';
import { useDatabaseQuery } from '../common/useDatabaseQuery';
import { useToday } from '../common/useToday';

export function useGrinds(bladeSetId: string): Grind[] {
  const query = useCallback((database: Database) => listGrinds(database, bladeSetId), [bladeSetId]);
  return useDatabaseQuery('log', query);
}

/** Returns the whole history of `bladeSet`, latest first. */
export function useGrindHistory(bladeSet: BladeSet): GrindHistoryEntry[] {
  const today = useToday();
  const grinds = useGrinds(bladeSet.id);
  const query = useCallback(
    (database: Database) => readBladeWear(database, { bladeSet, grinds, today, historyLength: grinds.length }).history,
    [bladeSet, grinds, today],
  );
  return useDatabaseQuery('log', query);
}

/** Returns the wear that saving the grind form would give. `editedGrind` is undefined for a new grind. */
export function useWearPreview(
  bladeSet: BladeSet,
  editedGrind: Grind | undefined,
  { date, sameDayOrder }: Omit<GrindDetails, 'note'>,
): BladeWear {
  const today = useToday();
  const storedGrinds = useGrinds(bladeSet.id);
  const query = useCallback(
    (database: Database) => {
      const recordIndex = editedGrind?.recordIndex ?? readNextRecordIndex(database);
      const previewGrind = { id: 'preview', bladeSetId: bladeSet.id, date, sameDayOrder, recordIndex, note: '' };
      const grinds = [...storedGrinds.filter(({ id }) => id !== editedGrind?.id), previewGrind];
      return readBladeWear(database, { bladeSet, grinds, today, historyLength: 0 });
    },
    [bladeSet, editedGrind, storedGrinds, date, sameDayOrder, today],
  );
  return useDatabaseQuery('log', query);
}
