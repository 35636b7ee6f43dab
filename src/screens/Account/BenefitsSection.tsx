import InfinityIcon from 'lucide-react-native/icons/infinity';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';

const BENEFITS = [
  { name: 'noAds', icon: MegaphoneOff },
  { name: 'payOnce', icon: InfinityIcon },
  { name: 'twoDevices', icon: TabletSmartphone },
] as const;

const BenefitsSection = () => {
  const { t } = useTranslation();
  return (
    <Section label={t('account.benefits.label')}>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          tone="accent"
          title={t(`account.benefits.${name}.title`)}
          subtitle={t(`account.benefits.${name}.detail`)}
        />
      ))}
    </Section>
  );
};

export default BenefitsSection;
