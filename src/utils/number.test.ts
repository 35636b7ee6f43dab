import fc from 'fast-check';
import { parseDecimal } from './number';

test.each([
  ['0,5', 0.5],
  [' .5 ', 0.5],
  ['−3', -3],
  ['+7', 7],
  ['٠٫٥', 0.5],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  '-',
  '1,2,3',
  '1.000,5',
  '1e3',
  '0x10',
  '5 ms',
  'Infinity',
])('refuses %j', text => {
  expect(parseDecimal(text)).toBeNull();
});

test('a decimal comma gives the same number as a decimal point', () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(999), (whole, fraction) => {
      expect(parseDecimal(` ${whole},${fraction} `)).toBe(
        Number(`${whole}.${fraction}`),
      );
    }),
  );
});
