import { useState } from 'react';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MINUTE_MS } from '../../constants/time';
import { useNow } from '../../hooks/useNow';
import { calculateBurnInShift } from '../../utils/widgets/burnIn';

const DIM_DELAY_MS = 5 * MINUTE_MS;
const DIMMER_OPACITY = 0.6;
const SLOW_TIMING = { duration: 2000 };

/** Returns the styles that move the content each minute, and that dim the screen after DIM_DELAY_MS. */
export function useBurnInProtection() {
  const [startedAtMs] = useState(Date.now);
  const elapsedMs = useNow(MINUTE_MS) - startedAtMs;
  const { x, y } = calculateBurnInShift(elapsedMs);
  const dimmerOpacity = elapsedMs >= DIM_DELAY_MS ? DIMMER_OPACITY : 0;
  const shiftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, SLOW_TIMING) },
      { translateY: withTiming(y, SLOW_TIMING) },
    ],
  }));
  const dimmerStyle = useAnimatedStyle(() => ({
    opacity: withTiming(dimmerOpacity, SLOW_TIMING),
  }));
  return { shiftStyle, dimmerStyle };
}
