import * as v from 'valibot';
import { SECOND_MS } from '../../constants/time';
import { ThemeSync } from '../../services/ThemeSync';
import type { Unsubscribe } from '../../types/common';
import type { ThemeRecord } from '../../types/theme';
import { selectIsConnected } from '../connection/selectors';
import { observeState } from '../observeState';
import { updateSettings } from '../settings/slice';
import type { AppThunk, ListenerContext } from '../types';
import { selectActiveTheme, selectThemeRecords } from './selectors';
import { storeThemeRecords } from './slice';
import { setHasSyncFailed } from './syncSlices';

const RETRY_DELAY_MS = 30 * SECOND_MS;
const ThemesChangedMessageSchema = v.object({ t: v.literal('themesChanged') });

/** If the active version lost a conflict, its copy becomes active, so that the deck keeps its look. */
function adoptRecords(records: ThemeRecord[]): AppThunk {
  return (dispatch, getState) => {
    const active = selectActiveTheme(getState());
    const activeCopy = records.find(
      ({ conflictOf, savedBy, version }) =>
        conflictOf === active.id &&
        savedBy === active.savedBy &&
        version === active.version,
    );
    dispatch(storeThemeRecords(records));
    if (activeCopy) {
      dispatch(updateSettings({ themeId: activeCopy.id }));
    }
  };
}

/** Syncs now and after each change on either side, until the returned function is called. */
function startSync({ store, link }: ListenerContext): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const sync = new ThemeSync(link, {
    listRecords: () => selectThemeRecords(store.getState()),
    storeRecords: records => store.dispatch(adoptRecords(records)),
  });

  async function runSync() {
    const failure = await sync.syncRecords();
    const hasFailed = failure !== null && failure.error !== 'disconnected';
    store.dispatch(setHasSyncFailed(hasFailed));
    clearTimeout(retryTimer);
    if (hasFailed) {
      retryTimer = setTimeout(runSync, RETRY_DELAY_MS);
    }
  }

  const subscriptions = [
    link.subscribe(ThemesChangedMessageSchema, runSync),
    observeState(store, selectThemeRecords, runSync),
    () => clearTimeout(retryTimer),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

export function startListeners(context: ListenerContext): Unsubscribe[] {
  let stopSync: Unsubscribe | null = null;
  return [
    observeState(context.store, selectIsConnected, isConnected => {
      stopSync?.();
      stopSync = isConnected ? startSync(context) : null;
    }),
    () => stopSync?.(),
  ];
}
