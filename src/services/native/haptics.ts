import {
  trigger,
  type HapticFeedbackTypes,
} from 'react-native-haptic-feedback';
import type { HapticEffect, Haptics } from '../platform';

type FeedbackType = keyof typeof HapticFeedbackTypes;

const FEEDBACK_TYPES: Record<
  HapticEffect,
  { light: FeedbackType; strong: FeedbackType }
> = {
  press: { light: 'impactLight', strong: 'impactMedium' },
  tick: { light: 'clockTick', strong: 'effectClick' },
  limit: { light: 'rigid', strong: 'impactHeavy' },
  success: { light: 'confirm', strong: 'notificationSuccess' },
  error: { light: 'reject', strong: 'notificationError' },
};

export const nativeHaptics: Haptics = {
  playEffect(effect, strength) {
    // The fallback is the full system vibration, which is far too long for a tick.
    trigger(FEEDBACK_TYPES[effect][strength], { enableVibrateFallback: false });
  },
};
