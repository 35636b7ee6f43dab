import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { EditorStep } from '../../types/macro';
import type { RowState } from './rowStates';

export interface StepListItem {
  key: string;
  step: EditorStep;
  state: RowState;
}

/** Returns the list's data. An unchanged item keeps its identity, so the list does not render its row again. */
export function useStepListItems(
  steps: EditorStep[],
  rowStates: RowState[],
  getRowKey: (step: EditorStep) => string,
): StepListItem[] {
  const [cachedItems] = useState(() => new WeakMap<EditorStep, StepListItem>());
  return steps.map((step, index) => {
    const item = { key: getRowKey(step), step, state: rowStates[index] };
    const cachedItem = cachedItems.get(step);
    if (
      cachedItem?.key === item.key &&
      shallowEqual(cachedItem.state, item.state)
    ) {
      return cachedItem;
    }
    cachedItems.set(step, item);
    return item;
  });
}
