import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_STROKE_COLOUR } from '../../domain/pattern/swatches';
import type { EraseMode } from '../../domain/pattern/tools/erase';
import { editorSlice } from './editorSlice';

export type PatternTool = 'draw' | 'nudge' | 'erase' | 'colour';

/** Options that replace the tool's own in the row above the toolbar. */
export type PatternPanel = 'partner' | 'background';

interface PatternToolsState {
  tool: PatternTool;
  eraseMode: EraseMode;
  colour: string;
  panel: PatternPanel | null;
  /** The tray entry that the next touch on the rink places. */
  placingEntryId: string | null;
}

const initialState: PatternToolsState = {
  tool: 'draw',
  eraseMode: 'whole',
  colour: DEFAULT_STROKE_COLOUR,
  panel: null,
  placingEntryId: null,
};

export const patternToolsSlice = createSlice({
  name: 'patternTools',
  initialState,
  reducers: {
    setTool(state, { payload }: PayloadAction<PatternTool>) {
      state.tool = payload;
      state.panel = null;
      state.placingEntryId = null;
    },
    setEraseMode(state, { payload }: PayloadAction<EraseMode>) {
      state.eraseMode = payload;
    },
    setColour(state, { payload }: PayloadAction<string>) {
      state.colour = payload;
    },
    setPanel(state, { payload }: PayloadAction<PatternPanel | null>) {
      state.panel = payload;
      state.placingEntryId = null;
    },
    setPlacingEntryId(state, { payload }: PayloadAction<string | null>) {
      state.placingEntryId = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(editorSlice.actions.loadProgram, () => initialState),
});

export const { setTool, setEraseMode, setColour, setPanel, setPlacingEntryId } = patternToolsSlice.actions;
