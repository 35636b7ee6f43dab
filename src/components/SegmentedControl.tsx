import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';
import type { Option } from '../types/common';
import Text from './Text';
import Touchable from './Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  isVertical?: boolean;
  onChange(value: Value): void;
}

const SegmentedControl = <Value,>({
  label,
  options,
  value,
  isVertical = false,
  onChange,
}: SegmentedControlProps<Value>) => {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isVertical && styles.vertical]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              tone={isSelected ? 'accent' : 'secondary'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  vertical: { flexDirection: 'column' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.tight,
    borderWidth: 1,
    borderRadius: RADIUS.segment,
    borderColor: 'transparent',
  },
  selected: {
    borderColor: tones.accent.foreground,
    backgroundColor: tones.accent.surface,
  },
  label: { textAlign: 'center' },
}));

export default SegmentedControl;
