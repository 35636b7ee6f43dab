import { SECOND_MS } from '../../constants/time';
import type { Unsubscribe } from '../../types/common';
import { QUERY_SCHEMAS } from '../../types/query';
import { observeState } from '../observeState';
import type { ListenerContext } from '../types';
import { selectIsAccessibilityDenied } from './selectors';
import { setPermissions } from './slice';

const POLL_INTERVAL_MS = SECOND_MS;

/** Polls only while Accessibility is denied. macOS does not notify the companion of a grant. */
export function pollPermissions({
  store,
  link,
}: ListenerContext): Unsubscribe[] {
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  async function refreshPermissions(): Promise<void> {
    const result = await link.requestData(
      { t: 'query', kind: 'permissions' },
      QUERY_SCHEMAS.permissions,
    );
    if (result.ok) {
      store.dispatch(setPermissions(result.data));
    }
  }

  return [
    observeState(store, selectIsAccessibilityDenied, isDenied => {
      clearInterval(pollTimer);
      if (isDenied) {
        pollTimer = setInterval(refreshPermissions, POLL_INTERVAL_MS);
      }
    }),
    () => clearInterval(pollTimer),
  ];
}
