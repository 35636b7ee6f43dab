import { INITIAL_BACKOFF_MS, MAX_BACKOFF_MS } from '../constants/link';

/** Returns the delay before the reconnection attempt at `attemptIndex`: 1, 2, 4 … 30 seconds. */
export function calculateBackoffDelay(attemptIndex: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** attemptIndex, MAX_BACKOFF_MS);
}
