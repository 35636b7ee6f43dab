export const BLACK = '#000000';
export const WHITE = '#ffffff';

/** Hues that keep their meaning in every theme. deriveTokens adapts their lightness. */
export const TINT_HUES = {
  dark: {
    blue: '#5ba3f5',
    orange: '#f5a65b',
    purple: '#b98cf5',
    green: '#7dd4a8',
    red: '#ff6b62',
  },
  light: {
    blue: '#1668d6',
    orange: '#c75a00',
    purple: '#7c3aed',
    green: '#0f8446',
    red: '#d92626',
  },
} as const;
export const DANGER_HUE = '#ff3b30';

/** WCAG 2 contrast ratios. */
export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_GRAPHIC_CONTRAST = 3;
