import { DEFAULT_THEME_ID } from '../../constants/defaults';
import type { Theme } from '../../types/theme';
import type { RootState } from '../types';

export function selectThemeById(
  state: RootState,
  themeId: string,
): Theme | undefined {
  return (
    state.themes[themeId] ??
    state.builtIns.themes.find(({ id }) => id === themeId)
  );
}

/** Falls back to the default theme when the selected one has been deleted. */
export function selectActiveTheme(state: RootState): Theme {
  const theme =
    selectThemeById(state, state.settings.themeId) ??
    selectThemeById(state, DEFAULT_THEME_ID);
  if (!theme) {
    throw new Error(`built-in theme "${DEFAULT_THEME_ID}" is missing`);
  }
  return theme;
}
