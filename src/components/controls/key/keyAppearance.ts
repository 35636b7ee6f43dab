import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { CONTROL_ICONS } from '../../../constants/controlIcons';
import type { KeyState } from '../../../store/deck/controlSelectors';
import type { ControlDefect } from '../../../types/deck';
import type { Control, Tint } from '../../../types/layout';
import { formatShortcut } from '../../../utils/actions/shortcut';
import { getStateKey, isMuteAction } from '../../../utils/actions/stateKeys';
import { guessSceneIcon, selectSourceIcon } from './keyIcons';

export type RunStatus = 'idle' | 'running' | 'failed';

/** What the store knows about a key. */
export interface KeyStatus {
  state: KeyState;
  runStatus: RunStatus;
  defect: ControlDefect | null;
  sceneName?: string;
}

export const RESTING_KEY_STATUS: KeyStatus = {
  state: 'none',
  runStatus: 'idle',
  defect: null,
};

export type BadgeKind = Exclude<KeyState | RunStatus, 'none' | 'idle'>;

export interface KeyAppearance {
  faceName: 'key' | 'activeKey' | 'alertKey' | 'panel';
  label: string;
  /** The shortcut or the defect, shown where there is room. */
  hint?: string;
  icon?: LucideIcon;
  tint?: Tint;
  badge?: BadgeKind;
}

function formatHint(t: TFunction, { action, behavior, label }: Control) {
  if (behavior === 'confirm') {
    return t('deck.hint.confirm');
  }
  if (action?.kind !== 'shortcut' || !('keys' in action.payload)) {
    return undefined;
  }
  const shortcut = formatShortcut(action.payload.keys);
  if (behavior === 'hold') {
    return t('deck.hint.hold', { shortcut });
  }
  return shortcut === label ? undefined : shortcut;
}

function selectFaceName({ action }: Control, { state, runStatus }: KeyStatus) {
  if (runStatus === 'failed' || state === 'live') {
    return 'alertKey';
  }
  if (state === 'on') {
    return isMuteAction(action) ? 'alertKey' : 'activeKey';
  }
  return 'key';
}

function selectBadge({ state, runStatus }: KeyStatus): BadgeKind | undefined {
  if (runStatus !== 'idle') {
    return runStatus;
  }
  return state === 'none' ? undefined : state;
}

/** A key with a scene index takes its label and icon from the user's scene at that index. */
function describeContent(control: Control, { state, sceneName }: KeyStatus) {
  const { action, label } = control;
  const icon = CONTROL_ICONS[control.icon ?? ''];
  if (sceneName !== undefined) {
    return action && 'sceneIndex' in action.payload
      ? { label: sceneName, icon: guessSceneIcon(sceneName) ?? icon }
      : { label: label || sceneName, icon: icon ?? guessSceneIcon(sceneName) };
  }
  if (state === 'none' || !getStateKey(action)) {
    return { label, icon };
  }
  // A microphone or camera in an unknown state may be on, so it must not look off.
  const isSourceEnabled =
    state === 'unknown' || (state === 'on') !== isMuteAction(action);
  return { label, icon: selectSourceIcon(icon, isSourceEnabled) };
}

export function describeKey(
  t: TFunction,
  control: Control,
  status: KeyStatus,
): KeyAppearance {
  const { label, icon } = describeContent(control, status);
  const { defect } = status;
  if (defect === null) {
    return {
      faceName: selectFaceName(control, status),
      label,
      hint: formatHint(t, control),
      icon,
      tint: control.tint,
      badge: selectBadge(status),
    };
  }
  const hint = t(`deck.defect.${defect}`);
  const isBroken = defect === 'deletedMacro' || defect === 'removedPlugin';
  return {
    faceName: 'panel',
    icon: isBroken ? TriangleAlert : icon,
    ...(defect === 'noScene' || label === ''
      ? { label: hint }
      : { label, hint }),
  };
}
