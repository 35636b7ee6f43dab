import type { Theme, ThemeDesign, ThemeRevision } from '../../types/theme';
import {
  createNextRevision,
  getThemeDesign,
} from '../../utils/themes/themeRecords';
import type { AppThunk } from '../types';
import { storeThemeRecords } from './slice';

/**
 * Saves `design` as the version after `base`, which is null for a new theme. An editor passes the
 * revision that it opened, so that a version which has synced since then is kept as a conflict.
 */
export function commitTheme(
  base: ThemeRevision | null,
  design: ThemeDesign | null,
): AppThunk<ThemeRevision> {
  return (dispatch, getState) => {
    const revision = createNextRevision(base, getState().installation.id);
    dispatch(storeThemeRecords([{ ...revision, design }]));
    return revision;
  };
}

/** Returns a function that restores the theme as a version later than its deletion. */
export function deleteTheme(theme: Theme): AppThunk<() => void> {
  return dispatch => {
    const deletion = dispatch(commitTheme(theme, null));
    return () => {
      dispatch(commitTheme(deletion, getThemeDesign(theme)));
    };
  };
}
