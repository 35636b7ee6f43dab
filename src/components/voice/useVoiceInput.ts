import { useCallback, useEffect, useRef } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useHaptics } from '../../hooks/useHaptics';
import { selectIsDeckInteractive } from '../../store/deck/selectors';
import {
  startListening,
  type Listening,
} from '../../store/voice/startListening';

interface VoiceInput {
  startInput(): void;
  /** Runs the command that was heard if `shouldRun` is true, and discards it otherwise. */
  endInput(shouldRun: boolean): void;
}

/** Owns the microphone. Recording is cancelled when the deck is covered, disconnected or unmounted. */
export function useVoiceInput(): VoiceInput {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const isDeckInteractive = useAppSelector(selectIsDeckInteractive);
  const listeningRef = useRef<Listening | null>(null);

  const endInput = useCallback((shouldRun: boolean) => {
    if (shouldRun) {
      listeningRef.current?.finish();
    } else {
      listeningRef.current?.cancel();
    }
    listeningRef.current = null;
  }, []);

  const startInput = useCallback(() => {
    endInput(false);
    playHaptic('press');
    listeningRef.current = dispatch(startListening());
  }, [dispatch, endInput, playHaptic]);

  useEffect(() => () => endInput(false), [endInput, isDeckInteractive]);

  return { startInput, endInput };
}
