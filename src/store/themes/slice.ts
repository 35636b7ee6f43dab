import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Theme } from '../../types/theme';

const initialState: Record<string, Theme> = {};

export const themesSlice = createSlice({
  name: 'themes',
  initialState,
  reducers: {
    saveTheme(themes, { payload }: PayloadAction<Theme>) {
      themes[payload.id] = payload;
    },
    deleteTheme(themes, { payload: id }: PayloadAction<string>) {
      delete themes[id];
    },
  },
});

export const { saveTheme, deleteTheme } = themesSlice.actions;
