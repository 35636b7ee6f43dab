import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_THEME_ID } from '../../constants/defaults';
import type { Settings } from '../../types/settings';

const initialState: Settings = {
  activeComputerId: null,
  themeId: DEFAULT_THEME_ID,
  hapticStrength: 'light',
  idleTimeoutMinutes: 5,
  language: null,
  reportedUnreadableCount: 0,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings(settings, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
});

export const { updateSettings } = settingsSlice.actions;
