import { useEffect } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../hooks/createThemedStyles';

interface PauseFillProps {
  durationMs: number;
}

/** Fills its parent from the start edge, over `durationMs` from when it mounts. */
const PauseFill = ({ durationMs }: PauseFillProps) => {
  const styles = useStyles();
  const percentage = useSharedValue(0);

  useEffect(() => {
    percentage.set(
      withTiming(100, {
        duration: durationMs,
        easing: Easing.linear,
        // A fill that jumped to its end would report that the pause is over.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [percentage, durationMs]);

  const animatedStyle = useAnimatedStyle(() => ({
    width: `${percentage.get()}%`,
  }));
  return (
    <Animated.View testID="pause-fill" style={[styles.fill, animatedStyle]} />
  );
};

const useStyles = createThemedStyles(({ tones }) => ({
  fill: {
    position: 'absolute',
    start: 0,
    top: 0,
    bottom: 0,
    backgroundColor: tones.accent.surface,
  },
}));

export default PauseFill;
