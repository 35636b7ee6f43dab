import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, SPRING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useIsRightToLeft } from '../hooks/useIsRightToLeft';

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const TRACK_PADDING = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

const Toggle = ({ label, isOn, isDisabled, onChange }: ToggleProps) => {
  const styles = useStyles();
  const onOffset = useIsRightToLeft() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? onOffset : 0, SPRING.toggle) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <Animated.View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </Pressable>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
    backgroundColor: colors.track,
  },
  trackOn: { backgroundColor: tones.accent.foreground },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.thumb,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));

export default Toggle;
