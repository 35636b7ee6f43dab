import { MAX_NAME_LENGTH } from '../../constants/limits';
import type { Layout } from '../../types/layout';
import { createId } from '../id';
import { getAppPatterns } from './layoutSelection';
import { truncateText } from '../text';

/** Saving replaces this `updatedAt`. */
const UNSAVED_TIMESTAMP = new Date(0).toISOString();

export function createEmptyLayout(name: string): Layout {
  return {
    id: createId(),
    name: truncateText(name, MAX_NAME_LENGTH),
    category: 'everyday',
    builtIn: false,
    icon: 'layout-grid',
    tint: 'green',
    appBundleIds: [],
    rows: 4,
    cols: 8,
    controls: [],
    updatedAt: UNSAVED_TIMESTAMP,
  };
}

/**
 * Returns a user layout with a new id for itself and each control. The copy of a built-in layout
 * takes over its apps. The copy of a user layout has no apps, so that the original keeps them.
 */
export function duplicateLayout(layout: Layout, name: string): Layout {
  return {
    ...layout,
    id: createId(),
    name: truncateText(name, MAX_NAME_LENGTH),
    builtIn: false,
    appBundleIds: layout.builtIn ? getAppPatterns(layout) : [],
    appNames: undefined,
    controls: layout.controls.map(control => ({ ...control, id: createId() })),
  };
}
