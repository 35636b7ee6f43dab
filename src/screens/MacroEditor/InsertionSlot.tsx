import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';

interface InsertionSlotProps {
  label: string;
  isActive?: boolean;
  onPress(): void;
}

/** An empty position in the list. Pressing it makes it the insertion point. */
const InsertionSlot = ({ label, isActive, onPress }: InsertionSlotProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = isActive ? 'accent' : 'secondary';
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.slot, isActive && styles.active]}
    >
      <Icon icon={Plus} size={16} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.label}>
        {isActive ? t('macros.insert.here') : label}
      </Text>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  slot: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    padding: SPACING.small,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
    borderColor: colors.track,
  },
  active: { borderColor: tones.accent.foreground },
  label: { flexShrink: 1 },
}));

export default InsertionSlot;
