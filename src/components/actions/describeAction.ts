import type { TFunction } from 'i18next';
import type { Action, ActionOfKind } from '../../types/action';
import type { Macro } from '../../types/macro';
import type { Plugin } from '../../types/plugin';
import { getModifierStroke } from '../../utils/actions/actionUsage';
import { formatMenuPath } from '../../utils/actions/menuPath';
import { findPluginAction } from '../../utils/actions/plugin';
import { formatShortcut } from '../../utils/actions/shortcut';
import { describeStroke } from './describeKeys';
import { DEFAULT_SCROLL_AMOUNT } from './presetActions';

export interface DescriptionContext {
  t: TFunction;
  macros: readonly Macro[];
  plugins: readonly Plugin[];
  scenes: readonly string[];
}

export interface ActionDescription {
  title: string;
  detail: string;
  /** The macro or plugin action no longer exists. */
  isMissing?: boolean;
}

const APP_NAMES = { photoshop: 'Photoshop', zoom: 'Zoom', obs: 'OBS' };

function describeScene(
  { payload }: ActionOfKind<'scene'>,
  { t, scenes }: DescriptionContext,
): ActionDescription {
  if ('input' in payload) {
    const { input, command } = payload;
    return {
      title:
        input === 'mic' || input === 'desktop'
          ? t(`actions.audio.${input}`)
          : input.replace(/^input:/, ''),
      detail: t(`actions.audio.${command}`),
    };
  }
  if ('command' in payload) {
    return {
      title: t(`actions.obs.${payload.command}`),
      detail: payload.command.startsWith('toggle')
        ? t('actions.scene.toggleDetail')
        : APP_NAMES.obs,
    };
  }
  const title =
    'scene' in payload
      ? payload.scene
      : scenes[payload.sceneIndex] ??
        t('actions.scene.numbered', { position: payload.sceneIndex + 1 });
  return { title, detail: t('actions.scene.detail') };
}

function describeScroll(
  { payload }: ActionOfKind<'scroll'>,
  { t }: DescriptionContext,
): ActionDescription {
  if ('axis' in payload) {
    return {
      title: t(`actions.scroll.${payload.axis}`),
      detail: t('actions.kinds.scroll.name'),
    };
  }
  const { direction, amount = DEFAULT_SCROLL_AMOUNT } = payload;
  return {
    title: t(`actions.scroll.${direction}`),
    detail: t('actions.scroll.lines', { amount }),
  };
}

function describeLaunch(
  { payload }: ActionOfKind<'launch'>,
  { t }: DescriptionContext,
): ActionDescription {
  if ('url' in payload) {
    return {
      title: payload.url.replace(/^https?:\/\/(www\.)?/i, ''),
      detail: t('actions.launch.website'),
    };
  }
  return {
    title:
      'bundleId' in payload ? payload.name || payload.bundleId : payload.name,
    detail: t('actions.kinds.launch.name'),
  };
}

function describeAppCommand(
  { payload }: ActionOfKind<'appCommand'>,
  { t }: DescriptionContext,
): ActionDescription {
  return {
    title:
      payload.app === 'zoom'
        ? t(`actions.zoom.${payload.command}`)
        : t(`actions.photoshop.${payload.command}`),
    detail: APP_NAMES[payload.app],
  };
}

function describeMissing(
  kind: 'macro' | 'plugin',
  t: TFunction,
): ActionDescription {
  return {
    title: t(`actions.${kind}.missing`),
    detail: t('actions.chooseAnother'),
    isMissing: true,
  };
}

function describeMacro(
  { payload }: ActionOfKind<'macro'>,
  { t, macros }: DescriptionContext,
): ActionDescription {
  const macro = macros.find(({ id }) => id === payload.macroId);
  return macro
    ? { title: macro.name, detail: t('actions.kinds.macro.name') }
    : describeMissing('macro', t);
}

function describePluginAction(
  { payload }: ActionOfKind<'plugin'>,
  { t, plugins }: DescriptionContext,
): ActionDescription {
  const plugin = plugins.find(({ id }) => id === payload.pluginId);
  const action = findPluginAction(plugins, payload);
  return plugin && action
    ? { title: action.name, detail: plugin.name }
    : describeMissing('plugin', t);
}

export function describeAction(
  action: Action,
  context: DescriptionContext,
): ActionDescription {
  const { t } = context;
  const describeWithKind = (title: string) => ({
    title,
    detail: t(`actions.kinds.${action.kind}.name`),
  });
  switch (action.kind) {
    case 'shortcut': {
      const modifierStroke = getModifierStroke(action);
      return describeWithKind(
        modifierStroke
          ? describeStroke(t, modifierStroke)
          : Object.values(action.payload).map(formatShortcut).join('  ·  '),
      );
    }
    case 'menu': {
      const { path } = action.payload;
      return { title: path[path.length - 1], detail: formatMenuPath(path) };
    }
    case 'volume':
      return {
        title: t(`actions.volume.${action.payload.command}`),
        detail: t('actions.volume.detail'),
      };
    case 'pointer': {
      const name = 'button' in action.payload ? action.payload.button : 'move';
      return describeWithKind(t(`actions.pointer.${name}`));
    }
    case 'clickText':
      return describeWithKind(action.payload.text);
    case 'automation':
      return describeWithKind(action.payload.name);
    case 'scroll':
      return describeScroll(action, context);
    case 'launch':
      return describeLaunch(action, context);
    case 'scene':
      return describeScene(action, context);
    case 'appCommand':
      return describeAppCommand(action, context);
    case 'macro':
      return describeMacro(action, context);
    case 'plugin':
      return describePluginAction(action, context);
  }
}
