import { StyleSheet } from 'react-native';
import Archive from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import IconRings from '../../components/IconRings';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWindowLayout } from '../../hooks/useWindowLayout';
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
const RINGS_SIZE = 260;

const DeviceSection = ({ status }: DeviceSectionProps) => {
  const { t } = useTranslation();
  const counts = useAppSelector(selectBackupCounts);
  const { isTablet } = useWindowLayout();
  const { icon, tone } = STATUS_ICONS[status];
  const title = t(`backup.status.${status}.title`);
  const message = t(`backup.status.${status}.message`);
  return (
    <Section label={t('backup.thisDevice')} style={styles.section}>
      {isTablet ? (
        <Card style={styles.card}>
          <IconRings
            icon={icon}
            tone={tone}
            size={RINGS_SIZE}
            isPulsing={status === 'running'}
          />
          <Text variant="headline" style={styles.text}>
            {title}
          </Text>
          <Text tone="secondary" style={styles.text}>
            {message}
          </Text>
        </Card>
      ) : (
        <ListRow icon={icon} tone={tone} title={title} subtitle={message} />
      )}
      <CountTiles counts={counts} />
    </Section>
  );
};

const styles = StyleSheet.create({
  section: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.card,
    padding: SPACING.gutter,
  },
  text: { textAlign: 'center' },
});

export default DeviceSection;
