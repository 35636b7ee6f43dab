import { useEffect } from 'react';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '../constants/time';
import {
  selectIsAppInForeground,
  selectIsStreamOrCallActive,
} from '../store/connection/selectors';
import type { RootState } from '../store/types';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';
import { useSheetStack } from './useSheetStack';

/** Returns null while the screensaver must not start. */
function selectIdleTimeoutMinutes(state: RootState): number | null {
  return selectIsAppInForeground(state) && !selectIsStreamOrCallActive(state)
    ? state.settings.idleTimeoutMinutes
    : null;
}

/** Opens the screensaver when the calling screen has been visible and untouched for the idle timeout. */
export function useIdleScreensaver(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { activity } = useRuntime();
  const { dismissSheets } = useSheetStack();
  const timeoutMinutes = useAppSelector(selectIdleTimeoutMinutes);

  useEffect(() => {
    if (!isFocused || timeoutMinutes === null) {
      return;
    }
    const timeoutMs = timeoutMinutes * MINUTE_MS;
    let timer = setTimeout(checkIdleDuration, timeoutMs);
    function checkIdleDuration(): void {
      const remainingMs = timeoutMs - activity.getIdleDurationMs();
      if (remainingMs > 0) {
        timer = setTimeout(checkIdleDuration, remainingMs);
      } else {
        dismissSheets();
        navigation.navigate('Screensaver');
      }
    }
    return () => clearTimeout(timer);
  }, [activity, dismissSheets, isFocused, navigation, timeoutMinutes]);
}
