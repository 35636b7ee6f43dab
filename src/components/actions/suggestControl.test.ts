import { buildPlugin } from '../../../test/pluginBuilder';
import { CONTROL_ICONS } from '../../constants/controlIcons';
import { i18n } from '../../i18n';
import type { Action } from '../../types/action';
import { KIND_APPEARANCES } from './actionKinds';
import {
  APP_COMMAND_ACTIONS,
  listScrollActions,
  OBS_ACTIONS,
  VOLUME_ACTIONS,
} from './presetActions';
import { suggestControl } from './suggestControl';

const CONTEXT = {
  t: i18n.getFixedT('en'),
  macros: [],
  plugins: [buildPlugin()],
  scenes: ['Camera'],
};

test.each<[Action, string]>([
  [{ kind: 'menu', payload: { path: ['File', 'Export...'] } }, 'Export'],
  [
    { kind: 'launch', payload: { url: 'https://www.example.com/a' } },
    'example.com',
  ],
  [{ kind: 'scene', payload: { sceneIndex: 0 } }, 'Camera'],
  [{ kind: 'scene', payload: { sceneIndex: 1 } }, 'Scene 2'],
  [
    { kind: 'scene', payload: { command: 'volume', input: 'input:Music' } },
    'Music',
  ],
  [{ kind: 'shortcut', payload: { keys: 'shift' } }, 'Shift'],
  [{ kind: 'macro', payload: { macroId: 'deleted' } }, 'Macro deleted'],
])('labels %j as %s', (action, expected) => {
  expect(suggestControl(action, CONTEXT).label).toBe(expected);
});

test('shortens a long label without splitting a character', () => {
  const prefix = 'a'.repeat(39);
  const { label } = suggestControl(
    { kind: 'clickText', payload: { text: `${prefix}😀` } },
    CONTEXT,
  );
  expect(label).toBe(prefix);
});

test('suggests the name, icon and range of a plugin action', () => {
  const payload = { pluginId: 'lamp', actionId: 'brightness' };
  expect(suggestControl({ kind: 'plugin', payload }, CONTEXT)).toEqual({
    label: 'Brightness',
    icon: 'sun',
    range: { min: 3, max: 100, step: 1 },
  });
});

test('suggests only icons that a control can display', () => {
  const iconNames = [
    ...Object.values(KIND_APPEARANCES).map(({ iconName }) => iconName),
    ...[
      ...listScrollActions(1),
      ...VOLUME_ACTIONS,
      ...OBS_ACTIONS,
      ...APP_COMMAND_ACTIONS,
    ].map(action => suggestControl(action, CONTEXT).icon),
  ];
  expect(Object.keys(CONTROL_ICONS)).toEqual(expect.arrayContaining(iconNames));
});
