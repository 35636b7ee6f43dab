import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { DISABLED_OPACITY, SPRING } from '../constants/design';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Small targets need a smaller value for the movement to be visible. */
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button with spring feedback. Deck controls use gestures instead, to support several fingers. */
const Touchable = ({
  pressedScale = 0.97,
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: TouchableProps) => {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={event => {
        scale.set(withSpring(pressedScale, SPRING.press));
        onPressIn?.(event);
      }}
      onPressOut={event => {
        scale.set(withSpring(1, SPRING.press));
        onPressOut?.(event);
      }}
      style={[style, pressableProps.disabled && styles.disabled, animatedStyle]}
    />
  );
};

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});

export default Touchable;
