import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Partner, Program } from '../../domain/program/types';

export const MAX_HISTORY_LENGTH = 50;

export interface EditorState {
  /** The open program. It stays after the editor closes, until another one opens. */
  program: Program | null;
  /** The version that the database holds, or null once it is deleted. The next save writes the difference from it. */
  savedProgram: Program | null;
  hasSaveFailed: boolean;
  undoStack: Program[];
  redoStack: Program[];
  /** Shared by every pane. For a group, this is the id of any member. */
  selectedElementId: string | null;
  partnerView: Partner;
}

const initialState: EditorState = {
  program: null,
  savedProgram: null,
  hasSaveFailed: false,
  undoStack: [],
  redoStack: [],
  selectedElementId: null,
  partnerView: 'both',
};

// The history reducers build on `original(draft)`: reading a program through the draft would wrap it in proxies.
export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    loadProgram: (_draft, { payload }: PayloadAction<Program>) => ({
      ...initialState,
      program: payload,
      savedProgram: payload,
    }),
    pushProgram(draft, { payload }: PayloadAction<Program>) {
      const state = original(draft);
      if (!state?.program) return state;
      const undoStack = [...state.undoStack, state.program].slice(-MAX_HISTORY_LENGTH);
      return { ...state, program: payload, undoStack, redoStack: [] };
    },
    popUndoStack(draft) {
      const state = original(draft);
      const program = state?.undoStack.at(-1);
      if (!state?.program || !program) return state;
      return {
        ...state,
        program,
        undoStack: state.undoStack.slice(0, -1),
        redoStack: [...state.redoStack, state.program],
      };
    },
    popRedoStack(draft) {
      const state = original(draft);
      const program = state?.redoStack.at(-1);
      if (!state?.program || !program) return state;
      return {
        ...state,
        program,
        undoStack: [...state.undoStack, state.program],
        redoStack: state.redoStack.slice(0, -1),
      };
    },
    recordSave(draft, { payload }: PayloadAction<Program>) {
      draft.savedProgram = payload;
      draft.hasSaveFailed = false;
    },
    recordSaveFailure(draft) {
      draft.hasSaveFailed = true;
    },
    recordDeletion(draft, { payload: programId }: PayloadAction<string>) {
      if (draft.program?.id !== programId) return;
      draft.savedProgram = null;
      draft.hasSaveFailed = false;
    },
    setSelectedElementId(draft, { payload }: PayloadAction<string | null>) {
      draft.selectedElementId = payload;
    },
    setPartnerView(draft, { payload }: PayloadAction<Partner>) {
      draft.partnerView = payload;
    },
  },
});

export const { setSelectedElementId, setPartnerView } = editorSlice.actions;
