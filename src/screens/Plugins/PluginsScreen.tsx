import Plus from 'lucide-react-native/icons/plus';
import Puzzle from 'lucide-react-native/icons/puzzle';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectActiveComputer } from '../../store/computers/selectors';
import { selectIsConnected } from '../../store/connection/selectors';
import { selectPlugins } from '../../store/plugins/selectors';
import type { ScreenProps } from '../../types/navigation';
import ExampleList from './ExampleList';
import InstallSheet from './InstallSheet';
import InstalledPluginCard from './InstalledPluginCard';
import { usePluginInstaller } from './usePluginInstaller';

const PluginsScreen = ({ navigation }: ScreenProps<'Plugins'>) => {
  const { t } = useTranslation();
  const plugins = useAppSelector(selectPlugins);
  const isConnected = useAppSelector(selectIsConnected);
  const computerName = useAppSelector(
    state => selectActiveComputer(state)?.name,
  );
  const openPlugin = (pluginId: string) =>
    navigation.navigate('PluginDetail', { pluginId });
  const installer = usePluginInstaller(openPlugin);

  return (
    <Screen
      title={t('plugins.title')}
      bottomBar={
        <Button
          icon={Plus}
          label={t('plugins.install.open')}
          isDisabled={!isConnected}
          onPress={installer.showSources}
        />
      }
    >
      <ScrollContent>
        {!isConnected && (
          <Notice icon={WifiOff} message={t('plugins.offline')} />
        )}
        <Columns>
          <Section label={t('plugins.installed', { computer: computerName })}>
            {plugins.length === 0 && (
              <Card>
                <EmptyState
                  icon={Puzzle}
                  tone="purple"
                  title={t('plugins.empty.title')}
                  message={t('plugins.empty.message')}
                />
              </Card>
            )}
            {plugins.map(plugin => (
              <InstalledPluginCard
                key={plugin.id}
                plugin={plugin}
                onPress={() => openPlugin(plugin.id)}
              />
            ))}
          </Section>
          {isConnected && (
            <Section label={t('plugins.suggested')}>
              <ExampleList onSelect={installer.reviewSource} />
            </Section>
          )}
        </Columns>
      </ScrollContent>
      <InstallSheet installer={installer} />
    </Screen>
  );
};

export default PluginsScreen;
