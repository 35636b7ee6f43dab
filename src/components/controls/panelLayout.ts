import type { Size } from '../../types/common';
import {
  calculateLabelSize,
  LINE_HEIGHT_RATIO,
  MIN_DETAILED_SIDE,
} from '../../utils/deck/controlMetrics';
import { clamp } from '../../utils/number';
import { getCellSide, type ControlFrameProps } from './controlProps';

const MIN_LABELED_HEIGHT = 44;

interface PanelLayout {
  padding: number;
  /** 0 if there is no room for a label. */
  labelSize: number;
  labelHeight: number;
  /** The room above the label. */
  content: Size;
}

/** Divides the panel of a knob, slider or pad between its content and its label. */
export function calculatePanelLayout(frame: ControlFrameProps): PanelLayout {
  const { width, height } = frame;
  const padding = clamp(
    Math.min(getCellSide(frame) * 0.09, height * 0.055),
    1,
    12,
  );
  const hasLabel = width >= MIN_DETAILED_SIDE && height >= MIN_LABELED_HEIGHT;
  const labelSize = hasLabel ? calculateLabelSize(getCellSide(frame)) : 0;
  const labelHeight = hasLabel ? labelSize * LINE_HEIGHT_RATIO + padding : 0;
  return {
    padding,
    labelSize,
    labelHeight,
    // A read-out's font size derives from this size, and Android throws unless it is positive.
    content: {
      width: Math.max(width - 2 * padding, 1),
      height: Math.max(height - 2 * padding - labelHeight, 1),
    },
  };
}
