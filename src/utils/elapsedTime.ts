import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';

interface ElapsedTime {
  unit: 'now' | 'minutes' | 'hours' | 'days';
  count: number;
}

/** Returns the time from `sinceMs` to `nowMs` in its largest whole unit. */
export function calculateElapsedTime(
  sinceMs: number,
  nowMs: number,
): ElapsedTime {
  const elapsedMs = nowMs - sinceMs;
  if (elapsedMs >= DAY_MS) {
    return { unit: 'days', count: Math.floor(elapsedMs / DAY_MS) };
  }
  if (elapsedMs >= HOUR_MS) {
    return { unit: 'hours', count: Math.floor(elapsedMs / HOUR_MS) };
  }
  if (elapsedMs >= MINUTE_MS) {
    return { unit: 'minutes', count: Math.floor(elapsedMs / MINUTE_MS) };
  }
  return { unit: 'now', count: 0 };
}
