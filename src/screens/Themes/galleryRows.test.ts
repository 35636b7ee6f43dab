import { buildTheme } from '../../../test/builders';
import { i18n } from '../../i18n';
import {
  filterThemes,
  listGalleryRows,
  type GalleryFilter,
} from './galleryRows';

const LIGHT_COLORS = { ...buildTheme().colors, bg: '#ffffff' };
const THEMES = [
  buildTheme({
    name: 'Espresso',
    builtIn: true,
    family: 'cafe',
    material: 'glass',
  }),
  buildTheme({
    name: 'Console',
    builtIn: true,
    family: 'studio',
    colors: LIGHT_COLORS,
    font: 'Barlow',
  }),
  buildTheme({ name: 'Mine', shape: 'keycap' }),
];

function listNames(query: string, filter: GalleryFilter) {
  return filterThemes(i18n.t, THEMES, query, filter).map(({ name }) => name);
}

test.each<[GalleryFilter, string[]]>([
  ['all', ['Mine', 'Console', 'Espresso']],
  ['dark', ['Mine', 'Espresso']],
  ['light', ['Console']],
  ['glass', ['Espresso']],
  ['keycap', ['Mine']],
  ['yours', ['Mine']],
])('the filter "%s" lists %j', (filter, expectedNames) => {
  expect(listNames('', filter)).toEqual(expectedNames);
});

test.each([
  ['ESPR', 'Espresso'],
  ['cafe', 'Espresso'],
  ['barlow', 'Console'],
  ['dark  keycap', 'Mine'],
])('the query "%s" finds %s', (query, expectedName) => {
  expect(listNames(query, 'all')).toEqual([expectedName]);
});

test('a query searches only within the filter', () => {
  expect(listNames('Espresso', 'light')).toEqual([]);
});

test('each group starts a row that has its heading', () => {
  const [espresso, , mine] = THEMES;

  expect(listGalleryRows([mine, mine, mine, espresso], 2, true)).toEqual([
    { heading: 'yours', themes: [mine, mine] },
    { heading: null, themes: [mine] },
    { heading: 'cafe', themes: [espresso] },
  ]);
});

test('without headings, groups share a row', () => {
  expect(listGalleryRows(THEMES, 3, false)).toEqual([
    { heading: null, themes: THEMES },
  ]);
});
