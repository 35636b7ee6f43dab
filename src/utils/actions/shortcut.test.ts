import fc from 'fast-check';
import {
  formatShortcut,
  MODIFIERS,
  parseShortcut,
  serializeShortcut,
  toggleStrokeKey,
} from './shortcut';

const strokeArbitrary = fc
  .record({
    modifiers: fc.subarray([...MODIFIERS]),
    key: fc.constantFrom(
      '',
      'a',
      '+',
      '-',
      'ñ',
      '😀',
      'f20',
      'keypad0',
      'pageup',
    ),
  })
  .filter(({ modifiers, key }) => modifiers.length > 0 || key !== '');

describe('parseShortcut', () => {
  test('ignores case, outer spaces and the order of modifiers', () => {
    expect(parseShortcut(' Cmd+Shift+Z ')).toEqual([
      { modifiers: ['shift', 'cmd'], key: 'z' },
    ]);
  });

  test.each([
    '',
    'cmd+',
    'a+cmd',
    'cmd+ab',
    'f0',
    'f21',
    'constructor',
    'cmd+\u200b',
    'a b c d e',
  ])('refuses %j', shortcut => {
    expect(parseShortcut(shortcut)).toBeNull();
  });

  test('reads back every serialized shortcut', () => {
    fc.assert(
      fc.property(
        fc.array(strokeArbitrary, { minLength: 1, maxLength: 4 }),
        strokes => {
          expect(parseShortcut(serializeShortcut(strokes))).toEqual(strokes);
        },
      ),
    );
  });
});

describe('formatShortcut', () => {
  test.each([
    ['cmd+shift+z', '⇧⌘Z'],
    ['cmd++', '⌘+'],
    ['ctrl+alt', '⌃⌥'],
    ['cmd+k cmd+left', '⌘K ⌘←'],
    ['keypad7', 'Num 7'],
    ['cmd+ß', '⌘ß'],
    ['cmd+banana', 'cmd+banana'],
  ])('formats %s as %s', (shortcut, expected) => {
    expect(formatShortcut(shortcut)).toBe(expected);
  });
});

describe('toggleStrokeKey', () => {
  test('restores the stroke when a modifier is toggled twice', () => {
    fc.assert(
      fc.property(
        strokeArbitrary,
        fc.constantFrom(...MODIFIERS),
        (stroke, modifier) => {
          expect(
            toggleStrokeKey(toggleStrokeKey(stroke, modifier), modifier),
          ).toEqual(stroke);
        },
      ),
    );
  });
});
