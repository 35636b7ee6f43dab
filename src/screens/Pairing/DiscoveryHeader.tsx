import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import Laptop from 'lucide-react-native/icons/laptop';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import IconRings from '../../components/IconRings';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import { useWindowLayout } from '../../hooks/useWindowLayout';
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

const DiscoveryHeader = ({ status }: DiscoveryHeaderProps) => {
  const { t } = useTranslation();
  const { icon, tone } = APPEARANCE[status];
  const { height, isTablet } = useWindowLayout();
  const size = isTablet ? 300 : clamp(height * 0.25, 136, 210);
  return (
    <View style={styles.header}>
      <IconRings
        icon={icon}
        tone={tone}
        size={size}
        isPulsing={status === 'searching'}
      />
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
  text: { textAlign: 'center' },
});

export default DiscoveryHeader;
