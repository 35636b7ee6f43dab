import type { Layout } from '../types/layout';

/** Compares without regard to case. A `pattern` that ends in `*` matches a prefix. */
export function matchBundleId(pattern: string, bundleId: string): boolean {
  const normalizedPattern = pattern.toLowerCase();
  const normalizedId = bundleId.toLowerCase();
  return normalizedPattern.endsWith('*')
    ? normalizedId.startsWith(normalizedPattern.slice(0, -1))
    : normalizedId === normalizedPattern;
}

export function isLayoutForApp(layout: Layout, bundleId: string): boolean {
  return layout.appBundleIds.some(pattern => matchBundleId(pattern, bundleId));
}

/** Returns the user's layout for the app, else the built-in one, else undefined. */
export function findLayoutForApp(
  bundleId: string,
  userLayouts: readonly Layout[],
  builtInLayouts: readonly Layout[],
): Layout | undefined {
  const isMatch = (layout: Layout) => isLayoutForApp(layout, bundleId);
  return userLayouts.find(isMatch) ?? builtInLayouts.find(isMatch);
}
