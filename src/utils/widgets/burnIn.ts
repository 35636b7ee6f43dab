import { MINUTE_MS } from '../../constants/time';

export const MAX_BURN_IN_SHIFT = 8;

/** The two periods are coprime, so the path repeats only after more than six hours. */
const HORIZONTAL_PERIOD_MS = 17 * MINUTE_MS;
const VERTICAL_PERIOD_MS = 23 * MINUTE_MS;

/** Returns the offset of the screensaver's content after it has been visible for `elapsedMs`. */
export function calculateBurnInShift(elapsedMs: number): {
  x: number;
  y: number;
} {
  const calculateOffset = (periodMs: number) =>
    Math.round(
      MAX_BURN_IN_SHIFT * Math.sin((2 * Math.PI * elapsedMs) / periodMs),
    );
  return {
    x: calculateOffset(HORIZONTAL_PERIOD_MS),
    y: calculateOffset(VERTICAL_PERIOD_MS),
  };
}
