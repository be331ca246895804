import isEqual from 'fast-deep-equal';

import { assertWithinLimits } from '../domain/program/limits';
import type { Program } from '../domain/program/types';
import { saveProgramChanges } from '../services/database/repositories/programChanges';
import { readProgram } from '../services/database/repositories/programRepository';
import { selectProgram } from './editorSelectors';
import { editorSlice } from './slices/editorSlice';
import type { AppThunk } from './store';

const { loadProgram, pushProgram, popUndoStack, popRedoStack, recordSave, recordSaveFailure } = editorSlice.actions;

/** A pure edit. It throws a `RefusalError` to refuse. */
export type ProgramEdit = (program: Program, createId: () => string) => Program;

export function openProgram(programId: string): AppThunk {
  return (dispatch, _getState, { database }) => {
    dispatch(loadProgram(readProgram(database, programId)));
  };
}

/** Writes every unsaved change. A failed write keeps the changes in the store and sets `hasSaveFailed`. */
export function saveProgram(): AppThunk {
  return (dispatch, getState, { database }) => {
    const { program, savedProgram } = getState().editor;
    if (program === null || savedProgram === null) return;
    try {
      saveProgramChanges(database, savedProgram, program);
    } catch {
      dispatch(recordSaveFailure());
      return;
    }
    dispatch(recordSave(program));
  };
}

/** Applies `edit` as one history entry and one transaction. An edit that changes nothing is neither. */
export function editProgram(edit: ProgramEdit): AppThunk {
  return (dispatch, getState, { services }) => {
    const program = selectProgram(getState());
    const editedProgram = edit(program, services.createId);
    if (isEqual(editedProgram, program)) return;
    assertWithinLimits(editedProgram);
    dispatch(pushProgram({ ...editedProgram, updatedAt: services.clock.getNow().toISOString() }));
    dispatch(saveProgram());
  };
}

export function undoEdit(): AppThunk {
  return (dispatch) => {
    dispatch(popUndoStack());
    dispatch(saveProgram());
  };
}

export function redoEdit(): AppThunk {
  return (dispatch) => {
    dispatch(popRedoStack());
    dispatch(saveProgram());
  };
}
