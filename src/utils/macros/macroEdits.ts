import type { EditorStep, Step } from '../../types/macro';
import { createId } from '../id';
import { getStepGroup } from './macroBlocks';

/** Returns copies of `steps` with new ids. */
export function assignStepIds(steps: readonly Step[]): EditorStep[] {
  return steps.map(step => ({ ...step, id: createId() }));
}

export function removeStepIds(steps: readonly EditorStep[]): Step[] {
  return steps.map(({ id: _id, ...step }) => step);
}

/** Like Array.prototype.splice, but returns the edited copy. */
export function spliceSteps(
  steps: readonly EditorStep[],
  index: number,
  deleteCount: number,
  insertedSteps: readonly EditorStep[] = [],
): EditorStep[] {
  return [
    ...steps.slice(0, index),
    ...insertedSteps,
    ...steps.slice(index + deleteCount),
  ];
}

/**
 * Moves the step at `fromIndex` past the step at `toIndex`. An `if` takes its block. Returns `steps`
 * itself if `toIndex` is out of range or inside what is moved.
 */
export function moveStep(
  steps: EditorStep[],
  fromIndex: number,
  toIndex: number,
): EditorStep[] {
  const group = getStepGroup(steps, fromIndex);
  if (!steps[toIndex] || group.includes(steps[toIndex])) {
    return steps;
  }
  return spliceSteps(
    spliceSteps(steps, fromIndex, group.length),
    toIndex < fromIndex ? toIndex : toIndex - group.length + 1,
    0,
    group,
  );
}

export type MoveDirection = 'up' | 'down';

/** Returns the `toIndex` that moves the step at `index` by one position. It can be out of range. */
export function getAdjacentIndex(
  steps: readonly Step[],
  index: number,
  direction: MoveDirection,
): number {
  return direction === 'up'
    ? index - 1
    : index + getStepGroup(steps, index).length;
}
