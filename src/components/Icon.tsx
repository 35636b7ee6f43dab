import { memo } from 'react';
import type { LucideIcon } from 'lucide-react-native';
import { ICON_STROKE_WIDTH } from '../constants/design';
import { useTokens } from '../hooks/useTokens';
import type { ToneName } from '../utils/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: ToneName | 'secondary';
  /** Overrides `tone`. */
  color?: string;
}

const Icon = memo(
  ({ icon: Glyph, size = 20, tone = 'neutral', color }: IconProps) => {
    const { colors, tones } = useTokens();
    const toneColor =
      tone === 'secondary' ? colors.textSecondary : tones[tone].foreground;
    return (
      <Glyph
        size={size}
        color={color ?? toneColor}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    );
  },
);

export default Icon;
