import { StyleSheet, View } from 'react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { selectIsOnWifi } from '../../store/connection/selectors';

const Checklist = () => {
  const { t } = useTranslation();
  const { device } = useRuntime().services;
  const isOnWifi = useAppSelector(selectIsOnWifi);
  return (
    <View style={styles.list}>
      <ListRow
        icon={Wifi}
        tone={isOnWifi ? 'neutral' : 'warning'}
        title={t('pairing.checklist.wifiTitle')}
        subtitle={t(
          isOnWifi ? 'pairing.checklist.wifiOn' : 'pairing.checklist.wifiOff',
        )}
      />
      <ListRow
        icon={AppWindow}
        title={t('pairing.checklist.companionTitle')}
        subtitle={t('pairing.checklist.companion')}
      />
      <ListRow
        icon={ShieldCheck}
        title={t('pairing.checklist.permissionTitle')}
        subtitle={t('common.openSettings')}
        subtitleTone="accent"
        onPress={device.openAppSettings}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.gap },
});

export default Checklist;
