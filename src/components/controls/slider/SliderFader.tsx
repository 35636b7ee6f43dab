import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import { SPRING } from '../../../constants/design';
import { clamp } from '../../../utils/number';
import { RELATIVE_STEP_LENGTH } from '../../../utils/deck/sliderDrag';
import { DETENT_SPRING } from '../motion';
import {
  createFillTransform,
  createThumbTransform,
  type SliderLayout,
} from './sliderLayout';
import SliderThumb from './SliderThumb';
import SliderTrack from './SliderTrack';
import type { Stepper } from '../useStepper';

interface SliderFaderProps {
  layout: SliderLayout;
  stepper: Stepper;
  /** The color of the fill. */
  color: string;
}

/** The moving parts of a slider. A relative slider's thumb springs back to the center. */
const SliderFader = memo(({ layout, stepper, color }: SliderFaderProps) => {
  const { scale, stepIndex, isKnown, isTouched, pulse } = stepper;
  const { travel } = layout;
  const position = useDerivedValue(() => {
    if (!scale && !isTouched.get()) {
      return withSpring(0, SPRING.toggle);
    }
    const distance = scale
      ? (stepIndex.get() / scale.stepCount - 0.5) * travel
      : stepIndex.get() * RELATIVE_STEP_LENGTH;
    return withSpring(clamp(distance, -travel / 2, travel / 2), DETENT_SPRING);
  });
  const thumbStyle = useAnimatedStyle(() =>
    createThumbTransform(position.get()),
  );
  const fillStyle = useAnimatedStyle(() => ({
    ...createFillTransform(layout, scale !== null, position.get()),
    opacity: isKnown.get() ? 1 : 0,
  }));
  return (
    <SliderTrack
      layout={layout}
      fill={
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: color },
            fillStyle,
          ]}
        />
      }
    >
      <Animated.View style={thumbStyle}>
        <SliderThumb layout={layout} pulse={pulse} />
      </Animated.View>
    </SliderTrack>
  );
});

export default SliderFader;
