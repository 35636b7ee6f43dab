import { useCallback } from 'react';
import type { HapticEffect } from '../services/platform';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

/** Returns a function that plays an effect at the strength that the user selected. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { haptics } = useRuntime().services;
  const strength = useAppSelector(state => state.settings.hapticStrength);
  return useCallback(
    effect => {
      if (strength !== 'off') {
        haptics.playEffect(effect, strength);
      }
    },
    [haptics, strength],
  );
}
