import type { LucideIcon } from 'lucide-react-native';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { RADIUS, SPACING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useTokens } from '../hooks/useTokens';
import { applyAlpha } from '../utils/color';
import type { ToneName } from '../utils/tokens';

interface CommandTileProps {
  icon: LucideIcon;
  label: string;
  tone?: ToneName;
  /** A dashed outline in the tone marks a tile that adds something. */
  isDashed?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** Five tiles share a phone's width, so larger text would break inside a word. */
const MAX_FONT_SCALE = 1.15;

/** A button with its label under its icon, which shares a row equally with its siblings. */
const CommandTile = ({
  icon,
  label,
  tone = 'neutral',
  isDashed,
  isDisabled,
  onPress,
}: CommandTileProps) => {
  const styles = useStyles();
  const borderColor = applyAlpha(useTokens().tones[tone].foreground, 0.6);
  return (
    <Touchable
      disabled={isDisabled}
      pressedScale={0.92}
      onPress={() => onPress()}
      style={[styles.tile, isDashed && [styles.dashed, { borderColor }]]}
    >
      <Icon icon={icon} tone={tone} />
      <Text
        variant="label"
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.label, !isDashed && styles.smallLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.tight,
    paddingVertical: SPACING.small,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dashed: { borderStyle: 'dashed' },
  label: { textAlign: 'center' },
  smallLabel: { fontSize: 11 },
}));

export default CommandTile;
