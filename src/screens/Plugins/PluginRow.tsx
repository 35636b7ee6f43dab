import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import PluginIcon from '../../components/plugins/PluginIcon';
import type { Plugin } from '../../types/plugin';

interface PluginRowProps {
  plugin: Plugin;
  onPress(): void;
}

const PluginRow = ({
  plugin: { name, icon, permissions },
  onPress,
}: PluginRowProps) => {
  const { t } = useTranslation();
  const grantedCount = permissions.filter(({ granted }) => granted).length;
  const lacksHost = permissions.some(
    ({ hostSetting, host }) => hostSetting && !host,
  );
  return (
    <ListRow
      title={name}
      subtitle={
        lacksHost
          ? t('plugins.status.needsSetup')
          : t('plugins.status.permissions', {
              granted: grantedCount,
              total: permissions.length,
            })
      }
      subtitleTone={lacksHost || grantedCount === 0 ? 'warning' : 'secondary'}
      leading={<PluginIcon name={icon} />}
      onPress={onPress}
    />
  );
};

export default PluginRow;
