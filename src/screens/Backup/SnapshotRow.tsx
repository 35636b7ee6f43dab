import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { BACKUP_COLLECTIONS, type Snapshot } from '../../types/backup';
import { useSnapshotTime } from './useSnapshotTime';

interface SnapshotRowProps {
  snapshot: Snapshot;
  isLatest: boolean;
  onPress(): void;
}

const SnapshotRow = ({ snapshot, isLatest, onPress }: SnapshotRowProps) => {
  const { t } = useTranslation();
  const time = useSnapshotTime(snapshot);
  const amounts = BACKUP_COLLECTIONS.filter(
    name => snapshot.counts[name] > 0,
  ).map(name => t(`backup.count.${name}`, { count: snapshot.counts[name] }));
  return (
    <ListRow
      icon={ArchiveRestore}
      tone={isLatest ? 'accent' : 'neutral'}
      title={time}
      subtitle={amounts.join(' · ')}
      onPress={onPress}
    />
  );
};

export default SnapshotRow;
