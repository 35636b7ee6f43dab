import type { EditorStep, Step } from '../../types/macro';
import { createId } from '../../utils/id';
import { getStepGroup } from '../../utils/macros/macroBlocks';
import {
  assignStepIds,
  getAdjacentIndex,
  moveStep,
  spliceSteps,
  type MoveDirection,
} from '../../utils/macros/macroEdits';
import { fixMacroProblem } from '../../utils/macros/macroFixes';
import type { MacroProblem } from '../../utils/macros/macroValidation';
import type { EditSteps } from './useMacroDraft';

export interface StepSelection {
  stepId: string;
  /** New steps go above the selected step instead of below it. */
  insertsAbove?: boolean;
  /** Whether the phone shows the inspector sheet. The tablet always shows the inspector. */
  isInspecting?: boolean;
}

/** Returns the editor's commands. None depends on the current steps, so rows can be memoized. */
export function createStepCommands(
  editSteps: EditSteps,
  setSelection: (selection: StepSelection | null) => void,
) {
  return {
    setSelection,

    /** Selects the first new step. One Undo reverts its insertion and the edits that complete it. */
    insertSteps(
      index: number,
      steps: readonly Step[],
      { isInspecting = false } = {},
    ) {
      const newSteps = assignStepIds(steps);
      const stepId = newSteps[0].id;
      editSteps(current => spliceSteps(current, index, 0, newSteps), stepId);
      setSelection({ stepId, isInspecting });
    },

    /** An `if` is copied with its block. */
    duplicateStep(index: number) {
      const stepId = createId();
      editSteps(steps => {
        const copies = assignStepIds(getStepGroup(steps, index));
        copies[0].id = stepId;
        return spliceSteps(steps, index + copies.length, 0, copies);
      });
      setSelection({ stepId });
    },

    updateStep(step: EditorStep) {
      editSteps(
        steps =>
          steps.map(current => (current.id === step.id ? step : current)),
        step.id,
      );
    },

    deleteSteps(index: number, stepCount: number) {
      editSteps(steps => spliceSteps(steps, index, stepCount));
      setSelection(null);
    },

    moveStepTo(fromIndex: number, toIndex: number) {
      editSteps(steps => moveStep(steps, fromIndex, toIndex));
    },

    moveStepByOne(index: number, direction: MoveDirection) {
      editSteps(steps =>
        moveStep(steps, index, getAdjacentIndex(steps, index, direction)),
      );
    },

    fixProblem(problem: MacroProblem) {
      editSteps(steps => fixMacroProblem(steps, problem));
      setSelection(null);
    },
  };
}

export type StepCommands = ReturnType<typeof createStepCommands>;
