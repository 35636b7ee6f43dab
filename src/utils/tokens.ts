import {
  BLACK,
  DANGER_HUE,
  MIN_GRAPHIC_CONTRAST,
  MIN_TEXT_CONTRAST,
  TINT_HUES,
  WHITE,
} from '../constants/palette';
import type { Tint } from '../types/layout';
import type { Theme } from '../types/theme';
import {
  applyAlpha,
  ensureContrast,
  ensureContrastOnAll,
  ensureOppositeLightness,
  isDarkColor,
  mixColors,
  selectContrastingColor,
} from './color';
import { deriveDeckTokens, type DeckTokens } from './themes/deckTokens';

export type ToneName = Tint | 'accent' | 'danger' | 'warning' | 'neutral';

/** `foreground` is readable on `surface` and on every surface in `Tokens.colors`. */
export interface Tone {
  foreground: string;
  surface: string;
  border: string;
  /** Text on a fill of `foreground`. */
  onForeground: string;
}

interface Surfaces {
  background: string;
  sheet: string;
  card: string;
  input: string;
}

export interface Tokens {
  theme: Theme;
  isDark: boolean;
  colors: Surfaces & {
    border: string;
    inputBorder: string;
    /** Sheet handles, and the tracks of toggles and meters. */
    track: string;
    thumb: string;
    text: string;
    textSecondary: string;
    backdrop: string;
    shadow: string;
  };
  tones: Record<ToneName, Tone>;
  deck: DeckTokens;
}

/** Leaves enough range between the background and black or white for layered surfaces and text. */
const MIN_BACKGROUND_CONTRAST = 12;
const MIN_PRIMARY_TEXT_CONTRAST = 7;

function deriveSurfaces(themeBackground: string): Surfaces {
  const background = ensureContrast(
    themeBackground,
    selectContrastingColor(themeBackground),
    MIN_BACKGROUND_CONTRAST,
  );
  const ratios = isDarkColor(background)
    ? { sheet: 0.05, card: 0.067, input: 0.1 }
    : { sheet: 0.35, card: 0.6, input: 0.8 };
  return {
    background,
    sheet: mixColors(background, WHITE, ratios.sheet),
    card: mixColors(background, WHITE, ratios.card),
    input: mixColors(background, WHITE, ratios.input),
  };
}

function deriveTone(hue: string, surfaces: Surfaces): Tone {
  const surface = mixColors(surfaces.sheet, hue, 0.15);
  const foreground = ensureContrastOnAll(
    hue,
    [surfaces.background, surfaces.input, surface],
    MIN_TEXT_CONTRAST,
  );
  return {
    foreground,
    surface,
    border: mixColors(surface, foreground, 0.2),
    onForeground: selectContrastingColor(foreground),
  };
}

function deriveHueTones(accent: string, surfaces: Surfaces) {
  const hues = isDarkColor(surfaces.background)
    ? TINT_HUES.dark
    : TINT_HUES.light;
  const orange = deriveTone(hues.orange, surfaces);
  return {
    accent: deriveTone(accent, surfaces),
    danger: deriveTone(DANGER_HUE, surfaces),
    warning: orange,
    blue: deriveTone(hues.blue, surfaces),
    orange,
    purple: deriveTone(hues.purple, surfaces),
    green: deriveTone(hues.green, surfaces),
    red: deriveTone(hues.red, surfaces),
  };
}

/**
 * Returns the key text, unless that is as dark or as light as the background. The buttons of the
 * deck's header draw it directly on the theme's background, so it must be visible there too.
 */
function selectTextHue(
  keyText: string,
  background: string,
  deck: DeckTokens,
): string {
  return ensureContrastOnAll(
    ensureOppositeLightness(keyText, background),
    deck.backgroundGradient ?? [deck.background],
    MIN_GRAPHIC_CONTRAST,
  );
}

function deriveTextColors(
  hue: string,
  { background, input }: Surfaces,
  tones: Tone[],
) {
  const backgrounds = [background, input, ...tones.map(tone => tone.surface)];
  const text = ensureContrastOnAll(hue, backgrounds, MIN_PRIMARY_TEXT_CONTRAST);
  const dimmed = mixColors(text, background, 0.36);
  return {
    text,
    textSecondary: ensureContrastOnAll(dimmed, backgrounds, MIN_TEXT_CONTRAST),
  };
}

/** Derives every color of the app from the four colors of `theme`. */
export function deriveTokens(theme: Theme): Tokens {
  const { bg, keyText, accent } = theme.colors;
  const surfaces = deriveSurfaces(bg);
  const { background, input } = surfaces;
  const isDark = isDarkColor(background);
  const contrasting = selectContrastingColor(background);
  const deck = deriveDeckTokens(theme);
  const tones = deriveHueTones(accent, surfaces);
  const { text, textSecondary } = deriveTextColors(
    selectTextHue(keyText, background, deck),
    surfaces,
    Object.values(tones),
  );
  const inputBorder = mixColors(background, contrasting, 0.165);

  return {
    theme,
    isDark,
    colors: {
      ...surfaces,
      border: mixColors(background, contrasting, isDark ? 0.135 : 0.09),
      inputBorder,
      track: mixColors(background, contrasting, 0.23),
      thumb: WHITE,
      text,
      textSecondary,
      backdrop: applyAlpha(BLACK, isDark ? 0.65 : 0.4),
      shadow: applyAlpha(BLACK, isDark ? 0.4 : 0.16),
    },
    tones: {
      ...tones,
      neutral: {
        foreground: text,
        surface: isDark ? input : background,
        border: inputBorder,
        onForeground: selectContrastingColor(text),
      },
    },
    deck,
  };
}
