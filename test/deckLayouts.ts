import type { Action } from '../src/types/action';
import type { Control, Layout } from '../src/types/layout';
import { buildControl, buildLayout, buildMacroAction } from './builders';

/** The app that is in front when the stand-in computer starts. */
export const FRONT_BUNDLE_ID = 'com.apple.Stickies';

const VOLUME_ACTION: Action = {
  kind: 'volume',
  payload: { command: 'level' },
};

const BRACKETS: Action = {
  kind: 'shortcut',
  payload: { decrease: '[', increase: ']' },
};
const ARROWS: Action = {
  kind: 'shortcut',
  payload: { left: 'left', right: 'right', up: 'up', down: 'down' },
};
const PERCENTAGE = { min: 0, max: 100, step: 1 };

export function buildShortcutAction(keys: string): Action {
  return { kind: 'shortcut', payload: { keys } };
}

function buildNamedControl(
  label: string,
  overrides: Partial<Control>,
): Control {
  return buildControl({ id: label.toLowerCase(), label, ...overrides });
}

/** One control of each kind and behavior. The id is the label in lower case. */
export const CONTROLS = {
  pressKey: buildNamedControl('Copy', { icon: 'copy' }),
  holdKey: buildNamedControl('Shift', {
    behavior: 'hold',
    action: buildShortcutAction('shift'),
  }),
  repeatKey: buildNamedControl('Nudge', {
    behavior: 'repeat',
    action: buildShortcutAction('right'),
  }),
  confirmKey: buildNamedControl('Leave', {
    icon: 'phone-off',
    tint: 'red',
    behavior: 'confirm',
    action: buildShortcutAction('cmd+w'),
  }),
  toggleKey: buildNamedControl('Draft', {
    icon: 'pencil',
    behavior: 'toggle',
    action: undefined,
  }),
  macroKey: buildNamedControl('Publish', {
    icon: 'send',
    action: buildMacroAction(),
  }),
  muteKey: buildNamedControl('Mute', {
    icon: 'mic',
    action: {
      kind: 'appCommand',
      payload: { app: 'zoom', command: 'toggleMute' },
    },
  }),
  endlessKnob: buildNamedControl('Size', {
    type: 'knob',
    w: 2,
    h: 2,
    action: BRACKETS,
  }),
  boundedKnob: buildNamedControl('Level', {
    type: 'knob',
    w: 2,
    h: 2,
    action: VOLUME_ACTION,
    ...PERCENTAGE,
  }),
  volumeSlider: buildNamedControl('Volume', {
    type: 'slider',
    h: 2,
    action: VOLUME_ACTION,
    ...PERCENTAGE,
  }),
  micSlider: buildNamedControl('Mic', {
    type: 'slider',
    h: 2,
    action: { kind: 'scene', payload: { command: 'volume', input: 'mic' } },
    ...PERCENTAGE,
  }),
  relativeSlider: buildNamedControl('Scrub', {
    type: 'slider',
    w: 4,
    action: BRACKETS,
  }),
  trackpad: buildNamedControl('Trackpad', {
    type: 'pad',
    w: 4,
    h: 2,
    action: { kind: 'pointer', payload: { command: 'move' } },
  }),
  arrowPad: buildNamedControl('Arrows', {
    type: 'pad',
    w: 2,
    h: 2,
    action: ARROWS,
  }),
};

/** Returns a layout for the front app, with `controls` side by side in its first rows. */
export function buildFrontLayout(controls: Control[]): Layout {
  const countColumns = (preceding: Control[]) =>
    preceding.reduce((sum, { w }) => sum + w, 0);
  return buildLayout({
    appBundleIds: [FRONT_BUNDLE_ID],
    rows: 4,
    cols: 4,
    controls: controls.map((control, index) => ({
      ...control,
      col: countColumns(controls.slice(0, index)),
    })),
  });
}

/** Returns a layout for the front app with the kinds of control and the defects that built-in layouts rarely have. */
export function buildShowcaseLayout(): Layout {
  const keys = [
    CONTROLS.pressKey,
    CONTROLS.holdKey,
    CONTROLS.confirmKey,
    CONTROLS.toggleKey,
    CONTROLS.macroKey,
    CONTROLS.muteKey,
    buildNamedControl('Paste and match style', {
      icon: 'clipboard-paste',
      tint: 'blue',
    }),
    buildNamedControl('Spare', { action: undefined }),
    buildNamedControl('Deploy', {
      action: buildMacroAction('deleted'),
    }),
    buildNamedControl('Lights', {
      action: {
        kind: 'plugin',
        payload: { pluginId: 'removed', actionId: 'toggle' },
      },
    }),
    buildControl({ label: '', icon: 'save', tint: 'green' }),
    { ...CONTROLS.boundedKnob, w: 1, h: 1 },
  ];
  return buildLayout({
    appBundleIds: [FRONT_BUNDLE_ID],
    controls: [
      ...keys.map((key, index) => ({
        ...key,
        row: Math.floor(index / 4),
        col: index % 4,
      })),
      { ...CONTROLS.relativeSlider, row: 3 },
      { ...CONTROLS.arrowPad, col: 4 },
      { ...CONTROLS.endlessKnob, col: 6, icon: 'zoom-in' },
      { ...CONTROLS.volumeSlider, row: 2, col: 4, w: 2, h: 1 },
      buildNamedControl('Clock', {
        type: 'widget',
        widget: 'clock',
        row: 2,
        col: 6,
        w: 2,
      }),
      { ...CONTROLS.micSlider, row: 3, col: 4, w: 4, h: 1 },
    ],
  });
}
