import { clamp } from '../../../utils/number';
import type { StepScale } from '../../../utils/deck/stepScale';
import type { ControlFrameProps } from '../controlProps';
import { calculatePanelLayout } from '../panelLayout';
import { measureReadoutLength } from '../readoutFormat';

/** A length runs along the track, and a breadth across it. */
export interface SliderLayout {
  isVertical: boolean;
  length: number;
  /** The distance between the thumb's two end positions. */
  travel: number;
  grooveBreadth: number;
  thumbLength: number;
  thumbBreadth: number;
  /** 0 if there is no room for a read-out. */
  readoutSize: number;
  readoutWidth: number;
  readoutHeight: number;
}

export function calculateSliderLayout(
  frame: ControlFrameProps,
  scale: StepScale | null,
): SliderLayout {
  const { control, width, height } = frame;
  const { content, labelSize } = calculatePanelLayout(frame);
  const isVertical =
    control.h === control.w ? height >= width : control.h > control.w;
  const characterCount = measureReadoutLength(scale);
  const readoutSize = isVertical
    ? Math.min(labelSize * 1.4, (content.width * 1.5) / characterCount)
    : labelSize * 1.15;
  const readoutHeight = readoutSize * 1.7;
  const length = isVertical
    ? content.height - readoutHeight
    : content.width - labelSize * 1.4;
  const thumbBreadth = isVertical
    ? Math.min(content.width * 0.66, 64)
    : Math.min(content.height * 0.76, 56);
  const thumbLength = Math.min(
    thumbBreadth * (isVertical ? 0.46 : 0.56),
    length * 0.25,
  );
  return {
    isVertical,
    length,
    travel: length - thumbLength,
    grooveBreadth: clamp(thumbBreadth * 0.18, 1.5, 8),
    thumbLength,
    thumbBreadth,
    readoutSize,
    readoutWidth: isVertical
      ? content.width
      : readoutSize * 0.7 * characterCount,
    readoutHeight,
  };
}

/** Positions are distances from the track's center, positive toward the maximum. */
export function createThumbTransform(position: number) {
  'worklet';
  return { transform: [{ translateX: position }] };
}

/** Fits a fill that covers the groove between the thumb and the minimum, or the center if not `isBounded`. */
export function createFillTransform(
  { travel, grooveBreadth }: SliderLayout,
  isBounded: boolean,
  position: number,
) {
  'worklet';
  const grooveLength = travel + grooveBreadth;
  const origin = isBounded ? -grooveLength / 2 : 0;
  return {
    transform: [
      { translateX: (origin + position) / 2 },
      // A scale of 0 is not invertible, and Android ignores it.
      { scaleX: Math.max(Math.abs(position - origin), 1) / grooveLength },
    ],
  };
}
