import { useEffect, useState } from 'react';
import { Pressable, StatusBar, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { ScreenProps } from '../../types/navigation';
import { MAX_BURN_IN_SHIFT } from '../../utils/burnIn';
import ScreensaverFooter from './ScreensaverFooter';
import { useBurnInProtection } from './useBurnInProtection';
import WidgetGridView from './WidgetGridView';

/** The screensaver stays in front for this long, so the second tap of a double tap presses no key. */
const WAKE_DURATION_MS = 300;

const ScreensaverScreen = ({ navigation }: ScreenProps<'Screensaver'>) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { shiftStyle, dimmerStyle } = useBurnInProtection();
  const [isWaking, setIsWaking] = useState(false);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isWaking ? 0 : 1, { duration: WAKE_DURATION_MS }),
  }));

  useEffect(() => {
    if (isWaking) {
      const timer = setTimeout(navigation.goBack, WAKE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isWaking, navigation]);

  const handleWake = () => setIsWaking(true);
  const margins = {
    marginTop: insets.top + MAX_BURN_IN_SHIFT + SPACING.tight,
    marginBottom: Math.max(insets.bottom, SPACING.card),
    marginHorizontal:
      Math.max(insets.left, insets.right, SPACING.gutter - MAX_BURN_IN_SHIFT) +
      MAX_BURN_IN_SHIFT,
  };
  return (
    <Pressable accessible={false} onPress={handleWake} style={styles.screen}>
      <StatusBar hidden />
      <Animated.View style={[styles.content, margins, shiftStyle, fadeStyle]}>
        <WidgetGridView />
        <ScreensaverFooter onWake={handleWake} />
      </Animated.View>
      <Animated.View
        testID="screensaver-dimmer"
        style={[StyleSheet.absoluteFill, styles.dimmer, dimmerStyle]}
      />
    </Pressable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, gap: SPACING.gap },
  dimmer: { backgroundColor: colors.backdrop, pointerEvents: 'none' },
}));

export default ScreensaverScreen;
