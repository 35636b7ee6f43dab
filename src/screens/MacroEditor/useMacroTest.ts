import { useEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useHaptics } from '../../hooks/useHaptics';
import { useRuntime } from '../../hooks/useRuntime';
import { selectActiveToggles } from '../../store/deck/selectors';
import { MacroStepMessageSchema, type EditorStep } from '../../types/macro';
import { removeStepIds } from '../../utils/macros/macroEdits';
import type { MacroProgress } from '../../utils/macros/macroProgress';

interface TestRun extends MacroProgress {
  requestId: string;
  steps: EditorStep[];
}

export interface MacroTest {
  /** null before the first test, and once the tested steps have been edited. */
  progress: MacroProgress | null;
  isRunning: boolean;
  startTest(): void;
  stopTest(): void;
}

/** Runs the unsaved `steps` on the computer. An edit, or closing the editor, stops the run. */
export function useMacroTest(macroId: string, steps: EditorStep[]): MacroTest {
  const { link } = useRuntime();
  const playHaptic = useHaptics();
  const activeToggles = useAppSelector(selectActiveToggles);
  const [latestRun, setLatestRun] = useState<TestRun | null>(null);
  const run = latestRun?.steps === steps ? latestRun : null;
  const runningRequestId = run && !run.result ? run.requestId : null;

  const startTest = async () => {
    const payload = { macroId, steps: removeStepIds(steps), activeToggles };
    const request = link.startRequest({
      t: 'action',
      action: { kind: 'macro', payload },
    });
    const updateRun = (update: (current: TestRun) => Partial<TestRun>) =>
      setLatestRun(current =>
        current?.requestId === request.id
          ? { ...current, ...update(current) }
          : current,
      );

    setLatestRun({
      requestId: request.id,
      steps,
      reachedIndexes: [],
      result: null,
    });
    const unsubscribe = link.subscribe(
      MacroStepMessageSchema,
      ({ id, stepIndex }) => {
        if (id === request.id) {
          updateRun(({ reachedIndexes }) => ({
            reachedIndexes: [...reachedIndexes, stepIndex],
          }));
        }
      },
    );
    const result = await request.result;
    unsubscribe();
    updateRun(() => ({ result }));
    if (result.ok || result.error !== 'cancelled') {
      playHaptic(result.ok ? 'success' : 'error');
    }
  };

  useEffect(() => {
    if (runningRequestId === null) {
      return;
    }
    // This also follows a finished run, whose id the computer no longer knows and ignores.
    return () => {
      link.send({ t: 'cancel', id: runningRequestId });
    };
  }, [link, runningRequestId]);

  return {
    progress: run,
    isRunning: runningRequestId !== null,
    startTest,
    stopTest: () => link.send({ t: 'cancel', id: runningRequestId }),
  };
}
