import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useAppSelector } from '../hooks/useAppSelector';
import { selectUnreadableRecordCount } from '../store/persistence/slice';
import { updateSettings } from '../store/settings/slice';
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';

/** Reports stored records that could not be loaded, once for each new one. */
const UnreadableDataSheet = () => {
  const { t } = useTranslation();
  const recordCount = useAppSelector(selectUnreadableRecordCount);
  const reportedCount = useAppSelector(
    state => state.settings.reportedUnreadableCount,
  );
  const dispatch = useAppDispatch();
  const handleClose = () =>
    dispatch(updateSettings({ reportedUnreadableCount: recordCount }));
  return (
    <Sheet
      isOpen={recordCount > reportedCount}
      title={t('common.storage.unreadableTitle')}
      onClose={handleClose}
    >
      <Notice
        message={t('common.storage.unreadable', { amount: recordCount })}
      />
      <Button label={t('common.done')} onPress={handleClose} />
    </Sheet>
  );
};

export default UnreadableDataSheet;
