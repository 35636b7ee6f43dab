import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useTokens } from '../../hooks/useTokens';
import { calculateCornerRadius } from '../../utils/controlMetrics';
import { getCellSide, type ControlFrameProps } from './controlProps';

interface PanelHighlightProps {
  frame: ControlFrameProps;
  isTouched: SharedValue<boolean>;
}

/** Outlines a panel in the accent color while a finger is on it. */
const PanelHighlight = ({ frame, isTouched }: PanelHighlightProps) => {
  const { theme, deck } = useTokens();
  const borderRadius = calculateCornerRadius(theme.shape, getCellSide(frame));
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isTouched.get() ? 1 : withTiming(0),
  }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.outline,
        { borderRadius, borderColor: deck.panel.highlight },
        animatedStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  outline: { borderWidth: 1.5 },
});

export default PanelHighlight;
