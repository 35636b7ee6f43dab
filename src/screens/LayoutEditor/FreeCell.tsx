import { memo } from 'react';
import { Pressable } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { Cell } from '../../types/layout';
import type { Frame } from '../../utils/deck/gridGeometry';

interface FreeCellProps extends Cell, Frame {
  borderRadius: number;
  onPress(cell: Cell): void;
}

const FreeCell = memo(({ row, col, onPress, ...shape }: FreeCellProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={t('layoutEditor.canvas.addAt', {
        row: row + 1,
        column: col + 1,
      })}
      onPress={() => onPress({ row, col })}
      style={({ pressed }) => [styles.cell, shape, pressed && styles.pressed]}
    >
      <Icon icon={Plus} size={16} tone="secondary" />
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors, tones }) => ({
  cell: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.track,
  },
  pressed: {
    borderColor: tones.accent.foreground,
    backgroundColor: tones.accent.surface,
  },
}));

export default FreeCell;
