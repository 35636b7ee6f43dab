import type { Layout } from '../../types/layout';
import type { ComputerApp } from '../../types/query';
import {
  excludePatterns,
  FALLBACK_PATTERN,
  findLayoutForApp,
  getAppPatterns,
} from './layoutSelection';

/** One app as users know it. Its editions can have several bundle ids. */
interface AssignedApp {
  /** null stands for every app that has no layout. */
  name: string | null;
  patterns: string[];
}

/** Adds `app` to the layout, unless the layout already has it. */
export function assignApp(
  layout: Layout,
  { bundleId, name }: ComputerApp,
): Layout {
  return excludePatterns([bundleId], layout.appBundleIds).length === 0
    ? layout
    : {
        ...layout,
        appBundleIds: [...layout.appBundleIds, bundleId],
        appNames: { ...layout.appNames, [bundleId]: name },
      };
}

export function unassignApps(
  layout: Layout,
  patterns: readonly string[],
): Layout {
  return {
    ...layout,
    appBundleIds: excludePatterns(layout.appBundleIds, patterns),
  };
}

/** Returns the other `layouts` that have one of the apps of `layout`. */
export function findCompetingLayouts(
  layout: Layout,
  layouts: readonly Layout[],
): Layout[] {
  const patterns = getAppPatterns(layout);
  return layouts.filter(
    other =>
      other.id !== layout.id &&
      excludePatterns(patterns, getAppPatterns(other)).length < patterns.length,
  );
}

function getAppName(
  layout: Layout,
  pattern: string,
  builtInLayouts: readonly Layout[],
): string | null {
  if (pattern === FALLBACK_PATTERN) {
    return null;
  }
  const storedName = new Map(Object.entries(layout.appNames ?? {})).get(
    pattern,
  );
  // A typed bundle id is stored as its own name, and a built-in layout may know a better one.
  return storedName !== undefined && storedName !== pattern
    ? storedName
    : findLayoutForApp(pattern, [], builtInLayouts)?.name ?? pattern;
}

export function listAssignedApps(
  layout: Layout,
  builtInLayouts: readonly Layout[],
): AssignedApp[] {
  const patternsByName = new Map<string | null, string[]>();
  for (const pattern of getAppPatterns(layout)) {
    const name = getAppName(layout, pattern, builtInLayouts);
    patternsByName.set(name, [...(patternsByName.get(name) ?? []), pattern]);
  }
  return [...patternsByName].map(([name, patterns]) => ({ name, patterns }));
}
