import type { MenuItem } from '../../types/query';
import { collapseWhiteSpace } from '../text';

export interface MenuEntry {
  path: string[];
  item: MenuItem;
}

const SEPARATOR = /->|[>›→▸]/;

/** Parses "File > Export...". Returns null unless the path has a menu and an item. */
export function parseMenuPath(text: string): string[] | null {
  const path = text.split(SEPARATOR).map(collapseWhiteSpace);
  return path.length >= 2 && !path.includes('') ? path : null;
}

export function formatMenuPath(path: readonly string[]): string {
  return path.join(' › ');
}

/** Returns the items of the menu at `parentPath`. */
export function listMenuEntries(
  menuBar: readonly MenuItem[],
  parentPath: readonly string[],
): MenuEntry[] {
  const items = parentPath.reduce(
    (siblings, title) =>
      siblings.find(item => item.title === title)?.children ?? [],
    menuBar,
  );
  return items.map(item => ({ path: [...parentPath, item.title], item }));
}

/** Returns every item that has no submenu, at any depth. */
export function listLeafEntries(
  items: readonly MenuItem[],
  parentPath: readonly string[] = [],
): MenuEntry[] {
  return items.flatMap(item => {
    const path = [...parentPath, item.title];
    return item.children
      ? listLeafEntries(item.children, path)
      : [{ path, item }];
  });
}
