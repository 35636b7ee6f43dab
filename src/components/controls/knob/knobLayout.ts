import { createTickPaths } from '../../../utils/deck/dialTicks';
import { clamp } from '../../../utils/number';
import type { StepScale } from '../../../utils/deck/stepScale';
import type { ControlFrameProps } from '../controlProps';
import { calculatePanelLayout } from '../panelLayout';
import { measureReadoutLength } from '../readoutFormat';

const MAX_DIAMETER = 340;
const CAP_RATIO = 0.72;

export interface KnobLayout {
  diameter: number;
  capDiameter: number;
  /** How far the dial's center is above the control's center. */
  centerOffset: number;
  /** The space above and below the dial. */
  margin: number;
  tickPaths: string[];
  tickWidth: number;
  readoutSize: number;
}

export function calculateKnobLayout(
  frame: ControlFrameProps,
  scale: StepScale | null,
): KnobLayout {
  const { content, labelHeight } = calculatePanelLayout(frame);
  const diameter = Math.min(
    content.width * 0.94,
    content.height * 0.96,
    MAX_DIAMETER,
  );
  const capDiameter = diameter * CAP_RATIO;
  const tickWidth = clamp(diameter * 0.019, 1, 4);
  return {
    diameter,
    capDiameter,
    centerOffset: labelHeight / 2,
    margin: Math.min((content.height - diameter) / 2, diameter * 0.05),
    tickPaths: createTickPaths((diameter - tickWidth) / 2, scale !== null),
    tickWidth,
    readoutSize: (capDiameter * 0.88) / (measureReadoutLength(scale) + 1),
  };
}
