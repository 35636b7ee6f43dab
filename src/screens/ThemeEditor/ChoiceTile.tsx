import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';

interface ChoiceTileProps {
  label: string;
  /** Sets the label, at a larger size, in another face. */
  fontFamily?: string;
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  /** A sample of the choice, above its label. */
  children?: ReactNode;
}

/** At a larger scale, one word would not fit a quarter of a phone's width. */
const MAX_FONT_SCALE = 1.1;

/** One option of a radio group. The selected one also has a thicker outline. */
const ChoiceTile = ({
  label,
  fontFamily,
  isSelected,
  style,
  onPress,
  children,
}: ChoiceTileProps) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      pressedScale={0.94}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      {children}
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        tone={isSelected ? 'accent' : 'neutral'}
        style={[
          styles.label,
          fontFamily !== undefined && [styles.specimen, { fontFamily }],
        ]}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  selected: {
    borderColor: tones.accent.foreground,
    backgroundColor: tones.accent.surface,
    boxShadow: `inset 0 0 0 1px ${tones.accent.foreground}`,
  },
  label: { fontSize: 11, textAlign: 'center' },
  specimen: { fontSize: 15, paddingHorizontal: SPACING.card },
}));

export default ChoiceTile;
