import type { Control } from '../../types/layout';
import { clamp } from '../number';

const MAX_DECIMAL_COUNT = 6;
/** Absorbs the rounding error of a division such as 0.3 / 0.1. */
const TOLERANCE = 1e-9;

/** The values of a bounded control. The last step is shorter if `step` does not divide the range. */
export interface StepScale {
  min: number;
  max: number;
  step: number;
  stepCount: number;
  decimalCount: number;
}

function countDecimals(value: number): number {
  const [, decimals = ''] = value.toFixed(MAX_DECIMAL_COUNT).split('.');
  return decimals.replace(/0+$/, '').length;
}

/** Returns null for an endless knob or a relative slider. */
export function createStepScale({
  min,
  max,
  step = 1,
}: Pick<Control, 'min' | 'max' | 'step'>): StepScale | null {
  if (min === undefined || max === undefined || max <= min) {
    return null;
  }
  return {
    min,
    max,
    step,
    stepCount: Math.max(Math.ceil((max - min) / step - TOLERANCE), 1),
    decimalCount: Math.max(...[min, max, step].map(countDecimals)),
  };
}

export function getStepValue(scale: StepScale, stepIndex: number): number {
  'worklet';
  const value = scale.min + stepIndex * scale.step;
  return clamp(Number(value.toFixed(scale.decimalCount)), scale.min, scale.max);
}

export function findNearestStepIndex(scale: StepScale, value: number): number {
  return value >= scale.max
    ? scale.stepCount
    : clamp(Math.round((value - scale.min) / scale.step), 0, scale.stepCount);
}

/** Returns a bounded control's value, or the signed step count of an endless control's drag. */
export function formatStep(scale: StepScale | null, stepIndex: number): string {
  'worklet';
  if (scale) {
    return getStepValue(scale, stepIndex).toFixed(scale.decimalCount);
  }
  if (stepIndex === 0) {
    return '';
  }
  return `${stepIndex > 0 ? '+' : '−'}${Math.abs(stepIndex)}`;
}
