import type { Size } from '../../types/common';
import type { KeyShape, Theme } from '../../types/theme';
import { clamp } from '../number';

/** Below this side length, in dp, a control has no text and no fine detail. */
export const MIN_DETAILED_SIDE = 30;
export const LINE_HEIGHT_RATIO = 1.22;
export const MIN_FONT_SIZE = 7;

const MAX_CORNER_RADIUS = 26;
const MIN_HINT_HEIGHT = 84;
const MIN_HINT_WIDTH = 64;
const MIN_STACKED_HEIGHT = 40;
/** The fraction of a key's side that its content can use. */
const USABLE_RATIOS = {
  square: 0.96,
  rounded: 0.96,
  keycap: 0.87,
  round: 0.82,
};

/** How much wider than its estimate, in dp, a text can be without truncation. */
const ESTIMATE_TOLERANCE = 2;
const NARROW_CHARACTERS = " fijlrtI1.,:;'!/()";
const WIDE_CHARACTERS = 'mwMW%@';
/** Arrows, key symbols and East Asian scripts follow this code point. */
const FIRST_FULL_WIDTH_CHARACTER = '\u2190';

interface KeyMetrics {
  /** The width available to the label and the hint. */
  textWidth: number;
  /** Each size is 0 if there is no room for that part. */
  iconSize: number;
  fontSize: number;
  hintFontSize: number;
  lineCount: number;
  gap: number;
}

/** `cellSide` is the shorter side of one cell, so that controls of every span have the same corners. */
export function calculateCornerRadius(
  shape: KeyShape,
  cellSide: number,
): number {
  const ratios = { square: 0.04, keycap: 0.16, rounded: 0.22, round: 0.4 };
  const limit = shape === 'round' ? MAX_CORNER_RADIUS * 1.5 : MAX_CORNER_RADIUS;
  return Math.min(cellSide * ratios[shape], limit);
}

/** A round key is a circle, or a capsule if its cells are far from square. */
export function calculateKeySize(
  shape: KeyShape,
  { width, height }: Size,
): Size {
  const side = Math.min(width, height);
  return shape === 'round' && height > width && height < width * 1.6
    ? { width: side, height: side }
    : { width, height };
}

function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) {
    return 0.36;
  }
  if (
    WIDE_CHARACTERS.includes(character) ||
    character >= FIRST_FULL_WIDTH_CHARACTER
  ) {
    return 0.98;
  }
  return character === character.toLowerCase() ? 0.63 : 0.72;
}

/** Returns the width of `text` in multiples of the font size. Measuring it would cost a second layout pass. */
function estimateTextWidth(font: Theme['font'], text: string): number {
  if (font === 'JetBrains Mono') {
    return text.length * 0.65;
  }
  const width = [...text].reduce(
    (sum, character) => sum + estimateCharacterWidth(character),
    0,
  );
  return font === 'Barlow' ? width * 0.84 : width;
}

/** Returns the largest font size, up to `preferredSize`, at which `text` fits `width` on one line. */
export function fitFontSize(
  font: Theme['font'],
  text: string,
  width: number,
  preferredSize: number,
): number {
  const fittingSize =
    (width - ESTIMATE_TOLERANCE) / estimateTextWidth(font, text);
  return Math.min(Math.max(fittingSize, MIN_FONT_SIZE), preferredSize);
}

export function calculateLabelSize(cellSide: number): number {
  return clamp(
    Math.min(7.5 + cellSide * 0.06, cellSide * 0.23),
    MIN_FONT_SIZE,
    14,
  );
}

/** Returns the longer line when `label` breaks at the space nearest its middle. */
function findLongerLine(label: string): string {
  return [...label.matchAll(/ /g)]
    .map(({ index }) =>
      index * 2 >= label.length
        ? label.slice(0, index)
        : label.slice(index + 1),
    )
    .reduce(
      (shortest, line) => (line.length < shortest.length ? line : shortest),
      label,
    );
}

export function calculateKeyMetrics(
  { shape, font }: Theme,
  { width, height }: Size,
  label: string,
  hasIcon: boolean,
): KeyMetrics {
  const side = Math.min(width, height);
  const textWidth = width * USABLE_RATIOS[shape] - 2;
  const isIconOnly = hasIcon && (label === '' || height < MIN_STACKED_HEIGHT);
  if (side < MIN_DETAILED_SIDE || isIconOnly) {
    const iconSize = Math.min(side * 0.54, 56);
    return {
      textWidth,
      iconSize,
      fontSize: 0,
      hintFontSize: 0,
      lineCount: 0,
      gap: 0,
    };
  }

  const preferredSize = calculateLabelSize(side) * (hasIcon ? 1 : 1.2);
  const isWrapped =
    label.includes(' ') &&
    fitFontSize(font, label, textWidth, preferredSize) < preferredSize * 0.86;
  const hasHint =
    height * USABLE_RATIOS[shape] >=
      MIN_HINT_HEIGHT + (isWrapped ? preferredSize : 0) &&
    width >= MIN_HINT_WIDTH;
  // Two lines below an icon are tight on a short key.
  const shrinkage = isWrapped && hasIcon && !hasHint ? 0.88 : 1;
  const longestLine = isWrapped ? findLongerLine(label) : label;
  return {
    textWidth,
    iconSize: Math.round(clamp(10 + side * 0.22, 16, 56) * shrinkage),
    fontSize: fitFontSize(
      font,
      longestLine,
      textWidth,
      preferredSize * shrinkage,
    ),
    hintFontSize: hasHint ? clamp(preferredSize - 2, 10, 12) : 0,
    lineCount: isWrapped ? 2 : 1,
    gap: clamp(height * (shrinkage < 1 ? 0.03 : 0.06), 1, 10),
  };
}
