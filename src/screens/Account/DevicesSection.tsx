import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { DEVICE_SLOT_COUNT } from '../../constants/entitlement';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectEntitlement } from '../../store/account/selectors';
import type { Slot } from '../../types/entitlement';
import SlotRow from './SlotRow';
import type { AccountOperation } from './useAccountActions';

interface DevicesSectionProps {
  runningOperation: AccountOperation | null;
  onReleaseThisDevice(): void;
  onReleaseOtherDevice(slot: Slot): void;
}

const DevicesSection = ({
  runningOperation,
  onReleaseThisDevice,
  onReleaseOtherDevice,
}: DevicesSectionProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { deviceId, slots } = useAppSelector(selectEntitlement);
  return (
    <Section
      label={t('account.devices.label', {
        used: slots.length,
        total: DEVICE_SLOT_COUNT,
      })}
    >
      {slots.map(slot => {
        const isThisDevice = slot.deviceId === deviceId;
        return (
          <SlotRow
            key={slot.deviceId}
            slot={slot}
            isThisDevice={isThisDevice}
            isReleasing={runningOperation === `release:${slot.deviceId}`}
            onRelease={
              isThisDevice ? onReleaseThisDevice : onReleaseOtherDevice
            }
          />
        );
      })}
      {slots.length < DEVICE_SLOT_COUNT && (
        <ListRow
          icon={Plus}
          title={t('account.devices.free.title')}
          subtitle={t('account.devices.free.detail')}
          style={styles.freeSlot}
        />
      )}
    </Section>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  freeSlot: {
    borderStyle: 'dashed',
    borderColor: colors.track,
    backgroundColor: colors.background,
  },
}));

export default DevicesSection;
