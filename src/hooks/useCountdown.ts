import { useEffect, useState } from 'react';
import { SECOND_MS } from '../constants/time';

/** Counts from `durationSeconds` at mount down to 0. It counts timer ticks, so a change of the clock has no effect. */
export function useCountdown(durationSeconds: number): number {
  const [secondsLeft, setSecondsLeft] = useState(durationSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(
      () => setSecondsLeft(seconds => Math.max(seconds - 1, 0)),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [isRunning]);

  return secondsLeft;
}
