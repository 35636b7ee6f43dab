import {
  DIRECTIONS,
  OBS_COMMANDS,
  PHOTOSHOP_COMMANDS,
  ZOOM_COMMANDS,
  type Action,
} from '../../types/action';

export const DEFAULT_SCROLL_AMOUNT = 3;

export const VOLUME_ACTIONS = (['up', 'down', 'mute', 'level'] as const).map(
  (command): Action => ({ kind: 'volume', payload: { command } }),
);

export const POINTER_ACTIONS: Action[] = [
  { kind: 'pointer', payload: { command: 'click', button: 'left' } },
  { kind: 'pointer', payload: { command: 'click', button: 'right' } },
  { kind: 'pointer', payload: { command: 'move' } },
];

export const OBS_ACTIONS = OBS_COMMANDS.map(
  (command): Action => ({ kind: 'scene', payload: { command } }),
);

export const APP_COMMAND_ACTIONS = [
  ...ZOOM_COMMANDS.map(command => ({ app: 'zoom' as const, command })),
  ...PHOTOSHOP_COMMANDS.map(command => ({
    app: 'photoshop' as const,
    command,
  })),
].map((payload): Action => ({ kind: 'appCommand', payload }));

export function listScrollActions(amount: number): Action[] {
  return [
    ...DIRECTIONS.map(direction => ({ direction, amount })),
    ...(['both', 'vertical', 'horizontal'] as const).map(axis => ({ axis })),
  ].map(payload => ({ kind: 'scroll', payload }));
}
