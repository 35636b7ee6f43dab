import type { Size } from '../types/common';
import type { KeyShape, Theme } from '../types/theme';
import { clamp } from './number';

/** Below this side length, in dp, a control has no text and no fine detail. */
export const MIN_DETAILED_SIDE = 30;
export const LINE_HEIGHT_RATIO = 1.22;

const MIN_FONT_SIZE = 8;
const MAX_CORNER_RADIUS = 26;
const MIN_HINT_HEIGHT = 84;
const MIN_HINT_WIDTH = 64;
const MIN_STACKED_HEIGHT = 40;

export interface KeyMetrics {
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

/** Returns the mean character width as a fraction of the font size. */
function getCharacterWidth(font: Theme['font']): number {
  if (font === 'Barlow') {
    return 0.48;
  }
  return font === 'JetBrains Mono' ? 0.61 : 0.58;
}

/** Returns the largest font size, up to `preferredSize`, at which `characterCount` characters fit `width`. */
export function fitFontSize(
  font: Theme['font'],
  characterCount: number,
  width: number,
  preferredSize: number,
): number {
  const fittingSize = width / (characterCount * getCharacterWidth(font));
  return Math.min(Math.max(fittingSize, MIN_FONT_SIZE), preferredSize);
}

export function calculateLabelSize(cellSide: number): number {
  return clamp(7.5 + cellSide * 0.06, MIN_FONT_SIZE, 14);
}

/** Returns the length of the longer line when `label` breaks at its best space. */
function measureLongerLine(label: string): number {
  const lengths = [...label.matchAll(/ /g)].map(({ index }) =>
    Math.max(index, label.length - index - 1),
  );
  return Math.min(label.length, ...lengths);
}

export function calculateKeyMetrics(
  { shape, font }: Theme,
  { width, height }: Size,
  label: string,
  hasIcon: boolean,
): KeyMetrics {
  const side = Math.min(width, height);
  const widthRatios = {
    square: 0.94,
    rounded: 0.92,
    keycap: 0.86,
    round: 0.84,
  };
  const textWidth = width * widthRatios[shape] - 2;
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
  const singleLineSize = fitFontSize(
    font,
    label.length,
    textWidth,
    preferredSize,
  );
  const isWrapped =
    singleLineSize < preferredSize * 0.88 && label.includes(' ');
  const isCrowded = isWrapped && hasIcon && height < MIN_HINT_HEIGHT;
  const fontSize = isWrapped
    ? fitFontSize(
        font,
        measureLongerLine(label),
        textWidth,
        preferredSize * (isCrowded ? 0.92 : 1),
      )
    : singleLineSize;
  const hasHint =
    height >= MIN_HINT_HEIGHT * (shape === 'round' ? 1.2 : 1) &&
    width >= MIN_HINT_WIDTH;
  return {
    textWidth,
    iconSize: Math.round(
      clamp(10 + side * 0.22, 16, 48) * (isCrowded ? 0.86 : 1),
    ),
    fontSize,
    hintFontSize: hasHint ? clamp(preferredSize - 2, 10, 12) : 0,
    lineCount: isWrapped ? 2 : 1,
    gap: clamp(height * (isCrowded ? 0.03 : 0.06), 1, 10),
  };
}
