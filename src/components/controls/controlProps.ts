import type { Size } from '../../types/common';
import type { Control } from '../../types/layout';

/** `demo` responds to touch but sends nothing. `static` is a picture without gestures. */
export type ControlMode = 'live' | 'demo' | 'static';

export interface ControlFrameProps extends Size {
  control: Control;
}

export interface ControlProps extends ControlFrameProps {
  mode: ControlMode;
  /** How far the touch target extends past each edge, into the gap between controls. */
  touchMargin?: number;
  isDisabled?: boolean;
  onTouch?(): void;
}

/** Returns the shorter side of one of the control's cells. */
export function getCellSide({
  control,
  width,
  height,
}: ControlFrameProps): number {
  return Math.min(width / control.w, height / control.h);
}
