import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Layout } from '../../types/layout';

const initialState: Record<string, Layout> = {};

export const layoutsSlice = createSlice({
  name: 'layouts',
  initialState,
  reducers: {
    saveLayout(layouts, { payload }: PayloadAction<Layout>) {
      layouts[payload.id] = payload;
    },
    deleteLayout(layouts, { payload: id }: PayloadAction<string>) {
      delete layouts[id];
    },
  },
});

export const { saveLayout, deleteLayout } = layoutsSlice.actions;
