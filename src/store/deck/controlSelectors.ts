import type { Action } from '../../types/action';
import type { ControlDefect } from '../../types/deck';
import type { Control } from '../../types/layout';
import { resolveSceneName } from '../../utils/actions/scenes';
import { getStateKey } from '../../utils/actions/stateKeys';
import { getToggleName, isSameToggle } from '../../utils/deck/toggles';
import {
  selectLiveScene,
  selectScenes,
  selectStateValue,
} from '../connection/selectors';
import { selectIsPluginActionMissing } from '../plugins/selectors';
import type { RootState } from '../types';
import { selectActiveToggles } from './selectors';

/** `none` is a key that has no state to show. */
export type KeyState = 'none' | 'on' | 'off' | 'unknown' | 'live';

export function selectSceneName(
  state: RootState,
  action: Action | undefined,
): string | undefined {
  return action && resolveSceneName(action, selectScenes(state));
}

export function selectIsMacroRunning(
  state: RootState,
  action: Action | undefined,
): boolean {
  return (
    action?.kind === 'macro' &&
    state.deckStatus.macroRequestIds[action.payload.macroId] !== undefined
  );
}

export function selectControlDefect(
  state: RootState,
  control: Control,
): ControlDefect | null {
  const { action } = control;
  switch (action?.kind) {
    case undefined:
      return control.behavior === 'toggle' ? null : 'noAction';
    case 'macro':
      return state.macros[action.payload.macroId] ? null : 'deletedMacro';
    case 'plugin':
      return selectIsPluginActionMissing(state, action.payload)
        ? 'removedPlugin'
        : null;
    case 'scene':
      return 'sceneIndex' in action.payload && !selectSceneName(state, action)
        ? 'noScene'
        : null;
    default:
      return null;
  }
}

function selectReportedState(state: RootState, action: Action): KeyState {
  const sceneName = selectSceneName(state, action);
  if (sceneName !== undefined) {
    return sceneName === selectLiveScene(state) ? 'live' : 'none';
  }
  const stateKey = getStateKey(action);
  const value = stateKey && selectStateValue(state, stateKey);
  if (typeof value === 'boolean') {
    return value ? 'on' : 'off';
  }
  // Most plugin actions never report a state.
  return stateKey && action.kind !== 'plugin' ? 'unknown' : 'none';
}

/** A state that the computer can report is never derived from presses. */
export function selectKeyState(state: RootState, control: Control): KeyState {
  const reportedState = control.action
    ? selectReportedState(state, control.action)
    : 'none';
  const toggleName = getToggleName(control);
  if (reportedState !== 'none' || toggleName === null) {
    return reportedState;
  }
  return selectActiveToggles(state).some(name => isSameToggle(name, toggleName))
    ? 'on'
    : 'off';
}
