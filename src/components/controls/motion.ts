import {
  ReduceMotion,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

/** Snaps a pointer or a thumb into its step, fast enough to stay under the finger. */
export const DETENT_SPRING = { mass: 1, stiffness: 4000, damping: 100 };
/** The step count of a drag stays readable for a moment after the finger lifts. */
export const READOUT_FADE_MS = 600;
export const GLOW_FADE_MS = 260;

const PULSE_DURATION_MS = 180;

/** Returns an animation from 1 to 0. It replaces a haptic tick and moves nothing, so Reduce Motion keeps it. */
export function createPulse(): number {
  'worklet';
  return withSequence(
    ReduceMotion.Never,
    withTiming(1, { duration: 0 }),
    withTiming(0, { duration: PULSE_DURATION_MS }),
  );
}

/**
 * Returns an opacity that appears at once and fades out. Both directions are animations, because a style
 * that alternates with a plain value within one frame cancels its own fade.
 */
export function createFade(isVisible: boolean, fadeOutMs: number): number {
  'worklet';
  return withTiming(isVisible ? 1 : 0, { duration: isVisible ? 0 : fadeOutMs });
}
