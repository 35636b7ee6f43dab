import { StyleSheet } from 'react-native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Columns from '../../components/Columns';
import DiscardGuard from '../../components/DiscardGuard';
import Notice from '../../components/Notice';
import PluginOverview from '../../components/plugins/PluginOverview';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsConnected } from '../../store/connection/selectors';
import type { Plugin } from '../../types/plugin';
import ActionsSection from './ActionsSection';
import PermissionToggle from './PermissionToggle';
import SettingField from './SettingField';
import { useSettingsForm } from './useSettingsForm';

interface PluginEditorProps {
  plugin: Plugin;
  highlightedPermissionKey?: string;
  onRemove(): void;
}

const PluginEditor = ({
  plugin,
  highlightedPermissionKey,
  onRemove,
}: PluginEditorProps) => {
  const { t } = useTranslation();
  const isConnected = useAppSelector(selectIsConnected);
  const form = useSettingsForm(plugin.id, plugin.settings);
  const hasSettings = plugin.settings.length > 0;
  const hasEdits = form.edits.size > 0;

  const bottomBar = (
    <ButtonRow>
      <Button
        variant="outlined"
        tone="danger"
        label={t('plugins.remove.label')}
        isDisabled={!isConnected}
        onPress={onRemove}
      />
      {hasSettings && (
        <Button
          label={t('common.save')}
          isDisabled={!isConnected || !hasEdits}
          isBusy={form.isSaving}
          onPress={form.saveSettings}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen title={t('actions.kinds.plugin.name')} bottomBar={bottomBar}>
      <ScrollContent>
        {!isConnected && (
          <Notice icon={WifiOff} message={t('plugins.offline')} />
        )}
        <Columns>
          <>
            <PluginOverview plugin={plugin} />
            <Section label={t('plugins.permissions.title')}>
              {plugin.permissions.map(permission => (
                <PermissionToggle
                  key={permission.key}
                  plugin={plugin}
                  permission={permission}
                  isHighlighted={permission.key === highlightedPermissionKey}
                />
              ))}
            </Section>
          </>
          <>
            {hasSettings && (
              <Section
                label={t('plugins.settings.title')}
                style={styles.fields}
              >
                {plugin.settings.map(setting => (
                  <SettingField
                    key={setting.key}
                    setting={setting}
                    form={form}
                  />
                ))}
              </Section>
            )}
            <ActionsSection actions={plugin.actions} />
          </>
        </Columns>
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={hasEdits} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  fields: { gap: SPACING.card },
});

export default PluginEditor;
