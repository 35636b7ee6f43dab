import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { Unsubscribe } from '../../types/common';
import { observeState, observeStateTimeout } from '../observeState';
import type { ListenerContext } from '../types';
import {
  selectBackupContent,
  selectBackupStatus,
  type BackupStatus,
} from './selectors';
import { setBackedUpPairingId } from './slice';
import { backUpDevice } from './thunks';

const MIN_IDLE_MS = 2 * SECOND_MS;
const UPLOAD_DELAYS_MS: Partial<Record<BackupStatus, number>> = {
  pending: 3 * SECOND_MS,
  failed: MINUTE_MS,
};

/** Backs up after each change, while the deck is not in use. */
export function startListeners({ store }: ListenerContext): Unsubscribe[] {
  const loadedContent = selectBackupContent(store.getState());

  return [
    observeState(store, selectBackupContent, content => {
      if (content !== loadedContent) {
        store.dispatch(setBackedUpPairingId(null));
      }
    }),
    observeStateTimeout(
      store,
      selectBackupStatus,
      status => UPLOAD_DELAYS_MS[status],
      () => store.dispatch(backUpDevice(MIN_IDLE_MS)),
    ),
  ];
}
