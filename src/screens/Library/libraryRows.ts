import { CATEGORIES, type Layout } from '../../types/layout';
import {
  searchLayouts,
  type SearchEntry,
} from '../../utils/layouts/layoutSearch';

const GROUPS = ['yours', ...CATEGORIES] as const;
export const LIBRARY_FILTERS = ['all', ...GROUPS] as const;

export type LibraryFilter = (typeof LIBRARY_FILTERS)[number];
type SectionName = (typeof GROUPS)[number] | 'nameMatches' | 'labelMatches';

/** One row of cards. */
export interface LibraryRow {
  sectionName: SectionName;
  isFirstInSection: boolean;
  layouts: Layout[];
}

function listSections(
  index: readonly SearchEntry[],
  query: string,
  filter: LibraryFilter,
): [SectionName, Layout[]][] {
  const entries = index.filter(
    ({ layout }) =>
      filter === 'all' ||
      (filter === 'yours' ? !layout.builtIn : layout.category === filter),
  );
  const { nameMatches, labelMatches } = searchLayouts(entries, query);
  if (query.trim() !== '') {
    return [
      ['nameMatches', nameMatches],
      ['labelMatches', labelMatches],
    ];
  }
  return GROUPS.map(group => [
    group,
    nameMatches.filter(
      layout => (layout.builtIn ? layout.category : 'yours') === group,
    ),
  ]);
}

/** Groups the layouts by category, or by how they match while there is a `query`. */
export function listLibraryRows(
  index: readonly SearchEntry[],
  query: string,
  filter: LibraryFilter,
  columnCount: number,
): LibraryRow[] {
  return listSections(index, query, filter).flatMap(([sectionName, layouts]) =>
    Array.from(
      { length: Math.ceil(layouts.length / columnCount) },
      (_, rowIndex) => ({
        sectionName,
        isFirstInSection: rowIndex === 0,
        layouts: layouts.slice(
          rowIndex * columnCount,
          (rowIndex + 1) * columnCount,
        ),
      }),
    ),
  );
}
