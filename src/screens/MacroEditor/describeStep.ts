import type { TFunction } from 'i18next';
import {
  MAX_NESTING_DEPTH,
  MAX_PAUSE_MS,
  MAX_STEP_COUNT,
} from '../../constants/limits';
import { MAX_TEXT_STEP_LENGTH } from '../../constants/macros';
import { SECOND_MS } from '../../constants/time';
import type { Step } from '../../types/macro';
import type { MacroProblemKind } from '../../utils/macros/macroValidation';

const LIMITS = {
  maxStepCount: MAX_STEP_COUNT,
  maxDepth: MAX_NESTING_DEPTH,
  maxTextLength: MAX_TEXT_STEP_LENGTH,
  maxPauseSeconds: MAX_PAUSE_MS / SECOND_MS,
};

export function describeProblem(t: TFunction, kind: MacroProblemKind): string {
  return t(`macros.problems.${kind}`, LIMITS);
}

export function describePause(t: TFunction, durationMs: number): string {
  return durationMs < SECOND_MS
    ? t('macros.pause.milliseconds', { amount: durationMs })
    : t('macros.pause.seconds', { amount: durationMs / SECOND_MS });
}

export function prefixStepNumber(
  t: TFunction,
  stepIndex: number,
  message: string,
): string {
  return t('macros.editor.stepMessage', { number: stepIndex + 1, message });
}

export function describeStepTitle(
  t: TFunction,
  { type }: Step,
  stepIndex: number,
): string {
  return prefixStepNumber(t, stepIndex, t(`macros.types.${type}.name`));
}
