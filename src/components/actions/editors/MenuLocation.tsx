import { StyleSheet, View } from 'react-native';
import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import { useTranslation } from 'react-i18next';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/design';
import { formatMenuPath } from '../../../utils/actions/menuPath';
import Chip from '../../Chip';
import IconButton from '../../IconButton';
import Text from '../../Text';

interface MenuLocationProps {
  appName?: string;
  path: string[];
  onGoUp(): void;
  onChangeApp(): void;
}

/** Names the app and the submenu that the menu list shows. */
const MenuLocation = ({
  appName,
  path,
  onGoUp,
  onChangeApp,
}: MenuLocationProps) => {
  const { t } = useTranslation();
  const menuBarName = appName
    ? t('actions.menu.of', { app: appName })
    : t('actions.menu.ofFrontApp');
  return (
    <View style={styles.row}>
      {path.length > 0 && (
        <IconButton
          icon={CornerLeftUp}
          label={t('actions.menu.up')}
          tone="accent"
          onPress={onGoUp}
        />
      )}
      <View style={styles.name}>
        <Text variant="label" tone="secondary" numberOfLines={2}>
          {path.length > 0 ? formatMenuPath(path) : menuBarName}
        </Text>
      </View>
      <Chip label={t('actions.menu.changeApp')} onPress={onChangeApp} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
  },
  name: { flex: 1, alignItems: 'flex-start' },
});

export default MenuLocation;
