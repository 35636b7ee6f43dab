import { THEME_FONTS } from '../../constants/fonts';
import {
  BLACK,
  DANGER_HUE,
  MIN_GRAPHIC_CONTRAST,
  MIN_TEXT_CONTRAST,
  TINT_HUES,
  WHITE,
} from '../../constants/palette';
import type { Tint } from '../../types/layout';
import type { Theme } from '../../types/theme';
import {
  applyAlpha,
  calculateContrast,
  ensureContrast,
  ensureContrastOnAll,
  ensureOppositeLightness,
  formatChannels,
  isDarkColor,
  mixColors,
  parseChannels,
  selectContrastingColor,
} from '../color';

/** The colors of one control surface. `text`, `hint` and `highlightText` are readable on `base`. */
export interface Face {
  /** The opaque color that `fill` gives over the deck's background. */
  base: string;
  fill: string;
  /** A diagonal gradient over the fill. */
  sheen: string[];
  border: string;
  /** The sides of a keycap. */
  edge: string;
  text: string;
  hint: string;
  /** Icons and indicators that are on. */
  highlight: string;
  highlightText: string;
  /** Ticks, grooves and dots that are off. */
  track: string;
}

export interface DeckTokens {
  background: string;
  /** The stops of the diagonal gradient behind glass keys. Null for a flat theme. */
  backgroundGradient: string[] | null;
  /** Text directly on the background. */
  text: string;
  textSecondary: string;
  accent: string;
  key: Face;
  activeKey: Face;
  /** A live scene, a muted source or a failed key. */
  alertKey: Face;
  /** Behind a knob, slider, pad or widget. */
  panel: Face;
  tints: Record<Tint, string>;
  liveLabel: { fill: string; text: string };
  knobRim: string[];
  thumb: { gradient: string[]; grip: string };
  shadow: string;
  glint: string;
  labelFont: string;
  numeralFont: string;
}

const GLASS_OPACITY = 0.62;
/** Glass on a background of the opposite lightness must be denser for its text to stay readable. */
const DENSE_GLASS_OPACITY = 0.9;
const MIN_GRADIENT_CONTRAST = 9;
/** Text whose channels differ by more than this gives its theme a color, which tints would clash with. */
const MAX_NEUTRAL_CHROMA = 60;

/** Returns `preferred` if it is readable on `background`, else a readable neutral color. */
function selectTextColor(preferred: string, background: string): string {
  const hue = ensureOppositeLightness(preferred, background);
  return ensureContrast(hue, background, MIN_TEXT_CONTRAST);
}

function deriveHintColor(text: string, background: string): string {
  const dimmed = mixColors(text, background, 0.36);
  return ensureContrast(dimmed, background, MIN_TEXT_CONTRAST);
}

function selectFillOpacity({ colors, material }: Theme): number {
  if (material === 'flat') {
    return 1;
  }
  return isDarkColor(colors.bg) === isDarkColor(colors.key)
    ? GLASS_OPACITY
    : DENSE_GLASS_OPACITY;
}

/** Squaring a light color darkens it without turning it gray. */
function deriveEdgeColor(base: string, background: string): string {
  if (isDarkColor(base)) {
    return mixColors(base, BLACK, 0.42);
  }
  const hue = isDarkColor(background) ? base : mixColors(base, background, 0.6);
  const squared = formatChannels(
    parseChannels(hue).map(channel => channel ** 2 / 255),
  );
  return mixColors(squared, BLACK, 0.14);
}

function deriveFace(theme: Theme, color: string, highlightHue: string): Face {
  const opacity = selectFillOpacity(theme);
  const base = mixColors(theme.colors.bg, color, opacity);
  const text = selectTextColor(theme.colors.keyText, base);
  const isGlass = theme.material === 'glass';
  // White is far less visible on a light surface.
  const whiteAlpha = isDarkColor(base) ? 0.035 : 0.14;
  return {
    base,
    fill: applyAlpha(color, opacity),
    sheen: (isGlass ? [4, 1, 0.5] : [1, 0.3, 0]).map(factor =>
      applyAlpha(WHITE, whiteAlpha * factor),
    ),
    border: isGlass
      ? applyAlpha(WHITE, whiteAlpha * 6)
      : mixColors(base, text, theme.shape === 'square' ? 0.2 : 0.11),
    edge: deriveEdgeColor(base, theme.colors.bg),
    text,
    hint: deriveHintColor(text, base),
    highlight: ensureContrast(highlightHue, base, MIN_GRAPHIC_CONTRAST),
    highlightText: ensureContrast(highlightHue, base, MIN_TEXT_CONTRAST),
    track: applyAlpha(text, 0.2),
  };
}

