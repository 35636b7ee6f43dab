import { useEffect } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import Laptop from 'lucide-react-native/icons/laptop';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import { useTokens } from '../../hooks/useTokens';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { applyAlpha } from '../../utils/color';
import { clamp } from '../../utils/number';
import type { ToneName } from '../../utils/tokens';
import type { DiscoveryStatus } from './useDiscovery';

interface DiscoveryHeaderProps {
  status: DiscoveryStatus;
}

const APPEARANCE: Record<
  DiscoveryStatus,
  { icon: LucideIcon; tone: ToneName }
> = {
  searching: { icon: Wifi, tone: 'accent' },
  found: { icon: Laptop, tone: 'accent' },
  empty: { icon: WifiOff, tone: 'warning' },
  denied: { icon: ShieldOff, tone: 'warning' },
};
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

const DiscoveryHeader = ({ status }: DiscoveryHeaderProps) => {
  const { t } = useTranslation();
  const { icon, tone } = APPEARANCE[status];
  const color = useTokens().tones[tone].foreground;
  const { height, isTablet } = useWindowLayout();
  const size = isTablet ? 300 : clamp(height * 0.25, 150, 210);
  const isSearching = status === 'searching';
  const pulse = useSharedValue(0);

  useEffect(() => {
    pulse.set(
      isSearching
        ? withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1)
        : 0,
    );
  }, [isSearching, pulse]);

  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - pulse.get(),
    transform: [{ scale: 0.44 + 0.56 * pulse.get() }],
  }));

  return (
    <View style={styles.header}>
      <View style={[styles.rings, { width: size, height: size }]}>
        <View style={createRingStyle(size, color, 0.16)} />
        <View style={createRingStyle(size * 0.72, color, 0.3)} />
        <View style={createRingStyle(size * 0.44, color, 0.9)} />
        {isSearching && (
          <Animated.View
            style={[createRingStyle(size, color, 0.9), pulseStyle]}
          />
        )}
        <Icon icon={icon} tone={tone} size={size * 0.19} />
      </View>
      <Text
        role="heading"
        aria-live="polite"
        variant="headline"
        style={styles.text}
      >
        {t(`pairing.${status}.title`)}
      </Text>
      <Text tone="secondary" style={styles.text}>
        {t(`pairing.${status}.message`)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.gap },
  rings: { alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center' },
});

export default DiscoveryHeader;
