import { i18n } from '../../i18n';
import { createFailure } from '../../services/link/Link';
import type { Action, ActionTarget } from '../../types/action';
import type { KeyPhase } from '../../types/deck';
import type { Step } from '../../types/macro';
import type { Failure, Result } from '../../types/result';
import { resolveSceneIndex } from '../../utils/actions/scenes';
import { selectIsConnected, selectScenes } from '../connection/selectors';
import type { AppThunk } from '../types';
import { selectActiveToggles } from './selectors';
import { endMacroRun, setDeckMessage, startMacroRun } from './statusSlice';

interface RunOptions {
  target?: ActionTarget;
  phase?: KeyPhase;
  // One input of a knob, slider or pad, for trying an action that is not bound.
  delta?: number;
  value?: number;
  dx?: number;
  dy?: number;
}

/** OBS always has a scene, so an empty list means that it is unreachable. */
function createMissingSceneFailure(scenes: string[]): Failure {
  return scenes.length === 0
    ? createFailure('notRunning', 'OBS Studio')
    : createFailure('notFound', i18n.t('deck.scene'));
}

function resolveStep(step: Step, scenes: string[]): Step | null {
  if (step.type !== 'action') {
    return step;
  }
  const action = resolveSceneIndex(step.action, scenes);
  return action && { ...step, action };
}

function runMacro(
  macroId: string,
  { target, phase }: RunOptions,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { link }) => {
    const state = getState();
    const macro = state.macros[macroId];
    if (!macro) {
      return createFailure('invalid', `macro "${macroId}" does not exist`);
    }
    if (phase === 'up') {
      return { ok: true, data: undefined };
    }
    if (state.deckStatus.macroRequestIds[macroId]) {
      dispatch(setDeckMessage({ kind: 'macroRunning', macroId }));
      return createFailure('cancelled', `macro "${macroId}" is running`);
    }
    const scenes = selectScenes(state);
    const steps = macro.steps.map(step => resolveStep(step, scenes));
    if (steps.includes(null)) {
      return createMissingSceneFailure(scenes);
    }
    const activeToggles = selectActiveToggles(state);
    const request = link.startRequest({
      t: 'action',
      action: { kind: 'macro', payload: { macroId, steps, activeToggles } },
      target,
    });
    dispatch(startMacroRun({ macroId, requestId: request.id }));
    const result = await request.result;
    dispatch(endMacroRun(macroId));
    return result;
  };
}

/** Runs `action` on the computer. While disconnected it fails at once and is never sent. */
export function runAction(
  action: Action,
  options: RunOptions = {},
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { link }) => {
    if (!selectIsConnected(getState())) {
      return createFailure('disconnected');
    }
    if (action.kind === 'macro') {
      return dispatch(runMacro(action.payload.macroId, options));
    }
    const scenes = selectScenes(getState());
    const resolvedAction = resolveSceneIndex(action, scenes);
    return resolvedAction
      ? link.request({ t: 'action', action: resolvedAction, ...options })
      : createMissingSceneFailure(scenes);
  };
}

export function stopMacro(macroId: string): AppThunk {
  return (_dispatch, getState, { link }) => {
    const requestId = getState().deckStatus.macroRequestIds[macroId];
    if (requestId) {
      link.send({ t: 'cancel', id: requestId });
    }
  };
}
