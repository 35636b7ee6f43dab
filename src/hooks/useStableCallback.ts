import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function that never changes and calls the latest `callback`, so a worklet can capture it once. */
export function useStableCallback<Arguments extends unknown[], Value>(
  callback: (...args: Arguments) => Value,
): (...args: Arguments) => Value {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
