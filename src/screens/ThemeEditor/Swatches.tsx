import { memo } from 'react';
import { View } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { selectContrastingColor } from '../../utils/color';

interface SwatchesProps {
  colors: readonly string[];
  selectedColor: string | undefined;
  onSelect(color: string): void;
}

const SWATCH_SIZE = 34;

const Swatches = memo(({ colors, selectedColor, onSelect }: SwatchesProps) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.grid}>
      {colors.map(color => (
        <Touchable
          key={color}
          role="radio"
          aria-label={color}
          aria-checked={color === selectedColor}
          pressedScale={0.88}
          onPress={() => onSelect(color)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === selectedColor && (
              <Icon
                icon={Check}
                size={18}
                color={selectContrastingColor(color)}
              />
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: SPACING.tight,
  },
  target: {
    width: '14%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: SWATCH_SIZE / 2,
    borderColor: colors.track,
  },
}));

export default Swatches;
