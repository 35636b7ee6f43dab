import { useContext, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useHaptics } from '../../hooks/useHaptics';
import { IsSheetSuspendedContext } from '../../hooks/useSheetStack';
import { runAction, stopMacro } from '../../store/deck/runAction';
import { selectPlugins } from '../../store/plugins/selectors';
import type { Action } from '../../types/action';
import type { Plugin } from '../../types/plugin';
import type { Result } from '../../types/result';
import { getActionInput, getValueRange } from '../../utils/actions/actionUsage';

interface ActionTrial {
  isRunning: boolean;
  /** null until the current action has been tried. */
  result: Result | null;
  start(): Promise<void>;
  /** Present while a macro is running. */
  stop?(): void;
}

const SAMPLE_DISTANCE = 40;

/** Returns one small input of the knob, slider or pad that `action` takes. */
function createSampleInput(action: Action, plugins: readonly Plugin[]) {
  const input = getActionInput(action, plugins);
  const range = getValueRange(action, plugins);
  if (input === 'values' && range) {
    return { value: (range.min + range.max) / 2 };
  }
  if (input === 'movement') {
    return action.kind === 'shortcut'
      ? { dx: 1, dy: 0 }
      : { dx: SAMPLE_DISTANCE, dy: SAMPLE_DISTANCE };
  }
  return input === 'press' ? {} : { delta: 1 };
}

/** Runs `action` once on the computer, in the app `bundleId` if the action needs one in front. */
export function useActionTrial(
  action: Action | null,
  bundleId: string | undefined,
): ActionTrial {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const plugins = useAppSelector(selectPlugins);
  const [trial, setTrial] = useState<{
    action: Action;
    result: Result | null;
  }>();
  // The screen that covers the picker can change the macro, setting or permission that was tried.
  const isSuspended = useContext(IsSheetSuspendedContext);
  if (isSuspended && trial?.result) {
    setTrial(undefined);
  }
  const isCurrent = trial?.action === action;
  const isRunning = isCurrent && trial.result === null;

  const start = async () => {
    if (!action) {
      return;
    }
    setTrial({ action, result: null });
    const result = await dispatch(
      runAction(action, {
        ...createSampleInput(action, plugins),
        target: bundleId
          ? { bundleIds: [bundleId], activate: true }
          : undefined,
      }),
    );
    playHaptic(result.ok ? 'success' : 'error');
    setTrial(latest =>
      latest?.action === action ? { action, result } : latest,
    );
  };

  return {
    isRunning,
    result: isCurrent ? trial.result : null,
    start,
    stop:
      isRunning && action?.kind === 'macro'
        ? () => dispatch(stopMacro(action.payload.macroId))
        : undefined,
  };
}
