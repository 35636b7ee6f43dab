import { useEffect, useState } from 'react';
import { selectIsAppInForeground } from '../store/connection/selectors';
import { useAppSelector } from './useAppSelector';

/** Returns the time in epoch milliseconds, updated at each multiple of `intervalMs`. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isAppInForeground = useAppSelector(selectIsAppInForeground);

  useEffect(() => {
    if (!isAppInForeground) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    function updateNow(): void {
      const current = Date.now();
      setNowMs(current);
      timer = setTimeout(updateNow, intervalMs - (current % intervalMs));
    }
    updateNow();
    return () => clearTimeout(timer);
  }, [intervalMs, isAppInForeground]);

  return nowMs;
}
