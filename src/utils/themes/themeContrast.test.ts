import fc from 'fast-check';
import { themeArbitrary } from '../../../test/themeArbitraries';
import {
  checkKeyContrast,
  fixKeyContrast,
  FOREGROUND_ROLES,
} from './themeContrast';

const GRAY_ON_WHITE = {
  bg: '#ffffff',
  key: '#ffffff',
  keyText: '#777777',
  accent: '#777777',
};

test('text at 4.48:1 is low, and is not shown as 4.5:1', () => {
  expect(checkKeyContrast(GRAY_ON_WHITE, 'keyText')).toEqual({
    ratio: 4.4,
    isLow: true,
  });
});

test('an accent needs less contrast than text', () => {
  expect(checkKeyContrast(GRAY_ON_WHITE, 'accent').isLow).toBe(false);
});

test.each(FOREGROUND_ROLES)('one fix of %s is enough for any colors', role => {
  fc.assert(
    fc.property(
      themeArbitrary,
      ({ colors }) =>
        !checkKeyContrast(
          { ...colors, [role]: fixKeyContrast(colors, role) },
          role,
        ).isLow,
    ),
  );
});
