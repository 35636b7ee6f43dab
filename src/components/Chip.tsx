import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';
import Text from './Text';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

const Chip = ({ label, isSelected, onPress }: ChipProps) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-selected={isSelected}
      pressedScale={0.94}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="label"
          tone={isSelected ? 'accent' : 'neutral'}
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  selected: {
    borderColor: tones.accent.foreground,
    backgroundColor: tones.accent.surface,
  },
}));

export default Chip;
