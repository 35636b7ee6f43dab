import { useContext } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useTokens } from '../hooks/useTokens';
import type { ToneName } from '../utils/tokens';
import { IsInButtonRowContext } from './ButtonRow';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface ButtonProps {
  label: string;
  /** A bar has one filled button, for its main action. */
  variant?: 'filled' | 'outlined';
  tone?: ToneName;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const Button = ({
  label,
  variant = 'filled',
  tone = 'accent',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
  onPress,
}: ButtonProps) => {
  const styles = useStyles();
  const isInButtonRow = useContext(IsInButtonRowContext);
  const { colors, tones } = useTokens();
  const { foreground, onForeground } = tones[tone];
  const color = variant === 'filled' ? onForeground : colors.text;
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isInButtonRow && styles.stretched,
        { borderColor: foreground },
        variant === 'filled'
          ? { backgroundColor: foreground }
          : styles.outlined,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <Text variant="button" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.tight,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  stretched: { flexGrow: 1 },
  outlined: { backgroundColor: colors.input, borderStyle: 'dashed' },
  label: { flexShrink: 1, textAlign: 'center' },
}));

export default Button;
