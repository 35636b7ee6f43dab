/** Each face is a PostScript name, which is also its file name in assets/fonts. */
export const INTERFACE_FONT = {
  extraLight: 'Inter-ExtraLight',
  light: 'Inter-Light',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const THEME_FONT_NAMES = [
  'Inter',
  'JetBrains Mono',
  'Space Grotesk',
  'Nunito',
  'Fraunces',
  'Oxanium',
  'Barlow',
] as const;

type ThemeFontName = (typeof THEME_FONT_NAMES)[number];

export const THEME_FONTS: Record<
  ThemeFontName,
  { label: string; numeral: string }
> = {
  Inter: { label: INTERFACE_FONT.semiBold, numeral: INTERFACE_FONT.light },
  'JetBrains Mono': {
    label: 'JetBrainsMono-SemiBold',
    numeral: 'JetBrainsMono-Light',
  },
  'Space Grotesk': {
    label: 'SpaceGrotesk-SemiBold',
    numeral: 'SpaceGrotesk-Light',
  },
  Nunito: { label: 'Nunito-SemiBold', numeral: 'Nunito-Light' },
  Fraunces: { label: 'Fraunces-SemiBold', numeral: 'Fraunces-Light' },
  Oxanium: { label: 'Oxanium-SemiBold', numeral: 'Oxanium-Light' },
  Barlow: {
    label: 'BarlowSemiCondensed-SemiBold',
    numeral: 'BarlowSemiCondensed-Light',
  },
};

/** How far text follows the system's text size setting. */
export const MAX_FONT_SCALE = 1.6;
