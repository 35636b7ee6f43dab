import fc from 'fast-check';
import { KEY_SHAPES, MATERIALS } from '../src/types/theme';
import { formatChannels } from '../src/utils/color';
import { buildTheme } from './builders';

export const colorArbitrary = fc
  .array(fc.nat(255), { minLength: 3, maxLength: 3 })
  .map(formatChannels);

export const themeArbitrary = fc
  .record({
    colors: fc.record({
      bg: colorArbitrary,
      key: colorArbitrary,
      keyText: colorArbitrary,
      accent: colorArbitrary,
    }),
    shape: fc.constantFrom(...KEY_SHAPES),
    material: fc.constantFrom(...MATERIALS),
  })
  .map(buildTheme);
