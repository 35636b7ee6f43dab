import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { applyAlpha } from '../../utils/color';

interface StepPulseProps {
  pulse: SharedValue<number>;
  borderRadius: number;
}

/** The visual tick: its parent's edge flashes at each step, since many tablets have no haptic motor. */
const StepPulse = ({ pulse, borderRadius }: StepPulseProps) => {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: pulse.get() }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.edge,
        { borderRadius },
        animatedStyle,
      ]}
    />
  );
};

const useStyles = createThemedStyles(({ deck: { panel } }) => ({
  edge: {
    borderWidth: 2,
    borderColor: panel.highlight,
    boxShadow: `0 0 12px ${applyAlpha(panel.highlight, 0.7)}`,
  },
}));

export default StepPulse;
