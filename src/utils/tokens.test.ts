import fc from 'fast-check';
import { buildTheme } from '../../test/builders';
import { diskAssets } from '../../test/fakes/assets';
import { themeArbitrary } from '../../test/themeArbitraries';
import { MIN_GRAPHIC_CONTRAST, MIN_TEXT_CONTRAST } from '../constants/palette';
import { loadBuiltIns } from '../services/builtIns';
import type { Theme } from '../types/theme';
import { calculateContrast, formatChannels } from './color';
import { deriveTokens } from './tokens';

type Colors = Record<string, string>;

/** Describes each pair of a foreground and a background whose contrast is below `minContrast`. */
function listLowPairs(
  foregrounds: Colors,
  backgrounds: Colors | string[],
  minContrast = MIN_TEXT_CONTRAST,
) {
  return Object.entries(foregrounds).flatMap(([name, foreground]) =>
    Object.entries(backgrounds)
      .filter(
        ([, background]) =>
          calculateContrast(foreground, background) < minContrast,
      )
      .map(
        ([backgroundName, background]) =>
          `${name} ${foreground} on ${backgroundName} ${background}`,
      ),
  );
}

/** The deck's toolbar is among these: it has neutral and accent icons on `sheet`. */
function listScreenProblems(theme: Theme) {
  const { colors, tones } = deriveTokens(theme);
  const { background, sheet, card, input, text, textSecondary } = colors;
  return Object.entries(tones).flatMap(
    ([name, { foreground, surface, onForeground }]) => [
      ...listLowPairs(
        { text, textSecondary, [name]: foreground },
        { background, sheet, card, input, [name]: surface },
      ),
      ...listLowPairs({ onForeground }, { [name]: foreground }),
    ],
  );
}

function listHeaderProblems(theme: Theme) {
  const { deck, tones } = deriveTokens(theme);
  const { text, textSecondary, accent } = deck;
  const backgrounds = deck.backgroundGradient ?? [deck.background];
  return [
    ...listLowPairs({ text, textSecondary, accent }, backgrounds),
    ...listLowPairs(
      { icon: tones.neutral.foreground },
      backgrounds,
      MIN_GRAPHIC_CONTRAST,
    ),
  ];
}

function listControlProblems(theme: Theme) {
  const { key, activeKey, alertKey, panel, tints, liveLabel } =
    deriveTokens(theme).deck;
  return [
    ...Object.entries({ key, activeKey, alertKey, panel }).flatMap(
      ([name, { text, hint, highlight, highlightText, base }]) => [
        ...listLowPairs({ text, hint, highlightText }, { [name]: base }),
        ...listLowPairs({ highlight }, { [name]: base }, MIN_GRAPHIC_CONTRAST),
      ],
    ),
    ...listLowPairs(tints, { key: key.base }, MIN_GRAPHIC_CONTRAST),
    ...listLowPairs({ text: liveLabel.text }, { liveLabel: liveLabel.fill }),
  ];
}

describe.each([
  ['the screens and the toolbar', listScreenProblems],
  ["the deck's header", listHeaderProblems],
  ["the deck's controls", listControlProblems],
])('the contrast of %s', (_name, listProblems) => {
  test('is sufficient in every built-in theme', async () => {
    const { themes } = await loadBuiltIns(diskAssets);

    expect(
      themes.flatMap(theme =>
        listProblems(theme).map(problem => `${theme.id}: ${problem}`),
      ),
    ).toEqual([]);
  });

  test('is sufficient with any four colors', () => {
    fc.assert(
      fc.property(themeArbitrary, theme =>
        expect(listProblems(theme)).toEqual([]),
      ),
      { numRuns: 500 },
    );
  });

  test('is sufficient when all four colors are the same gray', () => {
    const themes = Array.from({ length: 256 }, (_, level) => {
      const gray = formatChannels([level, level, level]);
      return buildTheme({
        colors: { bg: gray, key: gray, keyText: gray, accent: gray },
      });
    });

    expect(themes.flatMap(listProblems)).toEqual([]);
  });
});

test('colors that are readable reach the screens unchanged', () => {
  const theme = buildTheme();

  expect(deriveTokens(theme)).toMatchObject({
    colors: { background: theme.colors.bg, text: theme.colors.keyText },
    tones: { accent: { foreground: theme.colors.accent } },
  });
});
