import type { Layout } from '../../types/layout';
import { listAssignedApps } from './layoutApps';
import { normalizeSearchText } from '../text';

export interface SearchEntry {
  layout: Layout;
  /** The normalized name, app names and bundle ids. */
  nameText: string;
  /** `nameText` and the normalized labels. */
  fullText: string;
}

interface SearchResults {
  /** The layouts whose name and apps contain every word. */
  nameMatches: Layout[];
  /** The layouts that also need a control's label to match. */
  labelMatches: Layout[];
}

// Layouts are immutable, so an entry stays valid for as long as its layout is referenced.
const entriesByLayout = new WeakMap<Layout, SearchEntry>();

function createSearchEntry(
  layout: Layout,
  builtInLayouts: readonly Layout[],
): SearchEntry {
  const apps = layout.builtIn ? [] : listAssignedApps(layout, builtInLayouts);
  const names = [
    layout.name,
    ...apps.map(app => app.name),
    ...layout.appBundleIds,
  ];
  const nameText = normalizeSearchText(names.join(' '));
  const labelText = normalizeSearchText(
    layout.controls.map(({ label }) => label).join(' '),
  );
  return { layout, nameText, fullText: `${nameText} ${labelText}` };
}

/**
 * Lists `userLayouts`, then `builtInLayouts` by name. The text of each layout is normalized once,
 * so that a keystroke only compares strings.
 */
export function createSearchIndex(
  userLayouts: readonly Layout[],
  builtInLayouts: readonly Layout[],
): SearchEntry[] {
  const { compare } = new Intl.Collator('en');
  const sortedBuiltInLayouts = [...builtInLayouts].sort((first, second) =>
    compare(first.name, second.name),
  );
  return [...userLayouts, ...sortedBuiltInLayouts].map(layout => {
    const entry =
      entriesByLayout.get(layout) ?? createSearchEntry(layout, builtInLayouts);
    entriesByLayout.set(layout, entry);
    return entry;
  });
}

/** Ignores case and accents. An empty `query` matches every layout by name. */
export function searchLayouts(
  index: readonly SearchEntry[],
  query: string,
): SearchResults {
  const words = normalizeSearchText(query).split(' ');
  const isMatch = (text: string) => words.every(word => text.includes(word));
  const results: SearchResults = { nameMatches: [], labelMatches: [] };
  for (const { layout, nameText, fullText } of index) {
    if (isMatch(nameText)) {
      results.nameMatches.push(layout);
    } else if (isMatch(fullText)) {
      results.labelMatches.push(layout);
    }
  }
  return results;
}

/** Returns the labels that contain a word of `query`. */
export function listMatchingLabels(layout: Layout, query: string): string[] {
  const words = normalizeSearchText(query).split(' ');
  return layout.controls
    .map(({ label }) => label)
    .filter(label =>
      words.some(word => normalizeSearchText(label).includes(word)),
    );
}
