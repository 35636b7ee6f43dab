import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTokens } from '../../../hooks/useTokens';
import { CONFIRM_DURATION_MS } from '../../../utils/deck/keyPress';
import type { KeyOutline } from './KeySurface';

interface ConfirmRingProps {
  outline: KeyOutline;
  isPressed: SharedValue<boolean>;
}

const STROKE_WIDTH = 4;
// The ring tells how long to hold, so it also fills when Reduce Motion is on.
const FILL_TIMING = {
  duration: CONFIRM_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Returns the key's outline as a path that runs clockwise from the top center. */
function traceOutline({ width, height, borderRadius }: KeyOutline) {
  const radius = Math.max(borderRadius - STROKE_WIDTH / 2, 1);
  const lineWidth = width - STROKE_WIDTH - 2 * radius;
  const lineHeight = height - STROKE_WIDTH - 2 * radius;
  const traceCorner = (xSign: number, ySign: number) =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  const commands = [
    `M${width / 2} ${STROKE_WIDTH / 2}`,
    `h${lineWidth / 2}${traceCorner(1, 1)}`,
    `v${lineHeight}${traceCorner(-1, 1)}`,
    `h${-lineWidth}${traceCorner(-1, -1)}`,
    `v${-lineHeight}${traceCorner(1, -1)}z`,
  ];
  return {
    path: commands.join(''),
    length: 2 * (lineWidth + lineHeight + Math.PI * radius),
  };
}

/** A ring that fills while a confirm key is held. It follows the key's edge, where the finger does not hide it. */
const ConfirmRing = ({ outline, isPressed }: ConfirmRingProps) => {
  const { highlight } = useTokens().deck.activeKey;
  const { path, length } = traceOutline(outline);
  const progress = useDerivedValue(() =>
    isPressed.get() ? withTiming(1, FILL_TIMING) : 0,
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <Svg width={outline.width} height={outline.height} style={styles.ring}>
      <AnimatedPath
        d={path}
        fill="none"
        stroke={highlight}
        strokeWidth={STROKE_WIDTH}
        strokeDasharray={[length, length]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
};

const styles = StyleSheet.create({
  ring: { position: 'absolute' },
});

export default ConfirmRing;
