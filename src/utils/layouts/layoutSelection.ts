import { FALLBACK_LAYOUT_ID } from '../../constants/defaults';
import type { Layout } from '../../types/layout';

/** In `appBundleIds`, marks the user's replacement for Everyday. It matches no bundle id. */
export const FALLBACK_PATTERN = '*';

/** Compares without regard to case. A `pattern` that ends in `*` matches a prefix. */
export function matchBundleId(pattern: string, bundleId: string): boolean {
  const normalizedPattern = pattern.toLowerCase();
  const normalizedId = bundleId.toLowerCase();
  return pattern !== FALLBACK_PATTERN && pattern.endsWith('*')
    ? normalizedId.startsWith(normalizedPattern.slice(0, -1))
    : normalizedId === normalizedPattern;
}

/** Reports whether one app could match both patterns. */
function arePatternsOverlapping(first: string, second: string): boolean {
  return matchBundleId(first, second) || matchBundleId(second, first);
}

/** Returns `appBundleIds`, or FALLBACK_PATTERN for built-in Everyday, which lists none. */
export function getAppPatterns(layout: Layout): string[] {
  return layout.id === FALLBACK_LAYOUT_ID
    ? [FALLBACK_PATTERN]
    : layout.appBundleIds;
}

export function isFallbackLayout(layout: Layout): boolean {
  return getAppPatterns(layout).includes(FALLBACK_PATTERN);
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

/** Returns the `patterns` that overlap none of `excludedPatterns`. */
export function excludePatterns(
  patterns: readonly string[],
  excludedPatterns: readonly string[],
): string[] {
  return patterns.filter(
    pattern =>
      !excludedPatterns.some(excluded =>
        arePatternsOverlapping(pattern, excluded),
      ),
  );
}
