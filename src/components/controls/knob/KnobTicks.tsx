import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { joinTickPaths, joinValueTicks } from '../../../utils/deck/dialTicks';
import { clamp } from '../../../utils/number';
import { createFade, READOUT_FADE_MS } from '../motion';
import type { Stepper } from '../useStepper';

interface KnobTicksProps {
  stepper: Stepper;
  /** The tick at which an endless knob's current drag began. */
  originIndex: SharedValue<number>;
  tickPaths: string[];
  color: string;
  /** How many ticks stay lit behind an endless knob's pointer. */
  trailLength?: number;
  opacity?: number;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The lit ticks of a knob: a bounded knob's value arc, or the trail of an endless knob's drag. */
const KnobTicks = ({
  stepper: { scale, stepIndex, isKnown, isTouched },
  originIndex,
  tickPaths,
  color,
  trailLength = 0,
  opacity = 1,
}: KnobTicksProps) => {
  const visibility = useDerivedValue(() =>
    createFade((scale ? isKnown : isTouched).get(), READOUT_FADE_MS),
  );
  const animatedProps = useAnimatedProps(() => {
    const index = stepIndex.get();
    const trailCount = clamp(-index, -trailLength, trailLength) || 1;
    return {
      d: scale
        ? joinValueTicks(tickPaths, index / scale.stepCount)
        : joinTickPaths(tickPaths, originIndex.get() + index, trailCount),
      strokeOpacity: opacity * visibility.get(),
    };
  });
  return <AnimatedPath stroke={color} animatedProps={animatedProps} />;
};

export default KnobTicks;
