import fc from 'fast-check';
import { colorArbitrary } from '../../../test/themeArbitraries';
import {
  convertHexToHsv,
  convertHsvToHex,
  convertHueToHex,
  parseHexColor,
} from './colorInput';

test.each(['#ff8800', 'ff8800', 'FF8800', '#F80', 'f80', ' # f80 ', 'ff٨٨٠٠'])(
  '"%s" is read as #ff8800',
  text => {
    expect(parseHexColor(text)).toBe('#ff8800');
  },
);

test.each([
  '',
  '#',
  'f8',
  'ff88',
  'ff880',
  'ff8800aa',
  'orange',
  '##f80',
  'gg8800',
])('"%s" is not a color', text => {
  expect(parseHexColor(text)).toBeNull();
});

test('the hues run through the primary and secondary colors back to red', () => {
  expect(
    [0, 1, 2, 3, 4, 5, 6].map(sector => convertHueToHex(sector / 6)),
  ).toEqual([
    '#ff0000',
    '#ffff00',
    '#00ff00',
    '#00ffff',
    '#0000ff',
    '#ff00ff',
    '#ff0000',
  ]);
});

test('any color survives conversion to HSV and back', () => {
  fc.assert(
    fc.property(
      colorArbitrary,
      color => convertHsvToHex(convertHexToHsv(color)) === color,
    ),
  );
});
