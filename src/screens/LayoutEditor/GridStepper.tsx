import { View } from 'react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { RADIUS } from '../../constants/design';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../../constants/limits';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { GridSize } from '../../types/layout';

interface GridStepperProps {
  dimension: keyof GridSize;
  count: number;
  onChange(count: number): void;
}

const MAX_SIZE: GridSize = { rows: MAX_ROW_COUNT, cols: MAX_COLUMN_COUNT };

const GridStepper = ({ dimension, count, onChange }: GridStepperProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t(`layoutEditor.grid.${dimension}.decrease`)}
        isDisabled={count <= 1}
        onPress={() => onChange(count - 1)}
      />
      <View accessible aria-live="polite" style={styles.value}>
        <Text variant="panelTitle">{count}</Text>
        <Text
          variant="caption"
          tone="secondary"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {t(`layoutEditor.grid.${dimension}.label`)}
        </Text>
      </View>
      <IconButton
        icon={Plus}
        label={t(`layoutEditor.grid.${dimension}.increase`)}
        isDisabled={count >= MAX_SIZE[dimension]}
        onPress={() => onChange(count + 1)}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  value: { flex: 1, alignItems: 'center' },
}));

export default GridStepper;
