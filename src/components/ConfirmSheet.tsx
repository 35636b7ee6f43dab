import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { ToneName } from '../utils/tokens';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Sheet from './Sheet';
import Text from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: ToneName;
  onConfirm(): void;
  onCancel(): void;
}

const ConfirmSheet = ({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  tone = 'danger',
  onConfirm,
  onCancel,
}: ConfirmSheetProps) => {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onCancel}>
      <Text tone="secondary" style={styles.message}>
        {message}
      </Text>
      <ButtonRow>
        <Button
          variant="outlined"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
        />
        <Button tone={tone} label={confirmLabel} onPress={onConfirm} />
      </ButtonRow>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
});

export default ConfirmSheet;
