import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Database } from '../services/database/database';
import { readSettings } from '../services/database/repositories/settingsRepository';
import type { Services } from '../services/services';
import { editorSlice } from './slices/editorSlice';
import { patternToolsSlice } from './slices/patternToolsSlice';
import { revisionsSlice } from './slices/revisionsSlice';
import { settingsSlice } from './slices/settingsSlice';

export interface ThunkDependencies {
  services: Services;
  database: Database;
}

const rootReducer = combineSlices(editorSlice, patternToolsSlice, revisionsSlice, settingsSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;

export function createAppStore(dependencies: ThunkDependencies) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { settings: readSettings(dependencies.database) },
    // Both development checks traverse the whole state on every action, which holds up to 51 programs of history.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: dependencies }, immutableCheck: false, serializableCheck: false }),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
