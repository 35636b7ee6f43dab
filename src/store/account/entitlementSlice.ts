import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { PENDING_PURCHASE_TIMEOUT_MS } from '../../constants/entitlement';
import {
  EntitlementSchema,
  type ReceiptRefusal,
  type ProRefusal,
  type Slot,
} from '../../types/entitlement';
import { calculateTrialDaysLeft } from '../../utils/account/entitlement';

const initialState = v.parse(EntitlementSchema, {});

/** The fields that belong to an account. The trial and an unverified payment belong to the device. */
const SIGNED_OUT_FIELDS = {
  email: null,
  pro: false,
  purchaseId: null,
  lastVerified: null,
  lastChecked: null,
  refusal: null,
  receiptRefusal: null,
  slots: [],
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    /** Starts and ends the trial, and expires a pending purchase. The payload is epoch milliseconds. */
    recordClockReading(entitlement, { payload: nowMs }: PayloadAction<number>) {
      entitlement.trialStart ??= new Date(nowMs).toISOString();
      entitlement.hasTrialEnded =
        calculateTrialDaysLeft(entitlement, nowMs) === 0;
      const { purchasePendingSince } = entitlement;
      if (
        purchasePendingSince !== null &&
        nowMs - Date.parse(purchasePendingSince) >= PENDING_PURCHASE_TIMEOUT_MS
      ) {
        entitlement.purchasePendingSince = null;
      }
    },
    recordSignIn(
      entitlement,
      { payload }: PayloadAction<{ email: string; deviceId: string }>,
    ) {
      if (entitlement.email !== payload.email) {
        Object.assign(entitlement, SIGNED_OUT_FIELDS);
      }
      Object.assign(entitlement, payload, { lastChecked: null, refusal: null });
    },
    recordSignOut(entitlement) {
      Object.assign(entitlement, SIGNED_OUT_FIELDS);
    },
    recordGrant(
      entitlement,
      { payload }: PayloadAction<{ purchaseId?: string; checkedAt: string }>,
    ) {
      entitlement.pro = true;
      entitlement.purchaseId = payload.purchaseId ?? null;
      entitlement.lastVerified = payload.checkedAt;
      entitlement.lastChecked = payload.checkedAt;
      entitlement.refusal = null;
    },
    /** Keeps `pro` and `lastVerified`: a refusal only stops Pro from being renewed. */
    recordRefusal(
      entitlement,
      { payload }: PayloadAction<{ refusal: ProRefusal; checkedAt: string }>,
    ) {
      entitlement.refusal = payload.refusal;
      entitlement.lastChecked = payload.checkedAt;
    },
    setSlots(entitlement, { payload }: PayloadAction<Slot[]>) {
      entitlement.slots = payload;
    },
    recordPendingPurchase(entitlement, { payload }: PayloadAction<string>) {
      entitlement.purchasePendingSince = payload;
    },
    saveReceipt(entitlement, { payload }: PayloadAction<string>) {
      entitlement.unverifiedReceipt = payload;
      entitlement.receiptRefusal = null;
      entitlement.purchasePendingSince = null;
    },
    recordReceiptAcceptance(entitlement) {
      entitlement.unverifiedReceipt = null;
    },
    recordReceiptRefusal(
      entitlement,
      { payload }: PayloadAction<ReceiptRefusal>,
    ) {
      entitlement.unverifiedReceipt = null;
      entitlement.receiptRefusal = payload;
    },
    dismissReceiptRefusal(entitlement) {
      entitlement.receiptRefusal = null;
    },
  },
});

export const {
  dismissReceiptRefusal,
  recordClockReading,
  recordGrant,
  recordPendingPurchase,
  recordReceiptAcceptance,
  recordReceiptRefusal,
  recordRefusal,
  recordSignIn,
  recordSignOut,
  saveReceipt,
  setSlots,
} = entitlementSlice.actions;