function deriveLitFace(theme: Theme, hue: string): Face {
  const { key } = theme.colors;
  // Darkening a dark key first keeps the hue saturated.
  const unlit = isDarkColor(key) ? mixColors(key, BLACK, 0.55) : key;
  const face = deriveFace(theme, mixColors(unlit, hue, 0.19), hue);
  return { ...face, border: face.highlight };
}

function deriveTints({ base, text }: Face): Record<Tint, string> {
  const hues = isDarkColor(base) ? TINT_HUES.dark : TINT_HUES.light;
  const channels = parseChannels(text);
  const isNeutral =
    Math.max(...channels) - Math.min(...channels) <= MAX_NEUTRAL_CHROMA;
  const selectTint = (hue: string) =>
    isNeutral && calculateContrast(hue, base) >= MIN_GRAPHIC_CONTRAST
      ? hue
      : text;
  return {
    blue: selectTint(hues.blue),
    orange: selectTint(hues.orange),
    purple: selectTint(hues.purple),
    green: selectTint(hues.green),
    red: selectTint(hues.red),
  };
}

function deriveBackgroundGradient({ bg, key, accent }: Theme['colors']) {
  const contrasting = selectContrastingColor(bg);
  const stops = [
    mixColors(mixColors(bg, key, 0.6), accent, 0.06),
    mixColors(bg, accent, 0.36),
  ];
  return [
    bg,
    ...stops.map(stop =>
      ensureContrast(stop, contrasting, MIN_GRADIENT_CONTRAST),
    ),
  ];
}

/** A panel lies between the key and the background, unless one is dark and the other light. */
function derivePanelColor({ colors: { bg, key }, material }: Theme): string {
  return material === 'flat' && isDarkColor(bg) === isDarkColor(key)
    ? mixColors(key, bg, 0.45)
    : key;
}

export function deriveDeckTokens(theme: Theme): DeckTokens {
  const { colors, font, material } = theme;
  const key = deriveFace(theme, colors.key, colors.accent);
  const text = selectTextColor(colors.keyText, colors.bg);
  const hasDarkKeys = isDarkColor(key.base);
  const backgroundGradient =
    material === 'glass' ? deriveBackgroundGradient(colors) : null;
  const ensureReadable = (color: string) =>
    ensureContrastOnAll(
      color,
      backgroundGradient ?? [colors.bg],
      MIN_TEXT_CONTRAST,
    );
  return {
    background: colors.bg,
    backgroundGradient,
    text: ensureReadable(text),
    textSecondary: ensureReadable(deriveHintColor(text, colors.bg)),
    accent: ensureReadable(colors.accent),
    key,
    activeKey: deriveLitFace(theme, colors.accent),
    alertKey: deriveLitFace(theme, DANGER_HUE),
    panel: deriveFace(theme, derivePanelColor(theme), colors.accent),
    tints: deriveTints(key),
    liveLabel: {
      fill: ensureContrast(DANGER_HUE, WHITE, MIN_TEXT_CONTRAST),
      text: WHITE,
    },
    knobRim: [
      mixColors(key.base, WHITE, hasDarkKeys ? 0.2 : 0.9),
      mixColors(key.base, BLACK, hasDarkKeys ? 0.25 : 0.2),
    ],
    thumb: {
      gradient: [WHITE, mixColors(WHITE, BLACK, 0.2)],
      grip: mixColors(WHITE, BLACK, 0.65),
    },
    shadow: applyAlpha(BLACK, hasDarkKeys ? 0.5 : 0.24),
    glint: applyAlpha(WHITE, hasDarkKeys ? 0.14 : 0.9),
    labelFont: THEME_FONTS[font].label,
    numeralFont: THEME_FONTS[font].numeral,
  };
}
