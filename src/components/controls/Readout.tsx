import { memo } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useTokens } from '../../hooks/useTokens';
import { formatStep } from '../../utils/deck/stepScale';
import { createFade, READOUT_FADE_MS } from './motion';
import type { Stepper } from './useStepper';

interface ReadoutProps {
  stepper: Stepper;
  color: string;
  fontSize: number;
  width: number;
  suffix?: string;
  textAlign?: 'center' | 'right';
}

const UNKNOWN_TEXT = '–';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/**
 * A bounded control's value, or the steps of an endless control's current drag. It is a read-only
 * input, because the UI thread can change the text of an input without a React render.
 */
const Readout = memo(
  ({
    stepper: { scale, stepIndex, isKnown, isTouched },
    color,
    fontSize,
    width,
    suffix = '',
    textAlign = 'center',
  }: ReadoutProps) => {
    const fontFamily = useTokens().deck.numeralFont;
    const animatedProps = useAnimatedProps(() => {
      const text = isKnown.get()
        ? formatStep(scale, stepIndex.get()) + suffix
        : UNKNOWN_TEXT;
      // A React render of TextInput overwrites `text` with `defaultValue`.
      return { text, defaultValue: text };
    });
    const animatedStyle = useAnimatedStyle(() => ({
      opacity: createFade(scale !== null || isTouched.get(), READOUT_FADE_MS),
    }));
    return (
      <Animated.View aria-hidden style={animatedStyle}>
        <AnimatedTextInput
          readOnly
          tabIndex={-1}
          allowFontScaling={false}
          animatedProps={animatedProps}
          style={[
            styles.input,
            {
              color,
              fontSize,
              fontFamily,
              width,
              textAlign,
              height: fontSize * 1.4,
            },
          ]}
        />
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  input: {
    padding: 0,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
});

export default Readout;
