import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useTokens } from '../../hooks/useTokens';
import { calculateCornerRadius } from '../../utils/deck/controlMetrics';
import { getCellSide, type ControlFrameProps } from './controlProps';
import { createFade, GLOW_FADE_MS } from './motion';

interface PanelHighlightProps {
  frame: ControlFrameProps;
  isTouched: SharedValue<boolean>;
}

/** Outlines a panel in the accent color while a finger is on it. */
const PanelHighlight = ({ frame, isTouched }: PanelHighlightProps) => {
  const { theme, deck } = useTokens();
  const borderRadius = calculateCornerRadius(theme.shape, getCellSide(frame));
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: createFade(isTouched.get(), GLOW_FADE_MS),
  }));
  return (
    <Animated.View
      style={[
        styles.outline,
        {
          width: frame.width,
          height: frame.height,
          borderRadius,
          borderColor: deck.panel.highlight,
        },
        animatedStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  outline: { position: 'absolute', borderWidth: 1.5 },
});

export default PanelHighlight;
