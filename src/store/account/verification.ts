import * as v from 'valibot';
import { verifyEntitlement } from '../../services/api/account';
import { ApiError, getApiErrorCode } from '../../services/api/ApiError';
import type { Services } from '../../services/services';
import { loadSessionToken } from '../../services/sessionToken';
import {
  ReceiptRefusalSchema,
  type ProRefusal,
  type Slot,
} from '../../types/entitlement';
import type { AppThunk } from '../types';
import {
  recordGrant,
  recordReceiptAcceptance,
  recordReceiptRefusal,
  recordRefusal,
  setSlots,
} from './entitlementSlice';
import { selectEntitlement } from './selectors';
import {
  settleVerification,
  startVerification,
} from './verificationOrderSlice';

/** The server's decision about this device. Without a refusal, it grants Pro. */
interface Decision {
  refusal: ProRefusal | null;
  slots: Slot[];
  purchaseId?: string;
}

async function fetchDecision(
  { apiBaseUrl, secrets }: Services,
  body: Parameters<typeof verifyEntitlement>[2],
): Promise<Decision> {
  try {
    const sessionToken = await loadSessionToken(secrets);
    const reply = await verifyEntitlement(apiBaseUrl, sessionToken, body);
    return { ...reply, refusal: reply.pro ? null : 'noPurchase' };
  } catch (error) {
    if (
      error instanceof ApiError &&
      (error.code === 'deviceLimit' || error.code === 'sessionEnded')
    ) {
      return { refusal: error.code, slots: error.details.slots ?? [] };
    }
    throw error;
  }
}

function applyDecision({ refusal, slots, purchaseId }: Decision): AppThunk {
  return dispatch => {
    const checkedAt = new Date().toISOString();
    dispatch(setSlots(slots));
    dispatch(
      refusal
        ? recordRefusal({ refusal, checkedAt })
        : recordGrant({ purchaseId, checkedAt }),
    );
  };
}

function requestDecision(
  purchaseReceipt: string | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { email, deviceId, refusal } = selectEntitlement(getState());
    if (email === null || deviceId === null || refusal === 'sessionEnded') {
      return;
    }
    dispatch(startVerification());
    const requestNumber = getState().verificationOrder.lastStartedNumber;
    const body = { email, deviceId, purchaseReceipt };
    const decision = await fetchDecision(services, body);
    if (requestNumber <= getState().verificationOrder.lastSettledNumber) {
      return;
    }
    dispatch(settleVerification(requestNumber));
    dispatch(applyDecision(decision));
    if (purchaseReceipt !== null && decision.refusal !== 'sessionEnded') {
      dispatch(recordReceiptAcceptance());
    }
  };
}

/**
 * Asks the server about Pro, with the unverified receipt if there is one, and stores the answer.
 * It does nothing without a session, and rejects when there is no answer.
 */
export function verifyPro(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { unverifiedReceipt } = selectEntitlement(getState());
    try {
      await dispatch(requestDecision(unverifiedReceipt));
    } catch (error) {
      const code = getApiErrorCode(error);
      if (unverifiedReceipt === null || code === 'unreachable') {
        throw error;
      }
      if (v.is(ReceiptRefusalSchema, code)) {
        dispatch(recordReceiptRefusal(code));
      }
      // A receipt that fails must not keep the account's earlier purchase from being renewed.
      await dispatch(requestDecision(null));
    }
  };
}

/** A failure changes no state, so the verification stays due and the next check repeats it. */
export function verifyProSilently(): AppThunk<Promise<void>> {
  return dispatch => dispatch(verifyPro()).catch(() => {});
}
