import type { ActionTarget } from '../../types/action';
import type { Pane, PaneIndex } from '../../types/deck';
import type { Layout } from '../../types/layout';
import type { ComputerApp } from '../../types/query';
import { isFallbackLayout } from '../layouts/layoutSelection';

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

/**
 * Returns the pane that must switch to the app `bundleId`, whose layout is `layoutId`: a pane that
 * already has that layout, else the focused pane, else the other one. A pinned pane never switches.
 */
export function findPaneToSwitch(
  panes: VisiblePane[],
  focusedPaneIndex: PaneIndex,
  { bundleId, layoutId }: { bundleId: string; layoutId: string },
): VisiblePane | undefined {
  const panesWithLayout = panes.filter(pane => pane.layout.id === layoutId);
  if (
    panesWithLayout.some(
      pane => pane.isPinned || pane.app?.bundleId === bundleId,
    )
  ) {
    return undefined;
  }
  const candidates =
    panesWithLayout.length > 0
      ? panesWithLayout
      : panes.filter(pane => !pane.isPinned);
  return (
    candidates.find(pane => pane.index === focusedPaneIndex) ?? candidates[0]
  );
}

/** Everyday acts on whichever app is in front, so only a single, unpinned pane takes that app's name. */
export function getTitleApp(
  { app, target, isPinned }: VisiblePane,
  isSplit: boolean,
): ComputerApp | null {
  return target || !(isSplit || isPinned) ? app : null;
}
