import { createSlice } from '@reduxjs/toolkit';

export const patternToolsSlice = createSlice({ name: 'patternTools', initialState: {}, reducers: {} });
