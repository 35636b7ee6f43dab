import { Pressable, StatusBar, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { MAX_BURN_IN_SHIFT } from '../../utils/widgets/burnIn';
import ScreensaverFooter from './ScreensaverFooter';
import { useBurnInProtection } from './useBurnInProtection';
import { useWake } from './useWake';
import WidgetGridView from './WidgetGridView';

const ScreensaverScreen = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { shiftStyle, dimmerStyle } = useBurnInProtection();
  const { fadeStyle, wakeDeck } = useWake();
  const margins = {
    marginTop: insets.top + MAX_BURN_IN_SHIFT + SPACING.tight,
    marginBottom: Math.max(insets.bottom, SPACING.card),
    marginHorizontal:
      Math.max(insets.left, insets.right, SPACING.gutter - MAX_BURN_IN_SHIFT) +
      MAX_BURN_IN_SHIFT,
  };
  return (
    <Pressable accessible={false} onPress={wakeDeck} style={styles.screen}>
      <StatusBar hidden />
      <Animated.View style={[styles.content, margins, shiftStyle, fadeStyle]}>
        <WidgetGridView />
        <ScreensaverFooter onWake={wakeDeck} />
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
