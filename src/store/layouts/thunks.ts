import type { PaneIndex } from '../../types/deck';
import type { Layout } from '../../types/layout';
import {
  findCompetingLayouts,
  unassignApps,
} from '../../utils/layouts/layoutApps';
import { getAppPatterns } from '../../utils/layouts/layoutSelection';
import { showLayoutInPane } from '../deck/slice';
import { selectVisiblePanes } from '../deck/selectors';
import type { AppDispatch, AppThunk } from '../types';
import { selectUserLayouts } from './selectors';
import { deleteLayout, saveLayout } from './slice';

/** Reverts the change that returned it. */
type UndoChange = () => void;

function restoreLayouts(
  dispatch: AppDispatch,
  layouts: readonly Layout[],
): void {
  layouts.forEach(layout => dispatch(saveLayout(layout)));
}

/** Saves a user layout with the current time. Undo also returns its apps to the layouts that had them. */
export function commitLayout(layout: Layout): AppThunk<UndoChange> {
  return (dispatch, getState) => {
    const previous: Layout | undefined = getState().layouts[layout.id];
    const competitors = findCompetingLayouts(
      layout,
      selectUserLayouts(getState()),
    );
    dispatch(saveLayout({ ...layout, updatedAt: new Date().toISOString() }));
    return () => {
      dispatch(previous ? saveLayout(previous) : deleteLayout(layout.id));
      restoreLayouts(dispatch, competitors);
    };
  };
}

/** Deletes a user layout. Undo restores it with its apps, and pins it again where it was pinned. */
export function discardLayout(layout: Layout): AppThunk<UndoChange> {
  return (dispatch, getState) => {
    const pinnedPaneIndexes: PaneIndex[] = selectVisiblePanes(getState())
      .filter(
        ({ index }) => getState().deck.panes[index].layoutId === layout.id,
      )
      .map(({ index }) => index);
    dispatch(deleteLayout(layout.id));
    return () => {
      dispatch(saveLayout(layout));
      pinnedPaneIndexes.forEach(paneIndex =>
        dispatch(showLayoutInPane({ layoutId: layout.id, paneIndex })),
      );
    };
  };
}

/** Removes the apps of a built-in layout from the user layouts that replace it. */
export function reinstateBuiltInLayout(layout: Layout): AppThunk<UndoChange> {
  return (dispatch, getState) => {
    const replacements = findCompetingLayouts(
      layout,
      selectUserLayouts(getState()),
    );
    replacements.forEach(replacement =>
      dispatch(saveLayout(unassignApps(replacement, getAppPatterns(layout)))),
    );
    return () => restoreLayouts(dispatch, replacements);
  };
}
