import { SECOND_MS } from '../../constants/time';
import { i18n } from '../../i18n';
import { getCurrentVocabulary } from '../../i18n/getCurrentVocabulary';
import { createFailure } from '../../services/link/Link';
import { startOnDeviceFirst } from '../../services/startOnDeviceFirst';
import type { SpokenCommand, VoiceSession } from '../../types/voiceCommand';
import { matchCommand } from '../../utils/voice/matchCommand';
import { selectIsConnected } from '../connection/selectors';
import type { AppThunk, RootState } from '../types';
import { runSpokenCommand } from './runSpokenCommand';
import {
  selectAllowsOnlineRecognition,
  selectCommandIndex,
  selectMicrophonePermission,
  selectNeedsConfirmation,
} from './selectors';
import { setMicrophonePermission, setVoiceSession } from './sessionSlice';

/** Both functions do nothing once listening has ended. */
export interface Listening {
  /** Stops recording and runs the command that was heard. */
  finish(): Promise<void>;
  cancel(): void;
}

export const LISTENING_TIMEOUT_MS = 30 * SECOND_MS;

const ERROR_PHASES = {
  noSpeech: 'noSpeech',
  onDeviceUnavailable: 'needsConsent',
  failed: 'recognitionFailed',
} as const;

function findCommand(
  state: RootState,
  transcript: string,
): SpokenCommand | undefined {
  const vocabulary = getCurrentVocabulary();
  return matchCommand(
    transcript,
    selectCommandIndex(state, vocabulary),
    vocabulary,
  );
}

function handleFinalTranscript(transcript: string): AppThunk {
  return (dispatch, getState) => {
    const command = findCommand(getState(), transcript);
    if (!command) {
      dispatch(
        setVoiceSession(
          transcript.trim() === ''
            ? { phase: 'noSpeech' }
            : { phase: 'notUnderstood', transcript },
        ),
      );
    } else if (selectNeedsConfirmation(getState(), command)) {
      dispatch(setVoiceSession({ phase: 'needsConfirmation', command }));
    } else {
      dispatch(runSpokenCommand(command));
    }
  };
}

/** The system's prompt interrupts the touch, so the user holds the mic again after answering it. */
function requestPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.speech.requestPermission();
    dispatch(setMicrophonePermission(permission));
    dispatch(
      setVoiceSession({
        phase: permission === 'denied' ? 'permissionDenied' : 'noSpeech',
      }),
    );
  };
}

function startRecording(): AppThunk<Listening> {
  return (dispatch, getState, { services, activity }) => {
    let isActive = true;
    const endActivity = activity.beginActivity();
    const timer = setTimeout(
      () => abortListening({ phase: 'noSpeech' }),
      LISTENING_TIMEOUT_MS,
    );
    dispatch(setVoiceSession({ phase: 'listening', transcript: '' }));
    const recognition = startOnDeviceFirst(services.speech, {
      locale: i18n.language,
      allowsOnline: selectAllowsOnlineRecognition(getState()),
      onTranscript(transcript) {
        if (isActive) {
          dispatch(
            setVoiceSession({
              phase: 'listening',
              transcript,
              command: findCommand(getState(), transcript),
            }),
          );
        }
      },
      onError: error => abortListening({ phase: ERROR_PHASES[error] }),
    });

    /** Returns false if listening had already ended. */
    function endListening(): boolean {
      const wasActive = isActive;
      isActive = false;
      clearTimeout(timer);
      endActivity();
      return wasActive;
    }

    function abortListening(session: VoiceSession): void {
      if (endListening()) {
        recognition.cancel();
        dispatch(setVoiceSession(session));
      }
    }

    return {
      cancel: () => abortListening({ phase: 'idle' }),
      async finish() {
        const transcript = isActive ? await recognition.finish() : '';
        if (endListening()) {
          dispatch(handleFinalTranscript(transcript));
        }
      },
    };
  };
}

/** Returns null, and shows the reason, when the microphone cannot be used now. */
export function startListening(): AppThunk<Listening | null> {
  return (dispatch, getState) => {
    if (!selectIsConnected(getState())) {
      dispatch(
        setVoiceSession({
          phase: 'failed',
          failure: createFailure('disconnected'),
        }),
      );
      return null;
    }
    if (selectMicrophonePermission(getState()) !== 'granted') {
      dispatch(requestPermission());
      return null;
    }
    return dispatch(startRecording());
  };
}
