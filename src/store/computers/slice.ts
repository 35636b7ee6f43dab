import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Computer } from '../../types/computer';

const initialState: Record<string, Computer> = {};

export const computersSlice = createSlice({
  name: 'computers',
  initialState,
  reducers: {
    saveComputer(computers, { payload }: PayloadAction<Computer>) {
      computers[payload.id] = payload;
    },
    deleteComputer(computers, { payload: id }: PayloadAction<string>) {
      delete computers[id];
    },
  },
});

export const { saveComputer, deleteComputer } = computersSlice.actions;
