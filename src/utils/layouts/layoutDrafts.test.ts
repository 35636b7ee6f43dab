import fc from 'fast-check';
import * as v from 'valibot';
import { buildLayout } from '../../../test/builders';
import { layoutArbitrary } from '../../../test/layoutArbitraries';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { LayoutSchema } from '../../types/layout';
import { createEmptyLayout, duplicateLayout } from './layoutDrafts';

test('an empty layout is valid', () => {
  expect(v.is(LayoutSchema, createEmptyLayout('New layout'))).toBe(true);
});

test('a duplicate shares no id with its original', () => {
  fc.assert(
    fc.property(layoutArbitrary, layout => {
      const copy = duplicateLayout(layout, 'Copy');
      const ids = [layout, copy, ...layout.controls, ...copy.controls].map(
        ({ id }) => id,
      );
      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});

test('a duplicate has the same controls apart from their ids', () => {
  fc.assert(
    fc.property(layoutArbitrary, layout => {
      expect(duplicateLayout(layout, 'Copy').controls).toEqual(
        layout.controls.map(control => ({
          ...control,
          id: expect.any(String),
        })),
      );
    }),
  );
});

test.each([
  [
    'a built-in layout takes its apps',
    { builtIn: true, appBundleIds: ['com.example.app'] },
    ['com.example.app'],
  ],
  ['Everyday takes the fallback', { id: 'everyday', builtIn: true }, ['*']],
  ['a user layout takes no app', { appBundleIds: ['com.example.app'] }, []],
])('the duplicate of %s', (_name, overrides, expected) => {
  expect(duplicateLayout(buildLayout(overrides), 'Copy')).toMatchObject({
    builtIn: false,
    appBundleIds: expected,
  });
});

test('a long name is shortened without splitting an emoji', () => {
  const prefix = 'a'.repeat(MAX_NAME_LENGTH - 1);
  expect(duplicateLayout(buildLayout(), `${prefix}🎬`).name).toBe(prefix);
});
