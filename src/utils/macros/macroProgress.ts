import type { Result } from '../../types/result';
import type { Block, StepNesting } from './macroBlocks';

export interface MacroProgress {
  /**
   * The steps that the computer has reached, in order. It reports an `else` only when that branch
   * runs, and always reports the `end`.
   */
  reachedIndexes: number[];
  /** null while the macro runs. */
  result: Result | null;
}

export type StepStatus =
  | 'pending'
  | 'running'
  | 'done'
  | 'skipped'
  | 'failed'
  | 'stopped';

function getLastStepStatus(result: Result | null): StepStatus {
  if (!result) {
    return 'running';
  }
  if (result.ok) {
    return 'done';
  }
  return result.error === 'cancelled' ? 'stopped' : 'failed';
}

/** Returns the half-open index range that `block` skips when `nextIndex` follows its `if`. */
function getSkippedRange(
  { ifIndex, elseIndex, endIndex = ifIndex }: Block,
  nextIndex: number,
): [number, number] {
  const firstBranchEnd = elseIndex ?? endIndex;
  return nextIndex === firstBranchEnd
    ? [ifIndex + 1, firstBranchEnd]
    : [firstBranchEnd + 1, endIndex];
}

/** Returns the status of each step. A branch is skipped as soon as its condition is decided. */
export function listStepStatuses(
  nesting: readonly StepNesting[],
  { reachedIndexes, result }: MacroProgress,
): StepStatus[] {
  const statuses = nesting.map((): StepStatus => 'pending');
  reachedIndexes.forEach((stepIndex, position) => {
    const nextIndex = reachedIndexes.at(position + 1);
    if (nextIndex === undefined) {
      statuses[stepIndex] = getLastStepStatus(result);
      return;
    }
    statuses[stepIndex] = 'done';
    const block = nesting.at(stepIndex)?.block;
    if (block?.ifIndex === stepIndex) {
      statuses.fill('skipped', ...getSkippedRange(block, nextIndex));
    }
  });
  return statuses;
}
