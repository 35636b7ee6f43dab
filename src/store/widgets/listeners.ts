import type { Unsubscribe } from '../../types/common';
import { selectActiveComputer } from '../computers/selectors';
import { selectIsConnected } from '../connection/selectors';
import { observeState } from '../observeState';
import type { AppStore, ListenerContext, RootState } from '../types';
import {
  clearComputerReadings,
  clearStatsHistory,
  updateReadings,
} from './dataSlices';
import { selectStatsHistory } from './selectors';

const selectActiveComputerId = (state: RootState) =>
  selectActiveComputer(state)?.id;

/** Stats change every two seconds, so they are stored only when the connection ends. */
function saveStatsOnDisconnect(store: AppStore): Unsubscribe {
  return observeState(store, selectIsConnected, isConnected => {
    const history = selectStatsHistory(store.getState());
    if (!isConnected && history.length > 0) {
      store.dispatch(
        updateReadings({
          stats: { value: history, updatedAt: new Date().toISOString() },
        }),
      );
      store.dispatch(clearStatsHistory());
    }
  });
}

function clearReadingsOnComputerChange(store: AppStore): Unsubscribe {
  let previousId = selectActiveComputerId(store.getState());
  return observeState(store, selectActiveComputerId, computerId => {
    if (computerId !== previousId) {
      previousId = computerId;
      store.dispatch(clearStatsHistory());
      store.dispatch(clearComputerReadings());
    }
  });
}

export function startListeners({ store }: ListenerContext): Unsubscribe[] {
  return [saveStatsOnDisconnect(store), clearReadingsOnComputerChange(store)];
}
