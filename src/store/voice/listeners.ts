import type { Unsubscribe } from '../../types/common';
import type { VoiceSession } from '../../types/voiceCommand';
import { selectIsAppInForeground } from '../connection/selectors';
import { observeState, observeStateTimeout } from '../observeState';
import type { ListenerContext } from '../types';
import { selectVoiceSession } from './selectors';
import { setMicrophonePermission, setVoiceSession } from './sessionSlice';

/** A phase without a duration lasts until the user or the computer ends it. */
const PHASE_DURATIONS_MS: Partial<Record<VoiceSession['phase'], number>> = {
  succeeded: 2000,
  noSpeech: 4000,
  notUnderstood: 4000,
  recognitionFailed: 4000,
  failed: 4000,
  permissionDenied: 10_000,
};

export function startListeners({
  store,
  services,
}: ListenerContext): Unsubscribe[] {
  return [
    observeStateTimeout(
      store,
      selectVoiceSession,
      ({ phase }) => PHASE_DURATIONS_MS[phase],
      () => store.dispatch(setVoiceSession({ phase: 'idle' })),
    ),
    // The permission can change in the system's settings while the app is in the background.
    observeState(store, selectIsAppInForeground, async isAppInForeground => {
      if (isAppInForeground) {
        store.dispatch(
          setMicrophonePermission(await services.speech.getPermission()),
        );
      }
    }),
  ];
}
