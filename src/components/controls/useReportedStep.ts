import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import { useStableCallback } from '../../hooks/useStableCallback';
import { selectStateValue } from '../../store/connection/selectors';
import { observeState } from '../../store/observeState';
import type { RootState } from '../../store/types';
import {
  findNearestStepIndex,
  type StepScale,
} from '../../utils/deck/stepScale';

/** For this long after a drag, a report can still describe an earlier part of that drag. */
export const SETTLE_DURATION_MS = 1500;

/** Maps one of the computer's state values to the steps of a control. */
export interface StepSource {
  scale: StepScale | null;
  stateKey: string | undefined;
}

/** Returns null while the computer reports no value. */
export function selectReportedStepIndex(
  state: RootState,
  { scale, stateKey }: StepSource,
): number | null {
  const value = stateKey && selectStateValue(state, stateKey);
  return scale && typeof value === 'number'
    ? findNearestStepIndex(scale, value)
    : null;
}

/** Passes each reported step to `onReport` while the control is idle. Call the result when a drag ends. */
export function useReportedStep(
  source: StepSource,
  isDragging: () => boolean,
  onReport: (stepIndex: number | null) => void,
): () => void {
  const store = useStore<RootState>();
  const settleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const handleReport = useStableCallback((stepIndex: number | null) => {
    if (!isDragging() && settleTimer.current === undefined) {
      onReport(stepIndex);
    }
  });

  useEffect(() => () => clearTimeout(settleTimer.current), []);
  useEffect(
    () =>
      observeState(
        store,
        state => selectReportedStepIndex(state, source),
        handleReport,
      ),
    [store, source, handleReport],
  );

  return function startSettling() {
    clearTimeout(settleTimer.current);
    settleTimer.current = setTimeout(() => {
      settleTimer.current = undefined;
      const stepIndex = selectReportedStepIndex(store.getState(), source);
      // If the computer reports nothing, the value that was sent is the best one known.
      if (stepIndex !== null) {
        handleReport(stepIndex);
      }
    }, SETTLE_DURATION_MS);
  };
}
