import Archive from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectBackupCounts,
  type BackupStatus,
} from '../../store/backup/selectors';
import CountTiles from './CountTiles';

interface DeviceSectionProps {
  status: BackupStatus;
}

const STATUS_ICONS = {
  empty: { icon: Archive, tone: 'neutral' },
  current: { icon: ShieldCheck, tone: 'green' },
  pending: { icon: Clock, tone: 'blue' },
  running: { icon: RefreshCw, tone: 'blue' },
  offline: { icon: Clock, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'danger' },
} as const;

const DeviceSection = ({ status }: DeviceSectionProps) => {
  const { t } = useTranslation();
  const counts = useAppSelector(selectBackupCounts);
  return (
    <Section label={t('backup.thisDevice')}>
      <ListRow
        {...STATUS_ICONS[status]}
        title={t(`backup.status.${status}.title`)}
        subtitle={t(`backup.status.${status}.message`)}
      />
      <CountTiles counts={counts} />
    </Section>
  );
};

export default DeviceSection;
