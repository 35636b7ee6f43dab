import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PluginList } from '../../types/plugin';
import { deleteComputer } from '../computers/slice';

const initialState: Record<string, PluginList> = {};

/** A copy of each computer's plugin list, by computer id, for the editors to use offline. */
export const pluginListsSlice = createSlice({
  name: 'pluginLists',
  initialState,
  reducers: {
    savePluginList(pluginLists, { payload }: PayloadAction<PluginList>) {
      pluginLists[payload.id] = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(deleteComputer, (pluginLists, { payload: computerId }) => {
      delete pluginLists[computerId];
    }),
});

export const { savePluginList } = pluginListsSlice.actions;
