import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useTokens } from '../hooks/useTokens';
import type { ToneName } from '../utils/tokens';

interface CardProps extends ViewProps {
  /** Tints the card. Text of the same tone is readable on it. */
  tone?: ToneName;
}

const Card = ({ tone, style, ...viewProps }: CardProps) => {
  const styles = useStyles();
  const { tones } = useTokens();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        tone && {
          backgroundColor: tones[tone].surface,
          borderColor: tones[tone].border,
        },
        style,
      ]}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.small,
    padding: SPACING.card,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));

export default Card;
