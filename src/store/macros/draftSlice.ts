import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Macro } from '../../types/macro';

const initialState: Record<string, Macro> = {};

/** The editor's unsaved changes by macro id. They are stored, so that they outlast the process. */
export const macroDraftsSlice = createSlice({
  name: 'macroDrafts',
  initialState,
  reducers: {
    saveMacroDraft(drafts, { payload }: PayloadAction<Macro>) {
      drafts[payload.id] = payload;
    },
    deleteMacroDraft(drafts, { payload: id }: PayloadAction<string>) {
      delete drafts[id];
    },
  },
});

export const { saveMacroDraft, deleteMacroDraft } = macroDraftsSlice.actions;
