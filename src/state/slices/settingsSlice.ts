import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings/settings';
import { writeSettings } from '../../services/database/repositories/settingsRepository';
import type { AppThunk } from '../store';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    mergeSettings: (state, action: PayloadAction<Partial<Settings>>) => ({ ...state, ...action.payload }),
  },
});

export const { mergeSettings } = settingsSlice.actions;

/** Applies `changes` at once and stores them. A failed write throws, and the changes last until the app closes. */
export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch, _getState, { database }) => {
    dispatch(mergeSettings(changes));
    writeSettings(database, changes);
  };
}
