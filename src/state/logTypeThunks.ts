import { parseTypeName } from '../domain/log/logTypes';
import { getNextSortIndex } from '../domain/log/sortIndex';
import type { LogType, TypeKind } from '../domain/log/types';
import {
  countTypeUses,
  deleteType,
  insertTypes,
  listTypes,
  mergeTypes,
  updateTypes,
} from '../services/database/repositories/typeRepository';
import { invalidateLog } from './slices/revisionsSlice';
import type { AppThunk } from './store';

/** Returns the new type's id. Throws a `RefusalError` for an invalid `nameText`. */
export function addLogType(kind: TypeKind, nameText: string): AppThunk<string> {
  return (dispatch, _getState, { database, services }) => {
    const types = listTypes(database, kind);
    const name = parseTypeName(nameText, types);
    const id = services.createId();
    insertTypes(database, kind, [{ id, name, lastUsedAt: null, sortIndex: getNextSortIndex(types) }]);
    dispatch(invalidateLog());
    return id;
  };
}

/** Throws a `RefusalError` for an invalid `nameText`. */
export function renameLogType(kind: TypeKind, typeId: string, nameText: string): AppThunk {
  return (dispatch, _getState, { database }) => {
    const otherTypes = listTypes(database, kind).filter((type) => type.id !== typeId);
    updateTypes(database, kind, [typeId], { name: parseTypeName(nameText, otherTypes) });
    dispatch(invalidateLog());
  };
}

export function countLogTypeUses(kind: TypeKind, typeId: string): AppThunk<number> {
  return (_dispatch, _getState, { database }) => countTypeUses(database, kind, typeId);
}

/** Throws while a record has the type. */
export function deleteLogType(kind: TypeKind, typeId: string): AppThunk {
  return (dispatch, _getState, { database }) => {
    deleteType(database, kind, typeId);
    dispatch(invalidateLog());
  };
}

export function mergeLogTypes(kind: TypeKind, source: LogType, target: LogType): AppThunk {
  return (dispatch, _getState, { database }) => {
    mergeTypes(database, kind, source, target);
    dispatch(invalidateLog());
  };
}
