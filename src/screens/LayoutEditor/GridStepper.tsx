import { View } from 'react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { CONTROL_HEIGHT, RADIUS } from '../../constants/design';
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
    <Section label={t(`layoutEditor.grid.${dimension}.label`)}>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={t(`layoutEditor.grid.${dimension}.decrease`)}
          isDisabled={count <= 1}
          onPress={() => onChange(count - 1)}
        />
        <Text variant="panelTitle" aria-live="polite">
          {count}
        </Text>
        <IconButton
          icon={Plus}
          label={t(`layoutEditor.grid.${dimension}.increase`)}
          isDisabled={count >= MAX_SIZE[dimension]}
          onPress={() => onChange(count + 1)}
        />
      </View>
    </Section>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'space-between',
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
}));

export default GridStepper;
