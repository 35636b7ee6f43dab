import type { TFunction } from 'i18next';
import type { Theme } from '../types/theme';

/** The computer gives the copy from a sync conflict the name of its original, so the app marks it. */
export function getThemeName(
  t: TFunction,
  { name, conflictOf }: Theme,
): string {
  return conflictOf ? t('themes.conflictName', { name }) : name;
}
