import { BLACK, WHITE } from '../constants/palette';

const CONTRAST_SEARCH_STEP_COUNT = 50;
/** The luminance that has the same contrast with black as with white. */
const MIDDLE_LUMINANCE = Math.sqrt(1.05 * 0.05) - 0.05;
/** The linear light of each 8-bit sRGB value. */
const LINEAR_CHANNELS = Array.from({ length: 256 }, (_, channel) => {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

/** Returns the red, green and blue channels of a `#rrggbb` color, from 0 to 255. */
export function parseChannels(color: string): number[] {
  return [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16));
}

export function formatChannels(channels: number[]): string {
  const digits = channels.map(channel =>
    Math.round(channel).toString(16).padStart(2, '0'),
  );
  return `#${digits.join('')}`;
}

/** Returns the color at `ratio` (0 to 1) of the distance from `from` to `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const toChannels = parseChannels(to);
  return formatChannels(
    parseChannels(from).map(
      (channel, index) => channel + (toChannels[index] - channel) * ratio,
    ),
  );
}

/** Returns `#rrggbbaa`. The other functions of this module ignore the alpha channel. */
export function applyAlpha(color: string, alpha: number): string {
  return formatChannels([...parseChannels(color), alpha * 255]);
}

function calculateLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color).map(
    channel => LINEAR_CHANNELS[channel],
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21. */
export function calculateContrast(first: string, second: string): number {
  const ratio =
    (calculateLuminance(first) + 0.05) / (calculateLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export function isDarkColor(color: string): boolean {
  return calculateLuminance(color) < MIDDLE_LUMINANCE;
}

/** Returns black or white, whichever contrasts more with `background`. */
export function selectContrastingColor(background: string): string {
  return isDarkColor(background) ? WHITE : BLACK;
}

/** Lightens or darkens `color` by the least amount that gives `minContrast` on `background`. */
export function ensureContrast(
  color: string,
  background: string,
  minContrast: number,
): string {
  const limit = selectContrastingColor(background);
  for (let stepIndex = 0; stepIndex < CONTRAST_SEARCH_STEP_COUNT; stepIndex++) {
    const candidate = mixColors(
      color,
      limit,
      stepIndex / CONTRAST_SEARCH_STEP_COUNT,
    );
    if (calculateContrast(candidate, background) >= minContrast) {
      return candidate;
    }
  }
  return limit;
}

export function ensureContrastOnAll(
  color: string,
  backgrounds: string[],
  minContrast: number,
): string {
  return backgrounds.reduce(
    (adjusted, background) => ensureContrast(adjusted, background, minContrast),
    color,
  );
}

/** Returns `color` if only one of it and `background` is dark, else a neutral color of the opposite lightness. */
export function ensureOppositeLightness(
  color: string,
  background: string,
): string {
  return isDarkColor(color) === isDarkColor(background)
    ? mixColors(selectContrastingColor(background), background, 0.1)
    : color;
}
