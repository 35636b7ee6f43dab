import { createSelector } from '@reduxjs/toolkit';
import { FALLBACK_LAYOUT_ID } from '../../constants/defaults';
import type { Layout } from '../../types/layout';
import { findCompetingLayouts } from '../../utils/layouts/layoutApps';
import { createSearchIndex } from '../../utils/layouts/layoutSearch';
import {
  findLayoutForApp,
  isFallbackLayout,
} from '../../utils/layouts/layoutSelection';
import type { RootState } from '../types';

export const selectBuiltInLayouts = (state: RootState): Layout[] =>
  state.builtIns.layouts;

/** Most recently changed first. */
export const selectUserLayouts = createSelector(
  [(state: RootState) => state.layouts],
  layouts =>
    Object.values(layouts).sort(
      (first, second) =>
        Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    ),
);

export function selectLayoutById(
  state: RootState,
  layoutId: string,
): Layout | undefined {
  return (
    state.layouts[layoutId] ??
    selectBuiltInLayouts(state).find(({ id }) => id === layoutId)
  );
}

export function selectLayoutForApp(
  state: RootState,
  bundleId: string,
): Layout | undefined {
  return findLayoutForApp(
    bundleId,
    selectUserLayouts(state),
    selectBuiltInLayouts(state),
  );
}

/** The layout for apps that have none: the user's replacement for Everyday, else Everyday. */
export const selectFallbackLayout = createSelector(
  [selectUserLayouts, selectBuiltInLayouts],
  (userLayouts, builtInLayouts) => {
    const layout =
      userLayouts.find(isFallbackLayout) ??
      builtInLayouts.find(isFallbackLayout);
    if (!layout) {
      throw new Error(`built-in layout "${FALLBACK_LAYOUT_ID}" is missing`);
    }
    return layout;
  },
);

export const selectSearchIndex = createSelector(
  [selectUserLayouts, selectBuiltInLayouts],
  createSearchIndex,
);

/** Returns the user layout that has taken over an app of the built-in `layout`, if any. */
export const selectReplacingLayout = createSelector(
  [selectUserLayouts, (_state: RootState, layout: Layout) => layout],
  (userLayouts, layout): Layout | undefined =>
    layout.builtIn ? findCompetingLayouts(layout, userLayouts)[0] : undefined,
);
