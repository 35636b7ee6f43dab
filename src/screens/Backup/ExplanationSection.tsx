import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectActiveComputer } from '../../store/computers/selectors';

const TOPICS = [
  { name: 'automatic', icon: RefreshCw },
  { name: 'history', icon: CalendarClock },
  { name: 'privacy', icon: Lock },
] as const;

const ExplanationSection = () => {
  const { t } = useTranslation();
  const computer = useAppSelector(selectActiveComputer)?.name;
  return (
    <Section label={t('backup.about.title')}>
      {TOPICS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`backup.about.${name}.title`)}
          subtitle={t(`backup.about.${name}.message`, { computer })}
        />
      ))}
    </Section>
  );
};

export default ExplanationSection;
