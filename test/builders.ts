import type { Control, Layout } from '../src/types/layout';
import type { Macro } from '../src/types/macro';
import type { Settings } from '../src/types/settings';
import type { Theme } from '../src/types/theme';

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
