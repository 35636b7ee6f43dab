import { useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '../../../hooks/useAppDispatch';
import { useHaptics } from '../../../hooks/useHaptics';
import {
  isReportableFailure,
  triggerControl,
} from '../../../store/deck/triggerControl';
import type { KeyPhase } from '../../../types/deck';
import type { ControlProps } from '../controlProps';
import type { RunStatus } from './keyAppearance';

/** An action that ends sooner shows no spinner, and does not render the key again. */
const RUNNING_DELAY_MS = 250;
const FAILED_DURATION_MS = 2000;

interface KeyRun {
  runStatus: RunStatus;
  /** Resolves with whether the action succeeded. */
  runAction(phase?: KeyPhase): Promise<boolean>;
}

export function useKeyRun({ control, mode }: ControlProps): KeyRun {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  // The grid reuses a key's component for the next layout, so a status names its control.
  const [run, setRun] = useState<{
    controlId: string;
    status: RunStatus;
  } | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  async function runAction(phase?: KeyPhase): Promise<boolean> {
    if (mode !== 'live') {
      return true;
    }
    const controlId = control.id;
    const pendingResult = dispatch(triggerControl(control, phase));
    if (phase === 'up') {
      return (await pendingResult).ok;
    }
    clearTimeout(timer.current);
    timer.current = setTimeout(
      () => setRun({ controlId, status: 'running' }),
      RUNNING_DELAY_MS,
    );
    const result = await pendingResult;
    clearTimeout(timer.current);
    if (isReportableFailure(result)) {
      playHaptic('error');
      setRun({ controlId, status: 'failed' });
      timer.current = setTimeout(() => setRun(null), FAILED_DURATION_MS);
    } else {
      setRun(null);
    }
    return result.ok;
  }

  return {
    runStatus: run?.controlId === control.id ? run.status : 'idle',
    runAction,
  };
}
