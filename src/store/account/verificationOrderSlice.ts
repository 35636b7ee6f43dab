import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { recordSignIn, recordSignOut } from './entitlementSlice';

/** Numbers the verification requests, so that a late reply cannot undo a newer one or a sign-out. */
export const verificationOrderSlice = createSlice({
  name: 'verificationOrder',
  initialState: { lastStartedNumber: 0, lastSettledNumber: 0 },
  reducers: {
    startVerification(order) {
      order.lastStartedNumber += 1;
    },
    settleVerification(order, { payload }: PayloadAction<number>) {
      order.lastSettledNumber = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(recordSignIn, recordSignOut), order => {
      order.lastSettledNumber = order.lastStartedNumber;
    }),
});

export const { settleVerification, startVerification } =
  verificationOrderSlice.actions;
