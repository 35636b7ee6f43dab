import type { Unsubscribe } from '../types/common';
import type { AppStore, RootState } from './types';

/** Calls `listener` with the selected value now, and again whenever it changes. */
export function observeState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previous = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const current = selectValue(store.getState());
    if (current !== previous) {
      previous = current;
      listener(current);
    }
  });
  listener(previous);
  return unsubscribe;
}
