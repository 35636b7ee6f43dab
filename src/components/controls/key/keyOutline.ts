import type { KeyShape } from '../../../types/theme';
import {
  calculateCornerRadius,
  calculateKeySize,
} from '../../../utils/deck/controlMetrics';
import { getCellSide, type ControlFrameProps } from '../controlProps';
import type { KeyOutline } from './KeySurface';

export function calculateKeyOutline(
  shape: KeyShape,
  frame: ControlFrameProps,
): KeyOutline {
  const { width, height } = calculateKeySize(shape, frame);
  const borderRadius =
    shape === 'round'
      ? Math.min(width, height) / 2
      : calculateCornerRadius(shape, getCellSide(frame));
  return { width, height, borderRadius };
}
