import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withDelay,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useTokens } from '../../../hooks/useTokens';
import type { Control } from '../../../types/layout';
import { calculateValueDegrees } from '../../../utils/deck/dialTicks';
import { ENDLESS_STEP_DEGREES } from '../../../utils/deck/knobDrag';
import KnobDial from './KnobDial';
import KnobIcon from './KnobIcon';
import type { KnobLayout } from './knobLayout';
import KnobPointer from './KnobPointer';
import KnobTicks from './KnobTicks';
import { DETENT_SPRING, READOUT_FADE_MS } from '../motion';
import Readout from '../Readout';
import { getUnitSuffix } from '../readoutFormat';
import StepPulse from '../StepPulse';
import type { Stepper } from '../useStepper';

interface KnobFaceProps {
  control: Control;
  layout: KnobLayout;
  stepper: Stepper;
  originIndex: SharedValue<number>;
  /** The color of the lit ticks. */
  color: string;
}

/** Overlapping trails make the ticks fade with their distance from the pointer. */
const TRAILS = [
  { trailLength: 10, opacity: 0.3 },
  { trailLength: 5, opacity: 0.45 },
  { trailLength: 2, opacity: 1 },
];

const KnobFace = memo(
  ({ control, layout, stepper, originIndex, color }: KnobFaceProps) => {
    const { key } = useTokens().deck;
    const { scale, stepIndex, isTouched, pulse } = stepper;
    const { capDiameter, tickPaths, readoutSize } = layout;
    const tickProps = { stepper, originIndex, tickPaths, color };

    const pointerStyle = useAnimatedStyle(() => {
      const degrees = scale
        ? calculateValueDegrees(stepIndex.get() / scale.stepCount)
        : (originIndex.get() + stepIndex.get()) * ENDLESS_STEP_DEGREES;
      return {
        transform: [{ rotate: withSpring(`${degrees}deg`, DETENT_SPRING) }],
      };
    });
    const iconStyle = useAnimatedStyle(() => ({
      opacity:
        isTouched.get() && stepIndex.get() !== 0
          ? withTiming(0, { duration: 0 })
          : withDelay(READOUT_FADE_MS, withTiming(1)),
    }));

    return (
      <KnobDial
        layout={layout}
        litTicks={
          scale ? (
            <KnobTicks {...tickProps} />
          ) : (
            TRAILS.map(trail => (
              <KnobTicks key={trail.trailLength} {...tickProps} {...trail} />
            ))
          )
        }
      >
        <StepPulse pulse={pulse} borderRadius={capDiameter / 2} />
        <Animated.View style={[StyleSheet.absoluteFill, pointerStyle]}>
          <KnobPointer
            capDiameter={capDiameter}
            color={scale ? key.text : color}
          />
        </Animated.View>
        {!scale && (
          <Animated.View style={[styles.icon, iconStyle]}>
            <KnobIcon control={control} capDiameter={capDiameter} />
          </Animated.View>
        )}
        <Readout
          stepper={stepper}
          color={scale ? key.text : key.highlight}
          fontSize={readoutSize}
          width={capDiameter}
          suffix={getUnitSuffix(control, scale)}
        />
      </KnobDial>
    );
  },
);

const styles = StyleSheet.create({
  icon: { position: 'absolute' },
});

export default KnobFace;
