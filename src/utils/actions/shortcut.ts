/** In the order in which a shortcut writes them. */
export const MODIFIERS = ['ctrl', 'alt', 'shift', 'cmd'] as const;

export type Modifier = (typeof MODIFIERS)[number];

export interface Stroke {
  modifiers: Modifier[];
  /** A character or a named key. Empty when the stroke consists of modifiers alone. */
  key: string;
}

const MAX_STROKE_COUNT = 4;
const GRAPHIC_CHARACTER = /^[^\p{C}\p{Z}\ufffd]$/u;
const FUNCTION_KEY = /^f([1-9]|1\d|20)$/;
const KEYPAD_DIGIT = /^keypad(\d)$/;

/** The legends of the modifiers, and of the named keys that have no number. */
const KEY_LEGENDS = {
  ctrl: '⌃',
  alt: '⌥',
  shift: '⇧',
  cmd: '⌘',
  space: 'Space',
  return: '⏎',
  tab: '⇥',
  escape: 'Esc',
  backspace: '⌫',
  delete: '⌦',
  left: '←',
  right: '→',
  up: '↑',
  down: '↓',
  home: 'Home',
  end: 'End',
  pageup: 'PgUp',
  pagedown: 'PgDn',
  keypaddecimal: 'Num .',
  keypadplus: 'Num +',
  keypadminus: 'Num -',
  keypadmultiply: 'Num *',
  keypaddivide: 'Num /',
  keypadequals: 'Num =',
  keypadenter: 'Enter',
  keypadclear: 'Clear',
  playpause: 'Play',
  nexttrack: 'Next',
  previoustrack: 'Previous',
  volumeup: 'Vol+',
  volumedown: 'Vol−',
  mute: 'Mute',
  brightnessup: 'Bright+',
  brightnessdown: 'Bright−',
};

export function isSpecialKey(name: string): name is keyof typeof KEY_LEGENDS {
  return Object.keys(KEY_LEGENDS).includes(name);
}

function isModifier(name: string): name is Modifier {
  return MODIFIERS.some(modifier => modifier === name);
}

function isKey(name: string): boolean {
  return (
    isSpecialKey(name) ||
    [GRAPHIC_CHARACTER, FUNCTION_KEY, KEYPAD_DIGIT].some(pattern =>
      pattern.test(name),
    )
  );
}

function parseStroke(text: string): Stroke | null {
  const names = text.split('+');
  const keyIndex = names.findIndex(name => !isModifier(name));
  const modifierNames = keyIndex === -1 ? names : names.slice(0, keyIndex);
  const modifiers = MODIFIERS.filter(name => modifierNames.includes(name));
  if (keyIndex === -1) {
    return { modifiers, key: '' };
  }
  // Joining restores the plus key of "cmd++".
  const key = names.slice(keyIndex).join('+');
  return isKey(key) ? { modifiers, key } : null;
}

/** Parses strokes that are separated by spaces, such as "cmd+k shift+cmd+s". Returns null if invalid. */
export function parseShortcut(shortcut: string): Stroke[] | null {
  const strokes = shortcut.trim().toLowerCase().split(/\s+/).map(parseStroke);
  return strokes.length <= MAX_STROKE_COUNT &&
    strokes.every(stroke => stroke !== null)
    ? strokes
    : null;
}

/** Returns the names of the stroke's modifiers, then of its key. */
export function listStrokeKeys({ modifiers, key }: Stroke): string[] {
  return key === '' ? modifiers : [...modifiers, key];
}

/** Returns the canonical text of `strokes`, without the empty ones. */
export function serializeShortcut(strokes: readonly Stroke[]): string {
  return strokes
    .map(stroke => listStrokeKeys(stroke).join('+'))
    .filter(text => text !== '')
    .join(' ');
}

/** Latches or releases a modifier, or selects or deselects the stroke's one key. */
export function toggleStrokeKey(stroke: Stroke, name: string): Stroke {
  if (!isModifier(name)) {
    return { ...stroke, key: stroke.key === name ? '' : name };
  }
  const modifiers = MODIFIERS.filter(modifier => {
    const isLatched = stroke.modifiers.includes(modifier);
    return modifier === name ? !isLatched : isLatched;
  });
  return { ...stroke, modifiers };
}

/** Returns the legend on the keycap of a modifier or key. */
export function formatKey(name: string): string {
  if (isSpecialKey(name)) {
    return KEY_LEGENDS[name];
  }
  if (KEYPAD_DIGIT.test(name)) {
    return name.replace(KEYPAD_DIGIT, 'Num $1');
  }
  // The upper case of "ß" has two letters and would name another key.
  const upperCase = name.toUpperCase();
  return upperCase.length === name.length ? upperCase : name;
}

/** Formats "shift+cmd+z" as "⇧⌘Z". An invalid shortcut is returned unchanged. */
export function formatShortcut(shortcut: string): string {
  return (
    parseShortcut(shortcut)
      ?.map(stroke => listStrokeKeys(stroke).map(formatKey).join(''))
      .join(' ') ?? shortcut
  );
}
