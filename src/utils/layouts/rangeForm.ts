import type { Control } from '../../types/layout';
import { parseDecimal } from '../number';

export const RANGE_FIELDS = ['min', 'max', 'step', 'resetValue'] as const;

export type RangeField = (typeof RANGE_FIELDS)[number];
export type RangeText = Record<RangeField, string>;
type RangeFieldError =
  | 'notNumber'
  | 'tooLarge'
  | 'minNotBelowMax'
  | 'stepTooSmall'
  | 'stepTooLarge'
  | 'outsideRange';
type RangeErrors = Partial<Record<RangeField, RangeFieldError>>;
type RangeValues = Pick<Control, RangeField>;

interface ParsedRange {
  /** null if any field has an error. */
  values: RangeValues | null;
  errors: RangeErrors;
}

export const MAX_RANGE_MAGNITUDE = 1_000_000;
export const MIN_RANGE_STEP = 0.001;

export const NO_RANGE: RangeValues = {
  min: undefined,
  max: undefined,
  step: undefined,
  resetValue: undefined,
};

export function formatRange({
  min,
  max,
  step = 1,
  resetValue,
}: RangeValues): RangeText {
  return {
    min: String(min ?? ''),
    max: String(max ?? ''),
    step: String(step),
    resetValue: String(resetValue ?? ''),
  };
}

function findNumberErrors(text: RangeText): RangeErrors {
  const errors: RangeErrors = {};
  for (const field of RANGE_FIELDS) {
    const value = parseDecimal(text[field]);
    const isOmitted = field === 'resetValue' && text[field].trim() === '';
    if (value === null && !isOmitted) {
      errors[field] = 'notNumber';
    } else if (Math.abs(value ?? 0) > MAX_RANGE_MAGNITUDE) {
      errors[field] = 'tooLarge';
    }
  }
  return errors;
}

function findRelationErrors(
  min: number,
  max: number,
  step: number,
  resetValue = min,
): RangeErrors {
  if (min >= max) {
    return { min: 'minNotBelowMax' };
  }
  const errors: RangeErrors = {};
  if (step < MIN_RANGE_STEP) {
    errors.step = 'stepTooSmall';
  } else if (step > Number((max - min).toPrecision(12))) {
    // The rounding accepts a step of 0.2 from 0.1 to 0.3, whose binary difference is smaller.
    errors.step = 'stepTooLarge';
  }
  if (resetValue < min || resetValue > max) {
    errors.resetValue = 'outsideRange';
  }
  return errors;
}

/** Parses the typed range of a knob or slider. Only `resetValue` may be empty. */
export function parseRange(text: RangeText): ParsedRange {
  const [min, max, step, resetValue] = RANGE_FIELDS.map(
    field => parseDecimal(text[field]) ?? undefined,
  );
  const isComplete =
    min !== undefined && max !== undefined && step !== undefined;
  const errors = {
    ...(isComplete && findRelationErrors(min, max, step, resetValue)),
    ...findNumberErrors(text),
  };
  const isValid = Object.keys(errors).length === 0;
  return { values: isValid ? { min, max, step, resetValue } : null, errors };
}
