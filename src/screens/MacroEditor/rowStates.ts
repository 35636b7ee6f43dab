import type { Failure } from '../../types/result';
import { getStepGroup } from '../../utils/macros/macroBlocks';
import {
  listStepStatuses,
  type MacroProgress,
  type StepStatus,
} from '../../utils/macros/macroProgress';
import type { MacroProblemKind } from '../../utils/macros/macroValidation';
import type { StepEditor } from './useStepEditor';

/** How one step is drawn. */
export interface RowState {
  index: number;
  depth: number;
  isSelected: boolean;
  problemKind?: MacroProblemKind;
  status: StepStatus;
  failure?: Failure;
  /** The side of the card on which the next new step goes. */
  insertionSide?: 'above' | 'below';
  /** Set on an `if` or `else` whose branch has no step. */
  emptyBranch?: 'if' | 'else';
  /** True for the `end` of a block that has no `else`. */
  canAddElse: boolean;
  /** On the dragged step, the number of steps that move. Otherwise 0. */
  draggedStepCount: number;
  /** True for the other steps of a dragged block. */
  isInDraggedBlock: boolean;
}

function findEmptyBranch(
  { steps }: StepEditor,
  index: number,
): RowState['emptyBranch'] {
  const { type } = steps[index];
  const nextType = steps.at(index + 1)?.type;
  const isBranchClosed = nextType === 'else' || nextType === 'end';
  return isBranchClosed && (type === 'if' || type === 'else')
    ? type
    : undefined;
}

export function createRowStates(
  editor: StepEditor,
  progress: MacroProgress | null,
  draggedIndex: number,
): RowState[] {
  const { steps, nesting, problems, selected } = editor;
  const statuses = progress ? listStepStatuses(nesting, progress) : [];
  const failure = progress?.result?.ok === false ? progress.result : undefined;
  const draggedStepCount =
    draggedIndex === -1 ? 0 : getStepGroup(steps, draggedIndex).length;
  const insertionSide = selected?.insertsAbove ? 'above' : 'below';

  return steps.map(({ type }, index) => {
    const { depth, block } = nesting[index];
    const isSelected = index === selected?.index;
    const status = statuses.at(index) ?? 'pending';
    return {
      index,
      depth,
      isSelected,
      problemKind: problems.find(({ stepIndex }) => stepIndex === index)?.kind,
      status,
      failure: status === 'failed' ? failure : undefined,
      insertionSide: isSelected ? insertionSide : undefined,
      emptyBranch: findEmptyBranch(editor, index),
      canAddElse:
        type === 'end' && block !== undefined && block.elseIndex === undefined,
      draggedStepCount: index === draggedIndex ? draggedStepCount : 0,
      isInDraggedBlock:
        index > draggedIndex && index < draggedIndex + draggedStepCount,
    };
  });
}
