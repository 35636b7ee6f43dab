import type { Unsubscribe } from '../../types/common';
import type { Layout } from '../../types/layout';
import { findPaneToSwitch, type VisiblePane } from '../../utils/deck/panes';
import { selectFrontApp } from '../connection/selectors';
import {
  selectFallbackLayout,
  selectLayoutById,
  selectLayoutForApp,
} from '../layouts/selectors';
import { observeState } from '../observeState';
import type { AppStore, RootState } from '../types';
import { selectVisiblePanes } from './selectors';
import { clearPane, showAppInPane, showLayoutInPane } from './slice';

/** An app without a layout must stay in front this long, so that passing through it does not flash Everyday. */
export const FALLBACK_DELAY_MS = 200;

function selectAutomaticLayout(state: RootState, bundleId: string): Layout {
  return selectLayoutForApp(state, bundleId) ?? selectFallbackLayout(state);
}

function selectPaneToSwitch(state: RootState): VisiblePane | undefined {
  const bundleId = selectFrontApp(state)?.bundleId;
  if (bundleId === undefined) {
    return undefined;
  }
  return findPaneToSwitch(
    selectVisiblePanes(state),
    state.deck.focusedPaneIndex,
    {
      bundleId,
      layoutId: selectAutomaticLayout(state, bundleId).id,
    },
  );
}

export function followFrontApp(store: AppStore): Unsubscribe[] {
  let fallbackTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleSwitch(): void {
    clearTimeout(fallbackTimer);
    const state = store.getState();
    const app = selectFrontApp(state);
    const pane = selectPaneToSwitch(state);
    if (!app || !pane) {
      return;
    }
    const switchPane = () =>
      store.dispatch(showAppInPane({ app, paneIndex: pane.index }));
    if (pane.target && !selectLayoutForApp(state, app.bundleId)) {
      fallbackTimer = setTimeout(switchPane, FALLBACK_DELAY_MS);
    } else {
      switchPane();
    }
  }

  return [
    observeState(store, selectFrontApp, scheduleSwitch),
    observeState(store, selectPaneToSwitch, scheduleSwitch),
    () => clearTimeout(fallbackTimer),
  ];
}

/** Unpins a deleted layout, and moves a pin from a built-in layout to the copy that an edit made. */
export function followLayoutChanges(store: AppStore): Unsubscribe {
  let previousLayouts = store.getState().layouts;
  return observeState(
    store,
    state => state.layouts,
    layouts => {
      const state = store.getState();
      for (const paneIndex of [0, 1] as const) {
        const { layoutId } = state.deck.panes[paneIndex];
        const layout = layoutId ? selectLayoutById(state, layoutId) : null;
        if (layout === undefined) {
          store.dispatch(clearPane(paneIndex));
        } else if (layout?.builtIn) {
          const { id, builtIn } = selectAutomaticLayout(
            state,
            layout.appBundleIds[0] ?? '',
          );
          if (!builtIn && !(id in previousLayouts)) {
            store.dispatch(showLayoutInPane({ layoutId: id, paneIndex }));
          }
        }
      }
      previousLayouts = layouts;
    },
  );
}
