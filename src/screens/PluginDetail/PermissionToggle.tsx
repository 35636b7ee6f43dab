import { useTranslation } from 'react-i18next';
import PermissionRow, {
  describePermission,
} from '../../components/plugins/PermissionRow';
import Text from '../../components/Text';
import Toggle from '../../components/Toggle';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { describeFailure } from '../../i18n/describeFailure';
import { selectIsConnected } from '../../store/connection/selectors';
import type { Plugin, PluginPermission } from '../../types/plugin';

interface PermissionToggleProps {
  plugin: Plugin;
  permission: PluginPermission;
  isHighlighted: boolean;
}

/** The toggle shows the computer's grant, so it moves only after the computer has saved the change. */
const PermissionToggle = ({
  plugin,
  permission,
  isHighlighted,
}: PermissionToggleProps) => {
  const { t } = useTranslation();
  const { link } = useRuntime();
  const showToast = useToast();
  const isConnected = useAppSelector(selectIsConnected);
  const emptySetting = plugin.settings.find(
    ({ key, isSet }) => key === permission.hostSetting && !isSet,
  );

  const handleChange = async (granted: boolean) => {
    const result = await link.request({
      t: 'pluginGrant',
      pluginId: plugin.id,
      permissionKey: permission.key,
      host: permission.host,
      granted,
    });
    if (!result.ok) {
      showToast({ message: describeFailure(t, result) });
    }
  };

  return (
    <>
      <PermissionRow
        permission={permission}
        isHighlighted={isHighlighted}
        trailing={
          <Toggle
            label={describePermission(t, permission)}
            isOn={permission.granted}
            isDisabled={!isConnected || emptySetting !== undefined}
            onChange={handleChange}
          />
        }
      />
      {emptySetting && (
        <Text variant="caption" tone="warning">
          {t('plugins.permissions.needsSetting', {
            setting: emptySetting.label,
          })}
        </Text>
      )}
    </>
  );
};

export default PermissionToggle;
