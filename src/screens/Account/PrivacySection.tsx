import { Linking } from 'react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { formatServerUrl } from '../../services/api/formatServerUrl';

const PrivacySection = () => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { apiBaseUrl } = useRuntime().services;

  const openPrivacyPage = (serverUrl: string) =>
    Linking.openURL(formatServerUrl(serverUrl, '/privacy')).catch(() =>
      showToast({ message: t('account.privacy.openFailed') }),
    );

  return (
    <Section label={t('account.privacy.label')}>
      <ListRow
        icon={ShieldCheck}
        tone="green"
        title={t('account.privacy.title')}
        subtitle={t('account.privacy.detail')}
        onPress={
          apiBaseUrl === null ? undefined : () => openPrivacyPage(apiBaseUrl)
        }
      />
    </Section>
  );
};

export default PrivacySection;
