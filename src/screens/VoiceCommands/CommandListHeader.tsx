import { StyleSheet, View } from 'react-native';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { selectMicrophonePermission } from '../../store/voice/selectors';

const CommandListHeader = () => {
  const { t } = useTranslation();
  const { device } = useRuntime().services;
  const isDenied = useAppSelector(selectMicrophonePermission) === 'denied';
  return (
    <View style={styles.header}>
      {isDenied ? (
        <Notice
          icon={MicOff}
          message={t('voice.permission.denied')}
          action={{
            label: t('common.openSettings'),
            onPress: () => device.openAppSettings(),
          }}
        />
      ) : (
        <Card tone="accent" style={styles.instructions}>
          <Icon icon={Mic} size={24} tone="accent" />
          <View style={styles.text}>
            <Text>{t('voice.guide.instructions')}</Text>
          </View>
        </Card>
      )}
      <Section label={t('voice.list.title')} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.section },
  instructions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
  },
  text: { flex: 1, alignItems: 'flex-start' },
});

export default CommandListHeader;
