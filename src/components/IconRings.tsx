import { useEffect } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTokens } from '../hooks/useTokens';
import { applyAlpha } from '../utils/color';
import type { ToneName } from '../utils/tokens';
import Icon from './Icon';

interface IconRingsProps {
  icon: LucideIcon;
  tone: ToneName;
  /** The diameter of the outer ring. */
  size: number;
  isPulsing: boolean;
}

const PULSE_DURATION_MS = 1600;

function createRingStyle(
  size: number,
  color: string,
  intensity: number,
): ViewStyle {
  return {
    position: 'absolute',
    width: size,
    height: size,
    borderWidth: 1,
    borderRadius: size / 2,
    borderColor: applyAlpha(color, intensity),
    backgroundColor: applyAlpha(color, intensity * 0.16),
  };
}

/** An icon inside three concentric rings. */
const IconRings = ({ icon, tone, size, isPulsing }: IconRingsProps) => {
  const color = useTokens().tones[tone].foreground;
  const pulse = useSharedValue(0);

  useEffect(() => {
    pulse.set(
      isPulsing
        ? withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1)
        : 0,
    );
  }, [isPulsing, pulse]);

  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - pulse.get(),
    transform: [{ scale: 0.44 + 0.56 * pulse.get() }],
  }));

  return (
    <View style={[styles.rings, { width: size, height: size }]}>
      <View style={createRingStyle(size, color, 0.16)} />
      <View style={createRingStyle(size * 0.72, color, 0.3)} />
      <View style={createRingStyle(size * 0.44, color, 0.9)} />
      {isPulsing && (
        <Animated.View
          style={[createRingStyle(size, color, 0.9), pulseStyle]}
        />
      )}
      <Icon icon={icon} tone={tone} size={size * 0.19} />
    </View>
  );
};

const styles = StyleSheet.create({
  rings: { alignItems: 'center', justifyContent: 'center' },
});

export default IconRings;
