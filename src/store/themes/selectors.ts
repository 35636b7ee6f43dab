import { createSelector } from '@reduxjs/toolkit';
import { DEFAULT_THEME_ID } from '../../constants/defaults';
import type { Theme, ThemeRecord } from '../../types/theme';
import { createThemeRecord } from '../../utils/themes/themeRecords';
import { selectIsConnected } from '../connection/selectors';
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

/** The custom themes by name, then the built-in ones. */
export const selectAllThemes = createSelector(
  [
    (state: RootState) => state.themes,
    (state: RootState) => state.builtIns.themes,
  ],
  (customThemes, builtInThemes) => [
    ...Object.values(customThemes).sort((first, second) =>
      first.name.localeCompare(second.name),
    ),
    ...builtInThemes,
  ],
);

export const selectThemeRecords = createSelector(
  [
    (state: RootState) => state.themes,
    (state: RootState) => state.deletedThemes,
  ],
  (themes, deletedThemes): ThemeRecord[] => [
    ...Object.values(themes).map(createThemeRecord),
    // An interrupted write can leave both a theme and its tombstone.
    ...Object.values(deletedThemes)
      .filter(({ id }) => !(id in themes))
      .map(revision => ({ ...revision, design: null })),
  ],
);

export function selectThemeSyncStatus(state: RootState) {
  if (!selectIsConnected(state)) {
    return 'offline';
  }
  return state.themeSync.hasFailed ? 'failed' : 'connected';
}
