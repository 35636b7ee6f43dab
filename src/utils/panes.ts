import type { ActionTarget } from '../types/action';
import type { Pane, PaneIndex } from '../types/deck';
import type { Layout } from '../types/layout';
import type { ComputerApp } from '../types/query';
import { isFallbackLayout, matchBundleId } from './layoutSelection';

export interface VisiblePane {
  index: PaneIndex;
  layout: Layout;
  app: ComputerApp | null;
  isPinned: boolean;
  /** Absent for a layout that works in every app. */
  target?: ActionTarget;
}

export function describePane(
  index: PaneIndex,
  { app, isPinned }: Pane,
  layout: Layout,
  isSplit: boolean,
): VisiblePane {
  const { appBundleIds } = layout;
  const isAppSpecific = appBundleIds.length > 0 && !isFallbackLayout(layout);
  const target = {
    bundleIds: app ? [app.bundleId] : appBundleIds,
    // A single pane that follows the front app is only ever behind by accident.
    activate: isSplit || isPinned,
  };
  return {
    index,
    layout,
    app,
    isPinned,
    target: isAppSpecific ? target : undefined,
  };
}

function isShowingApp(pane: VisiblePane, bundleId: string): boolean {
  return (
    pane.app?.bundleId === bundleId ||
    (pane.isPinned &&
      pane.target !== undefined &&
      pane.target.bundleIds.some(pattern => matchBundleId(pattern, bundleId)))
  );
}

/**
 * Returns the pane that must switch to the app `bundleId`: the focused pane, or the other one if the
 * focused pane is pinned. Returns undefined if a pane already shows the app, or if all are pinned.
 */
export function findPaneToSwitch(
  panes: VisiblePane[],
  focusedPaneIndex: PaneIndex,
  bundleId: string,
): VisiblePane | undefined {
  if (panes.some(pane => isShowingApp(pane, bundleId))) {
    return undefined;
  }
  const unpinnedPanes = panes.filter(pane => !pane.isPinned);
  return (
    unpinnedPanes.find(pane => pane.index === focusedPaneIndex) ??
    unpinnedPanes[0]
  );
}

/** Everyday acts on whichever app is in front, so only a single, unpinned pane takes that app's name. */
export function getTitleApp(
  { app, target, isPinned }: VisiblePane,
  isSplit: boolean,
): ComputerApp | null {
  return target || !(isSplit || isPinned) ? app : null;
}
