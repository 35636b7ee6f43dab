import { MAX_TEXT_STEP_LENGTH } from '../../constants/macros';

const UNTYPABLE_CHARACTERS = /(?![\t\n\r])[\p{Cc}\p{Cs}]/gu;
// A CRLF that is split between two steps would press Return twice.
const INDIVISIBLE_UNITS = /\r\n|[\s\S]/gu;

/** Removes control characters other than tabs and line breaks, and unpaired surrogates. */
export function removeUntypableCharacters(text: string): string {
  return text.replace(UNTYPABLE_CHARACTERS, '');
}

/** Splits `text` into parts that each fit a text step. */
export function splitStepText(text: string): string[] {
  const parts: string[] = [];
  let part = '';
  for (const unit of text.match(INDIVISIBLE_UNITS) ?? []) {
    if (part.length + unit.length > MAX_TEXT_STEP_LENGTH) {
      parts.push(part);
      part = '';
    }
    part += unit;
  }
  return [...parts, part];
}
