import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AdState } from '../../types/entitlement';
import {
  addFullscreenImpression,
  alignAdStateToClock,
} from '../../utils/account/adSchedule';
import { recordClockReading } from './entitlementSlice';

const initialState: AdState = {
  fullscreenShownToday: 0,
  lastFullscreenAt: null,
  day: null,
};

export const adStateSlice = createSlice({
  name: 'adState',
  initialState,
  reducers: {
    recordFullscreenImpression: (
      adState,
      { payload: nowMs }: PayloadAction<number>,
    ) => addFullscreenImpression(adState, nowMs),
  },
  extraReducers: builder =>
    builder.addCase(recordClockReading, (adState, { payload: nowMs }) =>
      alignAdStateToClock(adState, nowMs),
    ),
});

export const { recordFullscreenImpression } = adStateSlice.actions;
