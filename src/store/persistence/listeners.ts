import type { Unsubscribe } from '../../types/common';
import { selectIsAppInForeground } from '../connection/selectors';
import { observeState } from '../observeState';
import type { AppStore } from '../types';
import { selectHasUnsavedRecords } from './slice';

const SAVE_RETRY_INTERVAL_MS = 5000;

/** Saves before the system suspends the app, and repeats a failed save until it succeeds. */
export function startPersistenceListeners(
  store: AppStore,
  flushChanges: () => Promise<void>,
): Unsubscribe[] {
  let retryTimer: ReturnType<typeof setInterval> | undefined;
  return [
    observeState(store, selectIsAppInForeground, isAppInForeground => {
      if (!isAppInForeground) {
        flushChanges();
      }
    }),
    observeState(store, selectHasUnsavedRecords, hasUnsavedRecords => {
      clearInterval(retryTimer);
      if (hasUnsavedRecords) {
        retryTimer = setInterval(flushChanges, SAVE_RETRY_INTERVAL_MS);
      }
    }),
    () => clearInterval(retryTimer),
  ];
}
