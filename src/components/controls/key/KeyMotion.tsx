import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { SPRING } from '../../../constants/design';
import { useTokens } from '../../../hooks/useTokens';
import KeyGlow from './KeyGlow';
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

/** Presses a key down on a spring. */
const KeyMotion = ({ outline, isPressed, children }: KeyMotionProps) => {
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
  return (
    <Animated.View style={motionStyle}>
      {children}
      <KeyGlow {...outline} isPressed={isPressed} />
    </Animated.View>
  );
};

export default KeyMotion;
