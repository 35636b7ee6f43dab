import fc from 'fast-check';
import { themeArbitrary } from '../../../test/themeArbitraries';
import {
  MIN_GRAPHIC_CONTRAST,
  MIN_TEXT_CONTRAST,
} from '../../constants/palette';
import { calculateContrast } from '../color';
import { deriveDeckTokens } from './deckTokens';

const tokensArbitrary = themeArbitrary.map(deriveDeckTokens);

test('labels and hints are readable on every face of any theme', () => {
  fc.assert(
    fc.property(tokensArbitrary, ({ key, activeKey, alertKey, panel }) =>
      [key, activeKey, alertKey, panel].every(({ text, hint, base }) =>
        [text, hint].every(
          foreground =>
            calculateContrast(foreground, base) >= MIN_TEXT_CONTRAST,
        ),
      ),
    ),
  );
});

test('tinted icons are visible on the keys of any theme', () => {
  fc.assert(
    fc.property(tokensArbitrary, ({ tints, key }) =>
      Object.values(tints).every(
        tint => calculateContrast(tint, key.base) >= MIN_GRAPHIC_CONTRAST,
      ),
    ),
  );
});

test('the header is readable on the background of any theme', () => {
  fc.assert(
    fc.property(
      tokensArbitrary,
      ({ text, textSecondary, accent, background, backgroundGradient }) =>
        (backgroundGradient ?? [background]).every(stop =>
          [text, textSecondary, accent].every(
            foreground =>
              calculateContrast(foreground, stop) >= MIN_TEXT_CONTRAST,
          ),
        ),
    ),
  );
});
