import { lruMemoize } from '@reduxjs/toolkit';

import type { BladeWear } from '../domain/blades/bladeWear';
import type { BladeSetDetails, GrindDetails } from '../domain/blades/formSchemas';
import { getNextSortIndex } from '../domain/log/sortIndex';
import type { BladeSet } from '../domain/log/types';
import type { Database } from '../services/database/database';
import { insertBladeSets, listBladeSets, updateBladeSet } from '../services/database/repositories/bladeSetRepository';
import { listBladeWear } from '../services/database/repositories/bladeWearRepository';
import { deleteGrind, insertGrinds, updateGrind } from '../services/database/repositories/grindRepository';
import { readNextRecordIndex } from '../services/database/repositories/recordIndex';
import { invalidateLog } from './slices/revisionsSlice';
import type { AppThunk } from './store';

const listCachedBladeWear = lruMemoize((database: Database, today: string, _logRevision: number) =>
  listBladeWear(database, today),
);

/** Returns the wear of every set. The badge, the banner, the cards and the alerts share one read for each log revision. */
export function readWearList(today: string): AppThunk<BladeWear[]> {
  return (_dispatch, getState, { database }) => listCachedBladeWear(database, today, getState().revisions.log);
}

export function addBladeSet(details: BladeSetDetails): AppThunk {
  return (dispatch, _getState, { database, services }) => {
    const sortIndex = getNextSortIndex(listBladeSets(database));
    insertBladeSets(database, [
      { ...details, id: services.createId(), notifiedState: 'none', isRetired: false, sortIndex },
    ]);
    dispatch(invalidateLog());
  };
}

export function editBladeSet(
  bladeSetId: string,
  changes: Partial<BladeSetDetails & Pick<BladeSet, 'isRetired'>>,
): AppThunk {
  return (dispatch, _getState, { database }) => {
    updateBladeSet(database, bladeSetId, changes);
    dispatch(invalidateLog());
  };
}

export function addGrind(bladeSetId: string, details: GrindDetails): AppThunk {
  return (dispatch, _getState, { database, services }) => {
    insertGrinds(database, [
      { ...details, id: services.createId(), bladeSetId, recordIndex: readNextRecordIndex(database) },
    ]);
    dispatch(invalidateLog());
  };
}

export function editGrind(grindId: string, details: GrindDetails): AppThunk {
  return (dispatch, _getState, { database }) => {
    updateGrind(database, grindId, details);
    dispatch(invalidateLog());
  };
}

export function removeGrind(grindId: string): AppThunk {
  return (dispatch, _getState, { database }) => {
    deleteGrind(database, grindId);
    dispatch(invalidateLog());
  };
}
