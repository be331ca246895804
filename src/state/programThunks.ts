import { copyProgram } from '../domain/program/copyProgram';
import { createProgram } from '../domain/program/createProgram';
import type { Program, ProgramDetails } from '../domain/program/types';
import {
  deleteProgram,
  insertProgram,
  readProgram,
  updateProgramName,
} from '../services/database/repositories/programRepository';
import { editorSlice } from './slices/editorSlice';
import { invalidatePrograms } from './slices/revisionsSlice';
import type { AppThunk } from './store';

/** Stores a new, empty program and returns its id. */
export function addProgram(details: Pick<ProgramDetails, 'name' | 'discipline' | 'timingMode'>): AppThunk<string> {
  return (dispatch, getState, { database, services }) => {
    const program = createProgram({
      ...details,
      id: services.createId(),
      scoringRules: getState().settings.lastScoringRules,
      createdAt: services.clock.getNow().toISOString(),
    });
    insertProgram(database, program);
    dispatch(invalidatePrograms());
    return program.id;
  };
}

export function readStoredProgram(programId: string): AppThunk<Program> {
  return (_dispatch, _getState, { database }) => readProgram(database, programId);
}

export function duplicateProgram(program: Program): AppThunk {
  return (dispatch, _getState, { database, services }) => {
    insertProgram(database, copyProgram(program, services.createId, services.clock.getNow().toISOString()));
    dispatch(invalidatePrograms());
  };
}

export function renameProgram(programId: string, name: string): AppThunk {
  return (dispatch, _getState, { database, services }) => {
    updateProgramName(database, programId, name, services.clock.getNow().toISOString());
    dispatch(invalidatePrograms());
  };
}

export function removeProgram(programId: string): AppThunk {
  return (dispatch, _getState, { database }) => {
    deleteProgram(database, programId);
    dispatch(editorSlice.actions.recordDeletion(programId));
    dispatch(invalidatePrograms());
  };
}
