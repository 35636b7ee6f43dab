import type { KeyPhase } from '../../types/deck';
import type { KeyBehavior } from '../../types/layout';

export const CONFIRM_DURATION_MS = 600;
export const REPEAT_DELAY_MS = 400;
export const REPEAT_INTERVAL_MS = 70;

export interface KeyEffects {
  /** Resolves with whether the action succeeded. Without `phase` it is a whole press. */
  runAction(phase?: KeyPhase): Promise<boolean>;
  onRepeat(): void;
  onConfirm(): void;
  /** A confirm key was released too early. */
  onAbandon(): void;
}

type ReleaseKey = () => void;

/** Skips a repetition while the previous one is running, and stops after a failure, so none queue up. */
function startRepeating({ runAction, onRepeat }: KeyEffects): ReleaseKey {
  let isReady = false;
  async function runOnce(): Promise<void> {
    isReady = false;
    isReady = await runAction();
  }
  function repeatAction(): void {
    timer = setTimeout(repeatAction, REPEAT_INTERVAL_MS);
    if (isReady) {
      runOnce();
      onRepeat();
    }
  }
  let timer = setTimeout(repeatAction, REPEAT_DELAY_MS);
  runOnce();
  return () => clearTimeout(timer);
}

function startConfirming({
  runAction,
  onConfirm,
  onAbandon,
}: KeyEffects): ReleaseKey {
  let isConfirmed = false;
  const timer = setTimeout(() => {
    isConfirmed = true;
    runAction();
    onConfirm();
  }, CONFIRM_DURATION_MS);
  return () => {
    clearTimeout(timer);
    if (!isConfirmed) {
      onAbandon();
    }
  };
}

/** Starts a press at touch-down. The caller must call the returned function exactly once. */
export function startKeyPress(
  behavior: KeyBehavior,
  effects: KeyEffects,
): ReleaseKey {
  switch (behavior) {
    case 'repeat':
      return startRepeating(effects);
    case 'confirm':
      return startConfirming(effects);
    case 'hold':
      effects.runAction('down');
      return () => effects.runAction('up');
    case 'press':
    case 'toggle':
      effects.runAction();
      return () => {};
  }
}
