import type { Point } from '../types/deck';
import { calculateFineGain } from './steps';

/** The distance, in dp, of one step of a relative slider. */
export const RELATIVE_STEP_LENGTH = 12;

export interface SliderTrack {
  isVertical: boolean;
  /** The slider's size across the track. Movement is finer beyond it. */
  breadth: number;
  stepLength: number;
}

/** Returns the steps of a move, positive up or right. Points are relative to the slider's center. */
export function measureSliderMove(
  { isVertical, breadth, stepLength }: SliderTrack,
  from: Point,
  to: Point,
): number {
  'worklet';
  const distance = isVertical ? from.y - to.y : to.x - from.x;
  const gain = calculateFineGain(isVertical ? to.x : to.y, breadth / 2);
  return (distance * gain) / stepLength;
}
