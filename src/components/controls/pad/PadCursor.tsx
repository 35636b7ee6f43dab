import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import type { Size } from '../../../types/common';
import { applyAlpha } from '../../../utils/color';
import { clamp } from '../../../utils/number';
import { createFade, GLOW_FADE_MS } from '../motion';
import StepPulse from '../StepPulse';
import type { PadTouch } from './usePadHandlers';

interface PadCursorProps extends Size {
  touch: PadTouch;
}

const MAX_RADIUS = 26;

/** A glowing ring that follows the finger, within a pad of the given size. */
const PadCursor = ({
  touch: { drag, isTouched, pulse },
  width,
  height,
}: PadCursorProps) => {
  const styles = useStyles();
  const radius = Math.min(width / 6, height / 6, MAX_RADIUS);
  const maxX = width / 2 - radius;
  const maxY = height / 2 - radius;
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = drag.get().point;
    return {
      opacity: createFade(isTouched.get(), GLOW_FADE_MS),
      transform: [
        { translateX: clamp(x, -maxX, maxX) },
        { translateY: clamp(y, -maxY, maxY) },
      ],
    };
  });
  const circle = {
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
  };
  return (
    <Animated.View style={[styles.cursor, circle, animatedStyle]}>
      <StepPulse pulse={pulse} borderRadius={radius} />
    </Animated.View>
  );
};

const useStyles = createThemedStyles(({ deck: { panel } }) => ({
  cursor: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: panel.highlight,
    backgroundColor: applyAlpha(panel.highlight, 0.2),
    boxShadow: `0 0 22px ${applyAlpha(panel.highlight, 0.5)}`,
  },
}));

export default PadCursor;
