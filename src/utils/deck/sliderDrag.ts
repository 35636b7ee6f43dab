import type { Point } from '../../types/deck';
import { calculateFineGain } from './steps';

/** The distance, in dp, of one step of a relative slider. */
export const RELATIVE_STEP_LENGTH = 12;

/** A shorter track still takes this drag to cross, so that a finger can select a single step. */
const MIN_RANGE_LENGTH = 160;

interface SliderTrack {
  isVertical: boolean;
  /** The slider's size across the track. Movement is finer beyond it. */
  breadth: number;
  stepLength: number;
}

/** A null `stepCount` is a relative slider. */
export function calculateStepLength(
  travel: number,
  stepCount: number | null,
): number {
  return stepCount === null
    ? RELATIVE_STEP_LENGTH
    : Math.max(travel, MIN_RANGE_LENGTH) / stepCount;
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
