import { normalizeDigits } from './text';

const DECIMAL_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)$/;

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Parses a typed number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalized = normalizeDigits(text)
    .trim()
    .replace(/[,\u066b]/, '.')
    .replace('\u2212', '-');
  const value = Number(normalized);
  return DECIMAL_PATTERN.test(normalized) && Number.isFinite(value)
    ? value
    : null;
}
