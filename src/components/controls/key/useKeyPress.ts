import { useMemo, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppDispatch } from '../../../hooks/useAppDispatch';
import { useHaptics } from '../../../hooks/useHaptics';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { i18n } from '../../../i18n';
import { setDeckMessage } from '../../../store/deck/statusSlice';
import type { DeckMessage } from '../../../types/deck';
import { startKeyPress, type KeyEffects } from '../../../utils/deck/keyPress';
import type { ControlProps } from '../controlProps';
import { useTouchSession } from '../useTouchSession';

/** A screen reader confirms a key by activating it twice within this time. */
const REACTIVATION_WINDOW_MS = 6000;

interface KeyPress {
  gesture: ManualGesture;
  isPressed: SharedValue<boolean>;
  /** Operates the key for a screen reader, which cannot keep a finger down. */
  activateKey(): void;
}

export function useKeyPress(
  props: ControlProps,
  runAction: KeyEffects['runAction'],
): KeyPress {
  const { control, mode, isDisabled = false } = props;
  const { behavior = 'press', label } = control;
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const { openSession, closeSession, isSessionOpen } = useTouchSession(props);
  const isPressed = useSharedValue(false);
  const firstActivation = useRef({ controlId: '', timeMs: 0 });

  function showMessage(message: DeckMessage | null): void {
    if (mode === 'live') {
      dispatch(setDeckMessage(message));
    }
  }

  const pressKey = useStableCallback(() =>
    openSession(() => {
      const release = startKeyPress(behavior, {
        runAction,
        onRepeat: () => playHaptic('tick'),
        onConfirm: () => {
          playHaptic('success');
          showMessage(null);
        },
        onAbandon: () => showMessage({ kind: 'holdToConfirm', label }),
      });
      playHaptic('press');
      return release;
    }),
  );
  const releaseKey = useStableCallback(closeSession);

  // The gesture never activates, so it cancels no other touch and an enclosing list can still scroll.
  const gesture = useMemo(
    () =>
      Gesture.Manual()
        .enabled(!isDisabled)
        .onTouchesDown(() => {
          scheduleOnRN(pressKey);
          isPressed.set(true);
        })
        .onTouchesUp((event, manager) => {
          if (event.numberOfTouches === 0) {
            scheduleOnRN(releaseKey);
            isPressed.set(false);
            manager.fail();
          }
        })
        .onTouchesCancelled(() => {
          scheduleOnRN(releaseKey);
          isPressed.set(false);
        }),
    [isDisabled, isPressed, pressKey, releaseKey],
  );

  function confirmByReactivation(): void {
    const { controlId, timeMs } = firstActivation.current;
    if (
      controlId === control.id &&
      Date.now() - timeMs < REACTIVATION_WINDOW_MS
    ) {
      firstActivation.current.timeMs = 0;
      runAction();
    } else {
      firstActivation.current = { controlId: control.id, timeMs: Date.now() };
      AccessibilityInfo.announceForAccessibility(i18n.t('deck.activateAgain'));
    }
  }

  function activateKey(): void {
    if (behavior === 'confirm') {
      confirmByReactivation();
    } else if (isSessionOpen()) {
      releaseKey();
    } else {
      pressKey();
      if (behavior !== 'hold') {
        releaseKey();
      }
    }
  }

  return { gesture, isPressed, activateKey };
}
