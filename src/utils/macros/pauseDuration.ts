import { SECOND_MS } from '../../constants/time';
import { parseDecimal } from '../number';
import { normalizeDigits } from '../text';

const MILLISECONDS_PATTERN = /^-?(\d+|\d{1,3}([.,\u066c]\d{3})+)(ms)?$/;

/**
 * Parses whole milliseconds ("1500", "1,500 ms") or seconds ("1,5 s"), and returns milliseconds.
 * Returns null for any other text. The range is not checked.
 */
export function parsePauseDuration(text: string): number | null {
  const normalized = normalizeDigits(text).toLowerCase().replace(/\s/g, '');
  if (MILLISECONDS_PATTERN.test(normalized)) {
    return parseDecimal(normalized.replace(/[^-\d]/g, ''));
  }
  const seconds = normalized.endsWith('s')
    ? parseDecimal(normalized.slice(0, -1))
    : null;
  return seconds === null ? null : Math.round(seconds * SECOND_MS);
}
