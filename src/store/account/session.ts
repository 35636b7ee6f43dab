import { v5 as createNameBasedUuid } from 'uuid';
import * as accountApi from '../../services/api/account';
import { getApiErrorCode } from '../../services/api/ApiError';
import {
  deleteSessionToken,
  loadSessionToken,
  saveSessionToken,
} from '../../services/sessionToken';
import type { AppThunk } from '../types';
import {
  recordRefusal,
  recordSignIn,
  recordSignOut,
  setSlots,
} from './entitlementSlice';
import { selectEntitlement } from './selectors';
import { verifyPro } from './verification';

/** The id is derived from the hardware's, so a reinstall reuses its slot and the server never sees the original. */
const DEVICE_ID_NAMESPACE = '6f1d3c0e-52b7-4a8e-9c41-0d7a5e2b9f63';

export function signIn(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { apiBaseUrl, device, secrets } = services;
    const deviceId = createNameBasedUuid(
      await device.getUniqueId(),
      DEVICE_ID_NAMESPACE,
    );
    const session = await accountApi.verifySignInCode(apiBaseUrl, {
      email,
      code,
      deviceId,
      deviceName: await device.getName(),
    });
    await saveSessionToken(secrets, session.token);
    dispatch(recordSignIn({ email: session.email, deviceId }));
  };
}

/** Sends a request with the session token, and records it if the server has ended the session. */
function sendWithSession<Reply>(
  send: (apiBaseUrl: string | null, sessionToken: string) => Promise<Reply>,
): AppThunk<Promise<Reply>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const sessionToken = await loadSessionToken(services.secrets);
      return await send(services.apiBaseUrl, sessionToken);
    } catch (error) {
      if (getApiErrorCode(error) === 'sessionEnded') {
        const checkedAt = new Date().toISOString();
        dispatch(recordRefusal({ refusal: 'sessionEnded', checkedAt }));
      }
      throw error;
    }
  };
}

/** Releases another device, and then lets this one take the slot if it has none. */
export function releaseDevice(deviceId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const { slots } = await dispatch(
      sendWithSession((apiBaseUrl, sessionToken) =>
        accountApi.releaseDevice(apiBaseUrl, sessionToken, { deviceId }),
      ),
    );
    dispatch(setSlots(slots));
    await dispatch(verifyPro());
  };
}

/** Removes Pro at once, even offline. `isSlotStillHeld` tells that the server could not free this device's slot. */
export function signOut(): AppThunk<Promise<{ isSlotStillHeld: boolean }>> {
  return async (dispatch, getState, { services: { apiBaseUrl, secrets } }) => {
    const { deviceId, slots } = selectEntitlement(getState());
    dispatch(recordSignOut());
    try {
      const sessionToken = await loadSessionToken(secrets);
      await deleteSessionToken(secrets);
      if (deviceId !== null) {
        await accountApi.releaseDevice(apiBaseUrl, sessionToken, { deviceId });
      }
      return { isSlotStillHeld: false };
    } catch (error) {
      const hadSlot = slots.some(slot => slot.deviceId === deviceId);
      return {
        isSlotStillHeld: hadSlot && getApiErrorCode(error) !== 'sessionEnded',
      };
    }
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(sendWithSession(accountApi.deleteAccount));
    dispatch(recordSignOut());
    await deleteSessionToken(services.secrets);
  };
}
