import { StyleSheet } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '../constants/design';
import { useTokens } from '../hooks/useTokens';
import type { ToneName } from '../utils/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  /** A filled button has the accent color and the height of a field. */
  variant?: 'plain' | 'filled';
  tone?: ToneName | 'secondary';
  isDisabled?: boolean;
  isSelected?: boolean;
  onPress(): void;
}

const IconButton = ({
  icon,
  label,
  variant = 'plain',
  tone = 'neutral',
  isDisabled,
  isSelected,
  onPress,
}: IconButtonProps) => {
  const { accent } = useTokens().tones;
  const isFilled = variant === 'filled';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      pressedScale={0.88}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSelected && { backgroundColor: accent.surface },
        isFilled && [styles.filled, { backgroundColor: accent.foreground }],
      ]}
    >
      <Icon
        icon={icon}
        size={22}
        tone={isSelected ? 'accent' : tone}
        color={isFilled ? accent.onForeground : undefined}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  filled: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: RADIUS.control,
  },
});

export default IconButton;
