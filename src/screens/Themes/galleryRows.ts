import type { TFunction } from 'i18next';
import { getThemeName } from '../../i18n/getThemeName';
import { THEME_FAMILIES, type Theme } from '../../types/theme';
import { isDarkColor } from '../../utils/color';
import { filterByQuery } from '../../utils/text';

const GROUPS = ['yours', ...THEME_FAMILIES] as const;
export const GALLERY_FILTERS = [
  'all',
  'dark',
  'light',
  'glass',
  'keycap',
  'yours',
] as const;

export type GalleryFilter = (typeof GALLERY_FILTERS)[number];
export type GalleryGroup = (typeof GROUPS)[number];

/** One row of cards. */
export interface GalleryRow {
  /** Set on the first row of each group. */
  heading: GalleryGroup | null;
  themes: Theme[];
}

const getGroup = (theme: Theme): GalleryGroup => theme.family ?? 'yours';
const getLightness = (theme: Theme) =>
  isDarkColor(theme.colors.bg) ? 'dark' : 'light';

function listTags(theme: Theme): string[] {
  return [
    'all',
    getLightness(theme),
    theme.shape,
    theme.material,
    theme.builtIn ? 'builtIn' : 'yours',
  ];
}

export function describeStyle(
  t: TFunction,
  { shape, material, font }: Theme,
): string {
  return [
    t(`themes.shape.${shape}`),
    t(`themes.material.${material}`),
    font,
  ].join(' · ');
}

/** Returns the matching themes in the order of the gallery. */
export function filterThemes(
  t: TFunction,
  themes: readonly Theme[],
  query: string,
  filter: GalleryFilter,
): Theme[] {
  const candidates = GROUPS.flatMap(group =>
    themes.filter(
      theme => getGroup(theme) === group && listTags(theme).includes(filter),
    ),
  );
  if (query === '') {
    return candidates;
  }
  return filterByQuery(candidates, query, theme =>
    [
      getThemeName(t, theme),
      t(`themes.group.${getGroup(theme)}`),
      t(`themes.filter.${getLightness(theme)}`),
      describeStyle(t, theme),
    ].join(' '),
  );
}

/** With `hasHeadings`, each group starts a new row. Without, the cards fill the rows. */
export function listGalleryRows(
  themes: readonly Theme[],
  columnCount: number,
  hasHeadings: boolean,
): GalleryRow[] {
  const rows: GalleryRow[] = [];
  for (const theme of themes) {
    const row = rows.at(-1);
    const startsGroup =
      hasHeadings && (!row || getGroup(row.themes[0]) !== getGroup(theme));
    if (!row || startsGroup || row.themes.length === columnCount) {
      rows.push({
        heading: startsGroup ? getGroup(theme) : null,
        themes: [theme],
      });
    } else {
      row.themes.push(theme);
    }
  }
  return rows;
}
