import { MINUTE_MS } from '../../constants/time';
import type { Unsubscribe } from '../../types/common';
import { isVerificationDue } from '../../utils/account/entitlement';
import { selectIsAppInForeground } from '../connection/selectors';
import { observeState } from '../observeState';
import type { AppThunk, ListenerContext } from '../types';
import { recordClockReading } from './entitlementSlice';
import { checkPendingPurchase } from './purchases';
import { selectEntitlement } from './selectors';
import { verifyProSilently } from './verification';

/** Also the interval at which a failed verification is repeated. */
const CHECK_INTERVAL_MS = 5 * MINUTE_MS;

function runDueChecks(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(recordClockReading(Date.now()));
    await dispatch(checkPendingPurchase());
    if (isVerificationDue(selectEntitlement(getState()), Date.now())) {
      await dispatch(verifyProSilently());
    }
  };
}

function listenToPush({
  store,
  services: { push },
}: ListenerContext): Unsubscribe[] {
  if (!push) {
    return [];
  }
  push
    .register()
    .catch((error: unknown) => console.warn('push.register failed', error));
  return [push.onMessage(() => store.dispatch(verifyProSilently()))];
}

export function startListeners(context: ListenerContext): Unsubscribe[] {
  const { store } = context;
  const timer = setInterval(
    () => store.dispatch(runDueChecks()),
    CHECK_INTERVAL_MS,
  );
  return [
    () => clearInterval(timer),
    observeState(store, selectIsAppInForeground, isAppInForeground => {
      if (isAppInForeground) {
        store.dispatch(runDueChecks());
      }
    }),
    ...listenToPush(context),
  ];
}
