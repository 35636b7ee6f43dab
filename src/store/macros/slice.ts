import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Macro } from '../../types/macro';

const initialState: Record<string, Macro> = {};

export const macrosSlice = createSlice({
  name: 'macros',
  initialState,
  reducers: {
    saveMacro(macros, { payload }: PayloadAction<Macro>) {
      macros[payload.id] = payload;
    },
    deleteMacro(macros, { payload: id }: PayloadAction<string>) {
      delete macros[id];
    },
  },
});

export const { saveMacro, deleteMacro } = macrosSlice.actions;
