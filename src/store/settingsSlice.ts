import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { parseSettings, type Settings } from '../database/settings';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: parseSettings({}, 'en'),
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
