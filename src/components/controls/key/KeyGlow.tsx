import { memo } from 'react';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { applyAlpha } from '../../../utils/color';
import type { KeyOutline } from './KeySurface';
import { createFade, GLOW_FADE_MS } from '../motion';

interface KeyGlowProps extends KeyOutline {
  isPressed: SharedValue<boolean>;
}

/** Lights a key at once under the finger. */
const KeyGlow = memo(({ isPressed, ...outline }: KeyGlowProps) => {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: createFade(isPressed.get(), GLOW_FADE_MS),
  }));
  return (
    <Animated.View
      testID="key-glow"
      style={[styles.glow, outline, animatedStyle]}
    />
  );
});

const useStyles = createThemedStyles(({ deck: { activeKey } }) => ({
  glow: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: activeKey.highlight,
    backgroundColor: applyAlpha(activeKey.highlight, 0.18),
    boxShadow: `0 0 16px ${applyAlpha(activeKey.highlight, 0.5)}`,
  },
}));

export default KeyGlow;
