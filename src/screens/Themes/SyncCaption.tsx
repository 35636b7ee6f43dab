import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectActiveComputer } from '../../store/computers/selectors';
import { selectThemeSyncStatus } from '../../store/themes/selectors';

const SyncCaption = () => {
  const { t } = useTranslation();
  const status = useAppSelector(selectThemeSyncStatus);
  const computer = useAppSelector(selectActiveComputer)?.name;
  return (
    <Text
      variant="caption"
      tone={status === 'connected' ? 'secondary' : 'warning'}
    >
      {t(`themes.sync.${status}`, { computer })}
    </Text>
  );
};

export default SyncCaption;
