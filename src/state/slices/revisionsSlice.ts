import { createSlice } from '@reduxjs/toolkit';

/** Counts the writes to each area of the database, so that mounted queries know when to run again. */
export const revisionsSlice = createSlice({
  name: 'revisions',
  initialState: { programs: 0, log: 0 },
  reducers: {
    invalidatePrograms(state) {
      state.programs += 1;
    },
    invalidateLog(state) {
      state.log += 1;
    },
  },
});

export const { invalidatePrograms, invalidateLog } = revisionsSlice.actions;
