import * as v from 'valibot';
import { diskAssets } from '../../test/fakes/assets';
import { THEME_FONT_NAMES } from '../constants/fonts';
import { THEME_FAMILIES, ThemeSchema, type Theme } from '../types/theme';
import { isDarkColor, parseChannels } from '../utils/color';
import {
  checkKeyContrast,
  FOREGROUND_ROLES,
} from '../utils/themes/themeContrast';
import { loadBuiltIns } from './builtIns';

/** In 8-bit levels, over the nine channels of the background, the key and the accent. */
const MIN_PALETTE_DISTANCE = 30;

let themes: Theme[];

beforeAll(async () => {
  ({ themes } = await loadBuiltIns(diskAssets));
});

function calculatePaletteDistance(...pair: [Theme, Theme]): number {
  const [first, second] = pair.map(({ colors }) =>
    [colors.bg, colors.key, colors.accent].flatMap(parseChannels),
  );
  return Math.hypot(...first.map((channel, index) => channel - second[index]));
}

test.each(['id', 'name'] as const)(
  'there are 105 themes, each with its own %s',
  field => {
    expect(themes).toHaveLength(105);
    expect(new Set(themes.map(theme => theme[field])).size).toBe(105);
  },
);

test('every theme is a built-in one that matches the schema exactly', () => {
  expect(v.parse(v.array(ThemeSchema), themes)).toEqual(
    themes.map(theme => ({ ...theme, builtIn: true })),
  );
});

test('each family is one file', async () => {
  const files = await diskAssets.readJsonFiles('themes');
  const familiesByFile = files.map(text => [
    ...new Set(JSON.parse(text).map((theme: Theme) => theme.family)),
  ]);

  expect(familiesByFile).toEqual(
    [...THEME_FAMILIES].sort().map(family => [family]),
  );
});

test('at least 30 themes are light', () => {
  expect(
    themes.filter(({ colors }) => !isDarkColor(colors.bg)).length,
  ).toBeGreaterThanOrEqual(30);
});

test('all eight pairs of shape and material appear', () => {
  expect(
    new Set(themes.map(({ shape, material }) => `${shape} ${material}`)).size,
  ).toBe(8);
});

test('every bundled font appears', () => {
  expect(new Set(themes.map(({ font }) => font))).toEqual(
    new Set(THEME_FONT_NAMES),
  );
});

test.each(FOREGROUND_ROLES)(
  '%s has enough contrast on the key of every theme',
  role => {
    expect(
      themes.filter(({ colors }) => checkKeyContrast(colors, role).isLow),
    ).toEqual([]);
  },
);

test('no two themes have nearly the same colors', () => {
  const similarPairs = themes.flatMap((first, index) =>
    themes
      .slice(index + 1)
      .filter(
        second =>
          calculatePaletteDistance(first, second) < MIN_PALETTE_DISTANCE,
      )
      .map(second => `${first.id}, ${second.id}`),
  );

  expect(similarPairs).toEqual([]);
});
