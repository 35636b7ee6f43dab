import { useNavigation } from '@react-navigation/native';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectPluginById } from '../../store/plugins/selectors';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import PermissionRow from './PermissionRow';
import { usePluginRequirement } from './usePluginRequirement';

/** Explains why a plugin action did not run, and leads to its toggle or setting. It grants nothing itself. */
const PluginPermissionSheet = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requirement, isPending, dismiss } = usePluginRequirement();
  const plugin = useAppSelector(
    state => requirement && selectPluginById(state, requirement.pluginId),
  );
  if (!requirement || !plugin) {
    return null;
  }
  const { pluginId, permissionKey, settingKey } = requirement;
  const permission = plugin.permissions.find(
    ({ key }) => key === permissionKey,
  );
  const setting = plugin.settings.find(({ key }) => key === settingKey);

  const handleOpen = () => {
    dismiss();
    navigation.navigate('PluginDetail', { pluginId, permissionKey });
  };

  return (
    <Sheet
      isOpen={isPending}
      title={t(
        setting
          ? 'plugins.prompt.settingTitle'
          : 'plugins.prompt.permissionTitle',
        { plugin: plugin.name },
      )}
      onClose={dismiss}
    >
      {permission && <PermissionRow permission={permission} />}
      {setting && (
        <ListRow
          icon={Settings2}
          title={setting.label}
          subtitle={setting.hint}
        />
      )}
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('plugins.prompt.dismiss')}
          onPress={dismiss}
        />
        <Button
          label={t(
            setting
              ? 'plugins.prompt.openSetting'
              : 'plugins.prompt.openPermission',
          )}
          onPress={handleOpen}
        />
      </ButtonRow>
    </Sheet>
  );
};

export default PluginPermissionSheet;
