import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useTokens } from '../../../hooks/useTokens';
import Sheen from '../Sheen';
import type { SliderLayout } from './sliderLayout';
import StepPulse from '../StepPulse';

interface SliderThumbProps {
  layout: SliderLayout;
  pulse?: SharedValue<number>;
}

/** A fader's cap. It turns back against a vertical track's rotation, so that it is lit from above. */
const SliderThumb = ({ layout, pulse }: SliderThumbProps) => {
  const { theme, deck } = useTokens();
  const { isVertical, thumbLength, thumbBreadth } = layout;
  const borderRadius = thumbLength * (theme.shape === 'square' ? 0.1 : 0.3);
  const orientSize = (length: number, breadth: number) =>
    isVertical
      ? { width: breadth, height: length }
      : { width: length, height: breadth };
  const boxShadow = `0 ${thumbLength * 0.1}px ${thumbLength * 0.3}px ${
    deck.shadow
  }`;
  return (
    <View
      style={[
        styles.thumb,
        orientSize(thumbLength, thumbBreadth),
        { borderRadius, boxShadow },
        isVertical && styles.upright,
      ]}
    >
      <Sheen colors={deck.thumb.gradient} borderRadius={borderRadius} />
      <View
        style={[
          orientSize(Math.min(thumbLength * 0.12, 2), thumbBreadth * 0.56),
          { borderRadius, backgroundColor: deck.thumb.grip },
        ]}
      />
      {pulse && <StepPulse pulse={pulse} borderRadius={borderRadius} />}
    </View>
  );
};

const styles = StyleSheet.create({
  thumb: { alignItems: 'center', justifyContent: 'center' },
  upright: { transform: [{ rotate: '90deg' }] },
});

export default SliderThumb;
