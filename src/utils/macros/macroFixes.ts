import { MAX_PAUSE_MS } from '../../constants/limits';
import type { EditorStep } from '../../types/macro';
import { assignStepIds, spliceSteps } from './macroEdits';
import { splitStepText } from './macroText';
import type { MacroProblem, MacroProblemKind } from './macroValidation';
import { clamp } from '../number';

type MacroFix = 'addEnd' | 'removeStep' | 'splitText' | 'clampPause';

/** A problem has a fix only where that loses nothing that the user would miss. */
export const MACRO_FIXES: Partial<Record<MacroProblemKind, MacroFix>> = {
  missingEnd: 'addEnd',
  elseWithoutIf: 'removeStep',
  duplicateElse: 'removeStep',
  endWithoutIf: 'removeStep',
  emptyShortcut: 'removeStep',
  emptyText: 'removeStep',
  textTooLong: 'splitText',
  invalidPause: 'clampPause',
};

/** Returns `steps` itself if the problem has no fix. */
export function fixMacroProblem(
  steps: EditorStep[],
  { kind, stepIndex }: MacroProblem,
): EditorStep[] {
  const fix = MACRO_FIXES[kind];
  const step = steps[stepIndex];
  if (fix === 'addEnd') {
    // The editor indents every later step under the unclosed if, so the block stays as it looks.
    return [...steps, ...assignStepIds([{ type: 'end' }])];
  }
  if (fix === 'removeStep') {
    return spliceSteps(steps, stepIndex, 1);
  }
  if (fix === 'splitText' && step.type === 'text') {
    const parts = splitStepText(step.value).map(value => ({ ...step, value }));
    return spliceSteps(steps, stepIndex, 1, assignStepIds(parts));
  }
  if (fix === 'clampPause' && step.type === 'pause') {
    const ms = clamp(Math.round(step.ms), 0, MAX_PAUSE_MS);
    return spliceSteps(steps, stepIndex, 1, [{ ...step, ms }]);
  }
  return steps;
}
