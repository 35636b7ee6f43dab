import type { Control } from '../../types/layout';
import { isPercentageAction } from '../../utils/actions/stateKeys';
import { formatStep, type StepScale } from '../../utils/deck/stepScale';

/** Where a bounded control rests in a preview, as a fraction of its range. */
const PREVIEW_RATIO = 0.65;

export function getPreviewStepIndex(scale: StepScale | null): number {
  return scale ? Math.round(scale.stepCount * PREVIEW_RATIO) : 0;
}

export function getUnitSuffix(
  { type, action }: Control,
  scale: StepScale | null,
): string {
  return scale && type === 'knob' && isPercentageAction(action) ? '%' : '';
}

/** Returns the length of the longest text that the control's read-out usually shows. */
export function measureReadoutLength(scale: StepScale | null): number {
  const lengths = scale
    ? [0, scale.stepCount].map(stepIndex => formatStep(scale, stepIndex).length)
    : [];
  return Math.max(3, ...lengths);
}
