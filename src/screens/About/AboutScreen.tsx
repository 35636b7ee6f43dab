import { Image, View } from 'react-native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SummaryLayout from '../../components/SummaryLayout';
import Text from '../../components/Text';
import { RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { selectUnreadableRecordCount } from '../../store/persistence/slice';
import LicenseList from './LicenseList';

const APP_ICON = require('../../../assets/icon/app-icon-small.png');

const AboutScreen = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { appVersion } = useRuntime().services.device;
  const unreadableCount = useAppSelector(selectUnreadableRecordCount);
  return (
    <Screen title={t('settings.links.about')}>
      <SummaryLayout
        summary={
          <>
            <View style={styles.identity}>
              <Image source={APP_ICON} style={styles.icon} />
              <Text variant="title">{t('settings.about.appName')}</Text>
              <Text tone="secondary">
                {t('settings.about.version', { version: appVersion })}
              </Text>
            </View>
            {unreadableCount > 0 && (
              <Section label={t('common.storage.unreadableTitle')}>
                <Notice
                  message={t('common.storage.unreadable', {
                    amount: unreadableCount,
                  })}
                />
              </Section>
            )}
            <Section label={t('settings.about.privacy')}>
              <ListRow
                icon={Lock}
                tone="green"
                title={t('settings.about.localTitle')}
                subtitle={t('settings.about.local')}
              />
              <ListRow
                icon={Globe}
                tone="blue"
                title={t('settings.about.onlineTitle')}
                subtitle={t('settings.about.online')}
              />
              <ListRow
                icon={Mic}
                tone="purple"
                title={t('settings.about.voiceTitle')}
                subtitle={t('settings.about.voice')}
              />
            </Section>
          </>
        }
      >
        <LicenseList />
      </SummaryLayout>
    </Screen>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  identity: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tight,
  },
  icon: {
    width: 88,
    height: 88,
    marginBottom: SPACING.small,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    borderColor: colors.border,
  },
}));

export default AboutScreen;
