import type { Action, ActionKind, ValueRange } from '../../types/action';
import type { Plugin } from '../../types/plugin';
import { findPluginAction } from './plugin';
import { parseShortcut, type Stroke } from './shortcut';

/** What triggers an action. */
export type ActionUsage =
  | 'key'
  | 'holdKey'
  | 'sceneKey'
  | 'knob'
  | 'slider'
  | 'pad'
  | 'macroStep'
  | 'voice';

/** What an action takes. `both` is values or deltas, and `movement` comes from a pad. */
export type ActionInput = 'press' | 'deltas' | 'values' | 'both' | 'movement';

const PRESS_KINDS: ActionKind[] = [
  'shortcut',
  'menu',
  'scroll',
  'volume',
  'launch',
  'scene',
  'appCommand',
  'clickText',
  'automation',
  'macro',
  'plugin',
  'pointer',
];
const CONTINUOUS_KINDS: ActionKind[] = [
  'shortcut',
  'scroll',
  'volume',
  'scene',
  'appCommand',
  'plugin',
];

/** The kinds that have an action for each usage, in the picker's order. */
export const KINDS_BY_USAGE: Record<ActionUsage, ActionKind[]> = {
  key: PRESS_KINDS,
  holdKey: ['shortcut', 'pointer'],
  sceneKey: ['scene'],
  knob: CONTINUOUS_KINDS,
  slider: CONTINUOUS_KINDS,
  pad: ['pointer', 'scroll', 'shortcut'],
  macroStep: PRESS_KINDS.filter(kind => kind !== 'macro'),
  voice: PRESS_KINDS,
};

const PERCENT_RANGE: ValueRange = { min: 0, max: 100, step: 1 };
const APP_COMMAND_RANGES: Record<string, ValueRange | undefined> = {
  brushSize: { min: 1, max: 500, step: 1 },
  brushHardness: PERCENT_RANGE,
  brushOpacity: PERCENT_RANGE,
  brushFlow: PERCENT_RANGE,
  layerOpacity: PERCENT_RANGE,
};

/** Returns the default range of an action that takes values, else undefined. */
export function getValueRange(
  { kind, payload }: Action,
  plugins: readonly Plugin[],
): ValueRange | undefined {
  switch (kind) {
    case 'volume':
      return payload.command === 'level' ? PERCENT_RANGE : undefined;
    case 'scene':
      return 'input' in payload && payload.command === 'volume'
        ? PERCENT_RANGE
        : undefined;
    case 'appCommand':
      return APP_COMMAND_RANGES[payload.command];
    case 'plugin':
      return findPluginAction(plugins, payload)?.range;
    default:
      return undefined;
  }
}

export function getActionInput(
  action: Action,
  plugins: readonly Plugin[],
): ActionInput {
  const { kind, payload } = action;
  if (getValueRange(action, plugins)) {
    return kind === 'plugin' ? 'values' : 'both';
  }
  if (kind === 'shortcut' && !('keys' in payload)) {
    return 'increase' in payload ? 'deltas' : 'movement';
  }
  if (kind === 'scroll' && 'axis' in payload) {
    return payload.axis === 'both' ? 'movement' : 'deltas';
  }
  if (kind === 'appCommand') {
    return ['selectLayer', 'zoom'].includes(payload.command)
      ? 'deltas'
      : 'press';
  }
  return kind === 'pointer' && payload.command === 'move'
    ? 'movement'
    : 'press';
}

/** Returns the stroke of a shortcut that has only modifiers, else undefined. */
export function getModifierStroke({ payload }: Action): Stroke | undefined {
  const strokes = 'keys' in payload ? parseShortcut(payload.keys) : null;
  return strokes?.length === 1 && strokes[0].key === ''
    ? strokes[0]
    : undefined;
}

export function isActionSuitable(
  action: Action,
  usage: ActionUsage,
  plugins: readonly Plugin[],
): boolean {
  if (!KINDS_BY_USAGE[usage].includes(action.kind)) {
    return false;
  }
  const input = getActionInput(action, plugins);
  switch (usage) {
    case 'knob':
    case 'slider':
      return input !== 'press' && input !== 'movement';
    case 'pad':
      return input === 'movement' || 'axis' in action.payload;
    case 'sceneKey':
      return !('command' in action.payload);
    default:
      return input === 'press';
  }
}
