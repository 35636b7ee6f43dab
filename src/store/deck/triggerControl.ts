import { createFailure } from '../../services/link/Link';
import type { KeyPhase } from '../../types/deck';
import type { Control } from '../../types/layout';
import type { Failure, Result } from '../../types/result';
import { getToggleName } from '../../utils/deck/toggles';
import type { AppThunk } from '../types';
import { selectControlDefect } from './controlSelectors';
import { runAction } from './runAction';
import { selectPaneOfControl } from './selectors';
import { flipToggle } from './slice';
import { setDeckMessage } from './statusSlice';

/** The user causes a cancellation, and a disconnection has its own banner. */
export function isReportableFailure(result: Result): result is Failure {
  return (
    !result.ok &&
    result.error !== 'cancelled' &&
    result.error !== 'disconnected'
  );
}

/** Shows why `control` cannot run, if it has a defect. Returns whether it has one. */
export function reportControlDefect(control: Control): AppThunk<boolean> {
  return (dispatch, getState) => {
    const defect = selectControlDefect(getState(), control);
    if (defect) {
      dispatch(setDeckMessage({ kind: 'defect', defect }));
    }
    return defect !== null;
  };
}

/**
 * Runs a visible key in its pane's app, and shows a failure in the header. Without `phase` it is a
 * whole press. A toggle changes before its action runs, so a macro reads the new state.
 */
export function triggerControl(
  control: Control,
  phase?: KeyPhase,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { activity }) => {
    if (phase !== 'up' && dispatch(reportControlDefect(control))) {
      return createFailure('invalid', `control "${control.id}" cannot run`);
    }
    const toggleName = getToggleName(control);
    if (toggleName !== null) {
      dispatch(flipToggle(toggleName));
    }
    if (!control.action) {
      return { ok: true, data: undefined };
    }

    // A release has no target, because it must succeed whichever app is in front.
    const target =
      phase === 'up'
        ? undefined
        : selectPaneOfControl(getState(), control.id)?.target;
    const endActivity = activity.beginActivity();
    const result = await dispatch(runAction(control.action, { target, phase }));
    endActivity();

    if (!result.ok && toggleName !== null) {
      dispatch(flipToggle(toggleName));
    }
    if (isReportableFailure(result)) {
      dispatch(setDeckMessage({ kind: 'failure', failure: result }));
    }
    return result;
  };
}
