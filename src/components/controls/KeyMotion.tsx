import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { SPRING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useTokens } from '../../hooks/useTokens';
import { applyAlpha } from '../../utils/color';
import type { KeyOutline } from './KeySurface';

interface KeyMotionProps {
  outline: KeyOutline;
  isPressed: SharedValue<boolean>;
  children: ReactNode;
}

const PRESSED_SCALE = 0.92;
/** Limits the shrinkage of a key that spans many cells, in dp. */
const MAX_SHRINKAGE = 12;
const KEYCAP_TRAVEL = 3;
const GLOW_FADE = { duration: 260 };

/** Lights a key at once under the finger, and moves it on a spring. */
const KeyMotion = ({ outline, isPressed, children }: KeyMotionProps) => {
  const styles = useStyles();
  const travel = useTokens().theme.shape === 'keycap' ? KEYCAP_TRAVEL : 0;
  const pressedScale = Math.max(
    PRESSED_SCALE,
    1 - MAX_SHRINKAGE / Math.max(outline.width, outline.height),
  );
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withSpring(isPressed.get() ? travel : 0, SPRING.press) },
      { scale: withSpring(isPressed.get() ? pressedScale : 1, SPRING.press) },
    ],
  }));
  const glowStyle = useAnimatedStyle(() => ({
    opacity: isPressed.get() ? 1 : withTiming(0, GLOW_FADE),
  }));
  return (
    <Animated.View style={motionStyle}>
      {children}
      <Animated.View style={[styles.glow, outline, glowStyle]} />
    </Animated.View>
  );
};

const useStyles = createThemedStyles(({ deck: { activeKey } }) => ({
  glow: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: activeKey.highlight,
    backgroundColor: applyAlpha(activeKey.highlight, 0.18),
    boxShadow: `0 0 16px ${applyAlpha(activeKey.highlight, 0.5)}`,
  },
}));

export default KeyMotion;
