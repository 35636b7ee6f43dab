import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';

/** Returns "42:10" or "1:02:03". A negative duration, from clocks that disagree, counts as 0. */
export function formatStreamDuration(durationMs: number): string {
  const elapsedMs = Math.max(durationMs, 0);
  const hours = Math.floor(elapsedMs / HOUR_MS);
  const [minutes, seconds] = [MINUTE_MS, SECOND_MS].map(unitMs =>
    String(Math.floor(elapsedMs / unitMs) % 60).padStart(2, '0'),
  );
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}
