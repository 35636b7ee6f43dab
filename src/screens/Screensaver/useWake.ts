import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsStreamOrCallActive } from '../../store/connection/selectors';

/** The screensaver stays in front for this long, so the second tap of a double tap presses no key. */
const WAKE_DURATION_MS = 300;

/** Fades out and closes the screensaver after `wakeDeck`, or when a stream or a call starts. */
export function useWake() {
  const navigation = useNavigation();
  const isStreamOrCallActive = useAppSelector(selectIsStreamOrCallActive);
  // The preview can be opened during a call.
  const [wasActiveAtStart] = useState(isStreamOrCallActive);
  const [wasTapped, setWasTapped] = useState(false);
  const isWaking = wasTapped || (isStreamOrCallActive && !wasActiveAtStart);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isWaking ? 0 : 1, { duration: WAKE_DURATION_MS }),
  }));

  useEffect(() => {
    if (isWaking) {
      const timer = setTimeout(() => navigation.goBack(), WAKE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isWaking, navigation]);

  return { fadeStyle, wakeDeck: () => setWasTapped(true) };
}
