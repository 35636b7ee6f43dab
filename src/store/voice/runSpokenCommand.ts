import { getCurrentVocabulary } from '../../i18n/getCurrentVocabulary';
import { createFailure } from '../../services/link/Link';
import { QUERY_SCHEMAS } from '../../types/query';
import type { Result } from '../../types/result';
import type { SpokenCommand, VoiceSession } from '../../types/voiceCommand';
import { findAppsByName } from '../../utils/voice/launch';
import { runAction } from '../deck/runAction';
import { selectVisibleLayouts } from '../deck/selectors';
import { triggerControl } from '../deck/triggerControl';
import type { AppThunk } from '../types';
import { selectIsIntentSatisfied, selectVoiceSession } from './selectors';
import { setVoiceSession } from './sessionSlice';

/** People say "Photoshop" for "Adobe Photoshop 2026", so the name is looked up in the computer's apps. */
function launchAppByName(spokenName: string): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { link }) => {
    const apps = await link.requestData(
      { t: 'query', kind: 'apps' },
      QUERY_SCHEMAS.apps,
    );
    if (!apps.ok) {
      return apps;
    }
    const matches = findAppsByName(
      apps.data,
      spokenName,
      getCurrentVocabulary(),
    );
    return matches.length === 1
      ? dispatch(runAction({ kind: 'launch', payload: matches[0] }))
      : createFailure(
          matches.length === 0 ? 'notFound' : 'ambiguous',
          spokenName,
        );
  };
}

function executeCommand(command: SpokenCommand): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    if (selectIsIntentSatisfied(getState(), command)) {
      return { ok: true, data: undefined };
    }
    switch (command.kind) {
      case 'action':
        return dispatch(runAction(command.action));
      case 'launch':
        return dispatch(launchAppByName(command.name));
      case 'control':
        // The layout can change while a confirmation is open.
        return selectVisibleLayouts(getState()).some(({ controls }) =>
          controls.includes(command.control),
        )
          ? dispatch(triggerControl(command.control))
          : createFailure('wrongApp');
    }
  };
}

/** Runs `command` and shows its outcome, unless the user has started to speak again. */
export function runSpokenCommand(
  command: SpokenCommand,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { activity }) => {
    const running: VoiceSession = { phase: 'running', command };
    dispatch(setVoiceSession(running));
    const endActivity = activity.beginActivity();
    const result = await dispatch(executeCommand(command));
    endActivity();
    if (selectVoiceSession(getState()) === running) {
      dispatch(
        setVoiceSession(
          result.ok
            ? { phase: 'succeeded', command }
            : { phase: 'failed', failure: result },
        ),
      );
    }
  };
}
