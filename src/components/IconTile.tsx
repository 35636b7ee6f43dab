import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import { useTokens } from '../hooks/useTokens';
import { applyAlpha } from '../utils/color';
import type { ToneName } from '../utils/tokens';
import Icon from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: ToneName;
  size?: number;
}

/** A translucent fill is visible both on a card and on the screen's background. */
const NEUTRAL_FILL_ALPHA = 0.08;

const IconTile = memo(
  ({ icon, tone = 'neutral', size = 40 }: IconTileProps) => {
    const { surface, foreground } = useTokens().tones[tone];
    const backgroundColor =
      tone === 'neutral' ? applyAlpha(foreground, NEUTRAL_FILL_ALPHA) : surface;
    return (
      <View
        style={[
          styles.tile,
          {
            width: size,
            height: size,
            borderRadius: size * 0.22,
            backgroundColor,
          },
        ]}
      >
        <Icon icon={icon} tone={tone} size={Math.round(size * 0.54)} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
