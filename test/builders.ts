import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../src/constants/limits';
import type { Action } from '../src/types/action';
import type { Computer } from '../src/types/computer';
import type { Control, Layout } from '../src/types/layout';
import type { Macro } from '../src/types/macro';
import type { Settings } from '../src/types/settings';
import type { Theme } from '../src/types/theme';

const UUID_LENGTH = 36;

export function buildComputer(overrides: Partial<Computer> = {}): Computer {
  return {
    id: 'computer-1',
    pairingId: 'pairing-1',
    name: 'Studio Mac',
    host: '127.0.0.1',
    port: 47810,
    lastSeen: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildControl(overrides: Partial<Control> = {}): Control {
  return {
    id: 'control-1',
    type: 'key',
    row: 0,
    col: 0,
    w: 1,
    h: 1,
    label: 'Copy',
    action: { kind: 'shortcut', payload: { keys: 'cmd+c' } },
    ...overrides,
  };
}

export function buildLayout(overrides: Partial<Layout> = {}): Layout {
  return {
    id: 'layout-1',
    name: 'My layout',
    category: 'everyday',
    builtIn: false,
    appBundleIds: [],
    rows: 4,
    cols: 8,
    controls: [buildControl()],
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Returns the largest grid, with the keys K0 to K95 row by row. It is about 16 kB of JSON. */
export function buildFullLayout(overrides: Partial<Layout> = {}): Layout {
  const [rows, cols] = [MAX_ROW_COUNT, MAX_COLUMN_COUNT];
  const controls = Array.from({ length: rows * cols }, (_, index) =>
    buildControl({
      id: `key-${index}`.padEnd(UUID_LENGTH, '-'),
      label: `K${index}`,
      row: Math.floor(index / cols),
      col: index % cols,
    }),
  );
  return buildLayout({ rows, cols, controls, ...overrides });
}

export function buildMacroAction(macroId = 'macro-1'): Action {
  return { kind: 'macro', payload: { macroId } };
}

export function buildMacro(overrides: Partial<Macro> = {}): Macro {
  return {
    id: 'macro-1',
    name: 'My macro',
    steps: [{ type: 'key', value: 'cmd+s' }],
    ...overrides,
  };
}

export function buildTheme(overrides: Partial<Theme> = {}): Theme {
  return {
    id: 'theme-1',
    name: 'My theme',
    builtIn: false,
    colors: {
      bg: '#101820',
      key: '#22303c',
      keyText: '#f2f2f2',
      accent: '#fee715',
    },
    shape: 'rounded',
    font: 'Inter',
    material: 'flat',
    version: 1,
    ...overrides,
  };
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    activeComputerId: null,
    themeId: 'graphite',
    hapticStrength: 'light',
    idleTimeoutMinutes: 5,
    language: null,
    reportedUnreadableCount: 0,
    ...overrides,
  };
}
