import { THEME_FONTS } from '../constants/fonts';
import type { Theme } from '../types/theme';

export interface DeckTokens {
  background: string;
  key: string;
  keyText: string;
  labelFont: string;
}

export function deriveDeckTokens({ colors, font }: Theme): DeckTokens {
  return {
    background: colors.bg,
    key: colors.key,
    keyText: colors.keyText,
    labelFont: THEME_FONTS[font].label,
  };
}
