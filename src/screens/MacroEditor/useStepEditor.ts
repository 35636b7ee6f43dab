import { useMemo, useState } from 'react';
import type { EditorStep } from '../../types/macro';
import { analyzeNesting } from '../../utils/macros/macroBlocks';
import { listMacroProblems } from '../../utils/macros/macroValidation';
import { createStepCommands, type StepSelection } from './stepCommands';
import type { EditSteps } from './useMacroDraft';

/** Adds the selection, the insertion point, live validation and the commands to the draft's steps. */
export function useStepEditor(steps: EditorStep[], editSteps: EditSteps) {
  const [selection, setSelection] = useState<StepSelection | null>(null);
  const commands = useMemo(
    () => createStepCommands(editSteps, setSelection),
    [editSteps],
  );
  const nesting = useMemo(() => analyzeNesting(steps), [steps]);
  const problems = useMemo(() => listMacroProblems(steps), [steps]);

  // Undo can remove the selected step.
  const index = steps.findIndex(({ id }) => id === selection?.stepId);
  const selected =
    index === -1 ? null : { ...selection, index, step: steps[index] };
  const insertionOffset = selected?.insertsAbove ? 0 : 1;
  const insertionIndex = selected ? index + insertionOffset : steps.length;

  return { steps, nesting, problems, selected, insertionIndex, commands };
}

export type StepEditor = ReturnType<typeof useStepEditor>;
