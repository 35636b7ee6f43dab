import { clamp } from '../number';

/** How far past the midpoint of two steps a position must be for the step to change. */
export const HYSTERESIS_STEPS = 0.2;

/** A knob's or slider's continuous position, and the step that it has snapped to. Both count steps. */
interface StepPosition {
  position: number;
  stepIndex: number;
}

/** The step changes of one frame. */
export interface StepBatch {
  delta: number;
  /** Counts steps in both directions, so it can exceed the magnitude of `delta`. */
  tickCount: number;
  stepIndex: number;
}

/** Moves by `distance` steps, within 0 to `stepCount`. A null `stepCount` is an endless control. */
export function advanceSteps(
  previous: StepPosition,
  distance: number,
  stepCount: number | null,
): StepPosition {
  'worklet';
  const unclamped = previous.position + distance;
  const position =
    stepCount === null ? unclamped : clamp(unclamped, 0, stepCount);
  const offset = position - previous.stepIndex;
  const passedStepCount = Math.floor(Math.abs(offset) + 0.5 - HYSTERESIS_STEPS);
  return {
    position,
    stepIndex: previous.stepIndex + Math.sign(offset) * passedStepCount,
  };
}

export function createStepBatch(fromIndex: number, toIndex: number): StepBatch {
  'worklet';
  const delta = toIndex - fromIndex;
  return { delta, tickCount: Math.abs(delta), stepIndex: toIndex };
}

export function mergeStepBatches(
  earlier: StepBatch,
  later: StepBatch,
): StepBatch {
  'worklet';
  return {
    delta: earlier.delta + later.delta,
    tickCount: earlier.tickCount + later.tickCount,
    stepIndex: later.stepIndex,
  };
}

const MIN_GAIN = 0.1;
/** The distance beyond the edge, in dp, at which movement counts half. */
const HALF_GAIN_DISTANCE = 60;

/** Returns the factor on a drag whose finger is `offset` dp to the side of a track of `halfWidth`. */
export function calculateFineGain(offset: number, halfWidth: number): number {
  'worklet';
  const distance = Math.max(Math.abs(offset) - halfWidth, 0);
  return Math.max(1 / (1 + distance / HALF_GAIN_DISTANCE), MIN_GAIN);
}
