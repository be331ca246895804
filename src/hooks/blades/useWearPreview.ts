import { useCallback } from 'react';

import type { BladeWear } from '../../domain/blades/bladeWear';
import type { GrindDetails } from '../../domain/blades/formSchemas';
import type { BladeSet, Grind } from '../../domain/log/types';
import type { Database } from '../../services/database/database';
import { readBladeWear } from '../../services/database/repositories/bladeWearRepository';
import { readNextRecordIndex } from '../../services/database/repositories/recordIndex';
import { useDatabaseQuery } from '../common/useDatabaseQuery';
import { useToday } from '../common/useToday';
import { useGrinds } from './useGrinds';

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
