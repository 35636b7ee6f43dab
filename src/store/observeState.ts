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

/** Calls `onTimeout` when a selected value has not changed for its timeout. An undefined timeout never expires. */
export function observeStateTimeout<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  getTimeoutMs: (value: Value) => number | undefined,
  onTimeout: () => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = observeState(store, selectValue, value => {
    clearTimeout(timer);
    const timeoutMs = getTimeoutMs(value);
    if (timeoutMs !== undefined) {
      timer = setTimeout(onTimeout, timeoutMs);
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
