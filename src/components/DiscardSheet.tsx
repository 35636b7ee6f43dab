import { useTranslation } from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

interface DiscardSheetProps {
  isOpen: boolean;
  onConfirm(): void;
  onCancel(): void;
}

const DiscardSheet = (props: DiscardSheetProps) => {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
};

export default DiscardSheet;
