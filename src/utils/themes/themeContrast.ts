import {
  MIN_GRAPHIC_CONTRAST,
  MIN_TEXT_CONTRAST,
} from '../../constants/palette';
import type { ThemeColors } from '../../types/theme';
import { calculateContrast, ensureContrast } from '../color';

/** The colors that are drawn on a key. */
export const FOREGROUND_ROLES = ['keyText', 'accent'] as const;

export type ForegroundRole = (typeof FOREGROUND_ROLES)[number];

const MIN_CONTRASTS = {
  keyText: MIN_TEXT_CONTRAST,
  accent: MIN_GRAPHIC_CONTRAST,
};

export function checkKeyContrast(colors: ThemeColors, role: ForegroundRole) {
  const contrast = calculateContrast(colors[role], colors.key);
  // Rounding down keeps a failing 4.49 from being shown as 4.5.
  return {
    ratio: Math.floor(contrast * 10) / 10,
    isLow: contrast < MIN_CONTRASTS[role],
  };
}

/** Returns the nearest shade of the role's color that is readable on the key. */
export function fixKeyContrast(
  colors: ThemeColors,
  role: ForegroundRole,
): string {
  return ensureContrast(colors[role], colors.key, MIN_CONTRASTS[role]);
}
