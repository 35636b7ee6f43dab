import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import type { Slot } from '../../types/entitlement';
import SlotRow from './SlotRow';

interface DeviceLimitSheetProps {
  isOpen: boolean;
  slots: Slot[];
  onRelease(deviceId: string): void;
  onClose(): void;
}

const DeviceLimitSheet = ({
  isOpen,
  slots,
  onRelease,
  onClose,
}: DeviceLimitSheetProps) => {
  const { t } = useTranslation();

  const handleRelease = ({ deviceId }: Slot) => {
    onClose();
    onRelease(deviceId);
  };

  return (
    <Sheet
      isOpen={isOpen}
      title={t('account.actions.release')}
      onClose={onClose}
    >
      <Text tone="secondary" style={styles.message}>
        {t('account.deviceLimit.message')}
      </Text>
      <View style={styles.slots}>
        {slots.map(slot => (
          <SlotRow key={slot.deviceId} slot={slot} onRelease={handleRelease} />
        ))}
      </View>
      <Button
        variant="outlined"
        label={t('account.deviceLimit.dismiss')}
        onPress={onClose}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
  slots: { gap: SPACING.small },
});

export default DeviceLimitSheet;
