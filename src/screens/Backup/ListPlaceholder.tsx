import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import { useRuntime } from '../../hooks/useRuntime';
import { describeFailure } from '../../i18n/describeFailure';
import type { Result } from '../../types/result';

interface ListPlaceholderProps {
  /** Null while the list loads. */
  result: Result | null;
  onReload(): void;
}

/** Says why there are no backups to choose from. */
const ListPlaceholder = ({ result, onReload }: ListPlaceholderProps) => {
  const { t } = useTranslation();
  const { connection } = useRuntime();
  if (!result) {
    return <LoadingState />;
  }
  if (result.ok) {
    return (
      <EmptyState
        icon={ArchiveRestore}
        title={t('backup.list.empty')}
        message={t('backup.list.emptyMessage')}
      />
    );
  }
  const isOffline = result.error === 'disconnected';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      tone="warning"
      title={describeFailure(t, result)}
      message={t(
        isOffline ? 'backup.list.offlineMessage' : 'backup.list.failedMessage',
      )}
    >
      <Button
        variant="outlined"
        label={t('common.retry')}
        onPress={isOffline ? () => connection.retryNow() : onReload}
      />
    </EmptyState>
  );
};

export default ListPlaceholder;
