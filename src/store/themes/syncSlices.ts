import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { IdSchema } from '../../types/common';
import { createId } from '../../utils/id';

export const InstallationSchema = v.object({ id: IdSchema });

/** Identifies this device's saves in a theme's version vector. */
export const installationSlice = createSlice({
  name: 'installation',
  initialState: () => ({ id: createId() }),
  reducers: {},
});

export const themeSyncSlice = createSlice({
  name: 'themeSync',
  initialState: { hasFailed: false },
  reducers: {
    setHasSyncFailed(themeSync, { payload }: PayloadAction<boolean>) {
      themeSync.hasFailed = payload;
    },
  },
});

export const { setHasSyncFailed } = themeSyncSlice.actions;
