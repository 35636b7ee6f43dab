import { buildMacroAction } from '../../../test/builders';
import { buildPlugin } from '../../../test/pluginBuilder';
import type { Action } from '../../types/action';
import {
  getActionInput,
  isActionSuitable,
  type ActionInput,
  type ActionUsage,
} from './actionUsage';

const PLUGINS = [buildPlugin()];
const USAGES: ActionUsage[] = [
  'key',
  'holdKey',
  'sceneKey',
  'knob',
  'slider',
  'pad',
  'macroStep',
  'voice',
];

describe.each<[Action, ActionInput, string]>([
  [
    { kind: 'shortcut', payload: { keys: 'shift' } },
    'press',
    'key holdKey macroStep voice',
  ],
  [
    { kind: 'shortcut', payload: { decrease: '[', increase: ']' } },
    'deltas',
    'knob slider',
  ],
  [
    { kind: 'scroll', payload: { axis: 'vertical' } },
    'deltas',
    'knob slider pad',
  ],
  [{ kind: 'pointer', payload: { command: 'move' } }, 'movement', 'pad'],
  [{ kind: 'volume', payload: { command: 'level' } }, 'both', 'knob slider'],
  [
    { kind: 'scene', payload: { scene: 'Camera' } },
    'press',
    'key sceneKey macroStep voice',
  ],
  [
    { kind: 'scene', payload: { command: 'toggleStream' } },
    'press',
    'key macroStep voice',
  ],
  [
    { kind: 'appCommand', payload: { app: 'photoshop', command: 'zoom' } },
    'deltas',
    'knob slider',
  ],
  [buildMacroAction(), 'press', 'key voice'],
  [
    { kind: 'plugin', payload: { pluginId: 'lamp', actionId: 'brightness' } },
    'values',
    'knob slider',
  ],
])('%j', (action, expectedInput, expectedUsages) => {
  test(`takes ${expectedInput}`, () => {
    expect(getActionInput(action, PLUGINS)).toBe(expectedInput);
  });

  test(`suits ${expectedUsages}`, () => {
    expect(
      USAGES.filter(usage => isActionSuitable(action, usage, PLUGINS)),
    ).toEqual(expectedUsages.split(' '));
  });
});
