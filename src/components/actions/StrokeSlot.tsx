import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { serializeShortcut, type Stroke } from '../../utils/actions/shortcut';
import Text from '../Text';
import Touchable from '../Touchable';
import { describeStroke } from './describeKeys';
import ShortcutKeys from './ShortcutKeys';

interface StrokeSlotProps {
  stroke: Stroke;
  strokeIndex: number;
  isSelected: boolean;
  onPress(): void;
}

/** One stroke of the shortcut that is being recorded. */
const StrokeSlot = ({
  stroke,
  strokeIndex,
  isSelected,
  onPress,
}: StrokeSlotProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const shortcut = serializeShortcut([stroke]);
  const placeholder = strokeIndex === 0 ? t('actions.recorder.empty') : '…';
  return (
    <Touchable
      aria-label={t('actions.recorder.stroke', {
        position: strokeIndex + 1,
        keys: describeStroke(t, stroke) || t('actions.recorder.empty'),
      })}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.slot, isSelected && styles.selected]}
    >
      {strokeIndex > 0 && (
        <Text variant="caption" tone="secondary">
          {t('actions.recorder.then')}
        </Text>
      )}
      {shortcut === '' ? (
        <Text tone="secondary">{placeholder}</Text>
      ) : (
        <View aria-hidden>
          <ShortcutKeys shortcut={shortcut} />
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ tones }) => ({
  slot: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.small,
    borderWidth: 1,
    borderRadius: RADIUS.segment,
    borderColor: 'transparent',
  },
  selected: { borderColor: tones.accent.foreground },
}));

export default StrokeSlot;
