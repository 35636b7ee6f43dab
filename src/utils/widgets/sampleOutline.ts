import type { KeyShape } from '../../types/theme';
import { calculateCornerRadius } from '../deck/controlMetrics';

/** Returns the outline of a key that is drawn outside any layout, `side` wide and high. */
export function calculateSampleOutline(shape: KeyShape, side: number) {
  const borderRadius =
    shape === 'round' ? side / 2 : calculateCornerRadius(shape, side);
  return { width: side, height: side, borderRadius };
}
