import { ActivityIndicator } from 'react-native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useElapsedLabel } from '../../hooks/useElapsedLabel';
import { useTokens } from '../../hooks/useTokens';
import type { Slot } from '../../types/entitlement';

interface SlotRowProps {
  slot: Slot;
  isThisDevice?: boolean;
  isReleasing?: boolean;
  onRelease(slot: Slot): void;
}

const SlotRow = ({
  slot,
  isThisDevice = false,
  isReleasing = false,
  onRelease,
}: SlotRowProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTokens();
  const elapsed = useElapsedLabel(slot.lastSeen);
  const name = slot.name || t('account.devices.unnamed');
  return (
    <ListRow
      icon={Smartphone}
      tone={isThisDevice ? 'accent' : 'neutral'}
      title={name}
      subtitle={
        isThisDevice
          ? t('account.devices.thisDevice')
          : t('account.devices.lastSeen', { elapsed })
      }
      subtitleTone={isThisDevice ? 'accent' : 'secondary'}
      trailing={
        <Touchable
          aria-label={t('account.devices.releaseNamed', { name })}
          aria-busy={isReleasing}
          disabled={isReleasing}
          style={styles.release}
          onPress={() => onRelease(slot)}
        >
          {isReleasing ? (
            <ActivityIndicator color={colors.text} />
          ) : (
            <Text variant="label">{t('account.devices.release')}</Text>
          )}
        </Touchable>
      }
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  release: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
}));

export default SlotRow;
