export type KeyboardPage = 'main' | 'symbols' | 'function' | 'keypad';

export interface KeyPosition {
  /** A modifier or key. Empty for a gap. */
  name: string;
  /** Relative to the other keys of the row. */
  width: number;
}

/** Parses rows of space-separated `name` or `name:width` entries. */
function parseRows(...rows: string[]): KeyPosition[][] {
  return rows.map(row =>
    row.split(' ').map(entry => {
      const [name, width = '1'] = entry.split(':');
      return { name, width: Number(width) };
    }),
  );
}

const MODIFIER_ROW = 'ctrl:1.6 alt:1.6 cmd:2 space:3.2 return:1.6';

/** Every page has all four modifiers, and at most ten keys in a row. */
export const COMPACT_PAGES: Record<KeyboardPage, KeyPosition[][]> = {
  main: parseRows(
    '1 2 3 4 5 6 7 8 9 0',
    'q w e r t y u i o p',
    'a:1.5 s d f g h j k l:1.5',
    'shift:1.5 z x c v b n m backspace:1.5',
    MODIFIER_ROW,
  ),
  symbols: parseRows(
    '` - = + [ ]',
    "\\ ; ' , . /",
    'escape tab up delete',
    'shift left down right',
    MODIFIER_ROW,
  ),
  function: parseRows(
    'f1 f2 f3 f4 f5 f6 f7 f8 f9 f10',
    'f11 f12 f13 f14 f15 f16 f17 f18 f19 f20',
    'brightnessdown brightnessup previoustrack playpause nexttrack mute volumedown volumeup',
    'shift home end pageup pagedown',
    MODIFIER_ROW,
  ),
  keypad: parseRows(
    'keypadclear keypad7 keypad8 keypad9 keypaddivide',
    'keypadequals keypad4 keypad5 keypad6 keypadmultiply',
    'keypadplus keypad1 keypad2 keypad3 keypadminus',
    'shift keypad0:2 keypaddecimal keypadenter',
    MODIFIER_ROW,
  ),
};

/** Replaces the `main` and `symbols` pages where there is room. */
export const FULL_KEYBOARD = parseRows(
  'escape:1.5 f1 f2 f3 f4 f5 f6 f7 f8 f9 f10 f11 f12 delete',
  '` 1 2 3 4 5 6 7 8 9 0 - = backspace:1.5',
  'tab:1.5 q w e r t y u i o p [ ] \\',
  ":1.9 a s d f g h j k l ; ' return:1.6",
  'shift:2.5 z x c v b n m , . / up +',
  'ctrl:1.5 alt:1.5 cmd:2 space:6.5 left down right',
);
