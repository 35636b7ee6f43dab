import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import type { Plugin } from '../../types/plugin';
import PluginCard from './PluginCard';

interface InstalledPluginCardProps {
  plugin: Plugin;
  onPress(): void;
}

const InstalledPluginCard = ({ plugin, onPress }: InstalledPluginCardProps) => {
  const { t } = useTranslation();
  const { permissions } = plugin;
  const grantedCount = permissions.filter(({ granted }) => granted).length;
  const lacksHost = permissions.some(
    ({ hostSetting, host }) => hostSetting && !host,
  );
  return (
    <PluginCard
      plugin={plugin}
      subtitle={
        lacksHost
          ? t('plugins.status.needsSetup')
          : t('plugins.status.permissions', {
              granted: grantedCount,
              total: permissions.length,
            })
      }
      subtitleTone={lacksHost || grantedCount === 0 ? 'warning' : 'secondary'}
      trailingIcon={Settings2}
      onPress={onPress}
    />
  );
};

export default InstalledPluginCard;
