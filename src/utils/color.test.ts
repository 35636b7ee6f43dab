import fc from 'fast-check';
import { colorArbitrary } from '../../test/themeArbitraries';
import {
  applyAlpha,
  calculateContrast,
  ensureContrast,
  isDarkColor,
  mixColors,
} from './color';

test.each([
  ['#000000', '#ffffff', 21],
  ['#767676', '#ffffff', 4.54],
  ['#ff0000', '#ffffff', 4],
  ['#0000ff', '#000000', 2.44],
  ['#123456', '#123456', 1],
])('the WCAG contrast of %s and %s is %d', (first, second, expected) => {
  expect(calculateContrast(first, second)).toBeCloseTo(expected, 2);
});

test('a color is dark when white contrasts with it more than black does', () => {
  fc.assert(
    fc.property(
      colorArbitrary,
      color =>
        isDarkColor(color) ===
        calculateContrast(color, '#ffffff') >
          calculateContrast(color, '#000000'),
    ),
  );
});

test('mixing interpolates each channel', () => {
  expect(mixColors('#000000', '#ff8040', 0.25)).toBe('#402010');
});

test('an alpha value becomes the fourth channel', () => {
  expect(applyAlpha('#102030', 0.2)).toBe('#10203033');
});

test('any color can be adjusted to 4.5:1 on any background', () => {
  fc.assert(
    fc.property(
      colorArbitrary,
      colorArbitrary,
      (color, background) =>
        calculateContrast(ensureContrast(color, background, 4.5), background) >=
        4.5,
    ),
  );
});

test('a color that has enough contrast is not adjusted', () => {
  expect(ensureContrast('#2ed373', '#000000', 4.5)).toBe('#2ed373');
});
