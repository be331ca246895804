import type { SessionDetails } from '../domain/log/sessionFormSchema';
import { getPrefilledValues, type PrefilledValues } from '../domain/log/sessionFormValues';
import { listBladeSets } from '../services/database/repositories/bladeSetRepository';
import { readNextRecordIndex } from '../services/database/repositories/recordIndex';
import {
  deleteSession,
  readLastSession,
  readSession,
  writeSession,
} from '../services/database/repositories/sessionRepository';
import { invalidateLog } from './slices/revisionsSlice';
import type { AppThunk } from './store';

/** Adds a session, or replaces the one with `sessionId` and keeps its position in the recording order. */
export function saveSession(details: SessionDetails, sessionId?: string): AppThunk {
  return (dispatch, _getState, { database, services }) => {
    const id = sessionId ?? services.createId();
    const recordIndex = readSession(database, id)?.recordIndex ?? readNextRecordIndex(database);
    const activities = details.activities.map((activity) => ({ ...activity, id: services.createId() }));
    writeSession(database, { ...details, id, recordIndex, activities }, services.clock.getNow().toISOString());
    dispatch(invalidateLog());
  };
}

export function removeSession(sessionId: string): AppThunk {
  return (dispatch, _getState, { database }) => {
    deleteSession(database, sessionId);
    dispatch(invalidateLog());
  };
}

/** Returns the values of the last session of a type, or null when the type has no session. */
export function readTypePrefill(sessionTypeId: string, today: string): AppThunk<PrefilledValues | null> {
  return (_dispatch, _getState, { database }) => {
    const lastSession = readLastSession(database, today, sessionTypeId);
    return lastSession === undefined ? null : getPrefilledValues(lastSession, listBladeSets(database));
  };
}
