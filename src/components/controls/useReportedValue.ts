import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import { useStableCallback } from '../../hooks/useStableCallback';
import { selectStateValue } from '../../store/connection/selectors';
import { observeState } from '../../store/observeState';
import type { RootState } from '../../store/types';

/** For this long after a drag, a report can still describe an earlier part of that drag. */
export const SETTLE_DURATION_MS = 1500;

/**
 * Passes the computer's value for `stateKey` to `onReport`, or null when it becomes unknown, while the
 * control is idle. The control calls the returned function when a drag ends.
 */
export function useReportedValue(
  stateKey: string | undefined,
  isDragging: () => boolean,
  onReport: (value: number | null) => void,
): () => void {
  const store = useStore<RootState>();
  const settleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const handleReport = useStableCallback((value: number | null) => {
    if (!isDragging() && settleTimer.current === undefined) {
      onReport(value);
    }
  });

  useEffect(() => () => clearTimeout(settleTimer.current), []);
  useEffect(
    () =>
      stateKey === undefined
        ? undefined
        : observeState(
            store,
            state => selectNumber(state, stateKey),
            handleReport,
          ),
    [store, stateKey, handleReport],
  );

  return function startSettling() {
    clearTimeout(settleTimer.current);
    if (stateKey === undefined) {
      return;
    }
    settleTimer.current = setTimeout(() => {
      settleTimer.current = undefined;
      const value = selectNumber(store.getState(), stateKey);
      // If the computer reports nothing, the value that was sent is the best one known.
      if (value !== null) {
        handleReport(value);
      }
    }, SETTLE_DURATION_MS);
  };
}

function selectNumber(state: RootState, stateKey: string): number | null {
  const value = selectStateValue(state, stateKey);
  return typeof value === 'number' ? value : null;
}
