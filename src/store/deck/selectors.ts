import { createSelector } from '@reduxjs/toolkit';
import type { PaneIndex } from '../../types/deck';
import type { Layout } from '../../types/layout';
import { describePane, type VisiblePane } from '../../utils/deck/panes';
import {
  selectFrontApp,
  selectIsConnected,
  selectWelcome,
} from '../connection/selectors';
import {
  selectFallbackLayout,
  selectLayoutById,
  selectLayoutForApp,
} from '../layouts/selectors';
import type { RootState } from '../types';

export const selectIsSplit = (state: RootState) => state.deck.isSplit;
export const selectActiveToggles = (state: RootState) =>
  state.deck.activeToggles;
export const selectDeckMessage = (state: RootState) => state.deckStatus.message;

/** Every press and drag ends when this becomes false. */
export const selectIsDeckInteractive = (state: RootState) =>
  state.deckStatus.isScreenFocused && selectIsConnected(state);

function selectPaneLayout(state: RootState, paneIndex: PaneIndex): Layout {
  const { layoutId, app } = state.deck.panes[paneIndex];
  return (
    (layoutId ? selectLayoutById(state, layoutId) : undefined) ??
    (app ? selectLayoutForApp(state, app.bundleId) : undefined) ??
    selectFallbackLayout(state)
  );
}

function createPaneSelector(paneIndex: PaneIndex) {
  return createSelector(
    [
      (state: RootState) => state.deck.panes[paneIndex],
      (state: RootState) => selectPaneLayout(state, paneIndex),
      selectIsSplit,
    ],
    (pane, layout, isSplit) => describePane(paneIndex, pane, layout, isSplit),
  );
}

export const selectVisiblePanes = createSelector(
  [createPaneSelector(0), createPaneSelector(1), selectIsSplit],
  (first, second, isSplit): VisiblePane[] =>
    isSplit ? [first, second] : [first],
);

export function selectFocusedPane(state: RootState): VisiblePane {
  const panes = selectVisiblePanes(state);
  return panes[state.deck.focusedPaneIndex] ?? panes[0];
}

export const selectVisibleLayouts = createSelector(
  [selectVisiblePanes],
  panes => panes.map(pane => pane.layout),
);

/** Returns the visible pane that has the control. If both have it, that is the focused one. */
export function selectPaneOfControl(
  state: RootState,
  controlId: string,
): VisiblePane | undefined {
  return [selectFocusedPane(state), ...selectVisiblePanes(state)].find(pane =>
    pane.layout.controls.some(({ id }) => id === controlId),
  );
}

/** Returns the front app's id if it has no layout and the computer can read menus to make one. */
export function selectBundleIdWithoutLayout(state: RootState): string | null {
  const bundleId = selectFrontApp(state)?.bundleId;
  const canReadMenus = selectWelcome(state)?.actionKinds.includes('menu');
  const isShown = selectFocusedPane(state).app?.bundleId === bundleId;
  return bundleId &&
    canReadMenus &&
    isShown &&
    !selectLayoutForApp(state, bundleId)
    ? bundleId
    : null;
}
