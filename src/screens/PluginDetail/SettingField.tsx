import { StyleSheet, View } from 'react-native';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';
import { SPACING } from '../../constants/design';
import type { PluginSetting } from '../../types/plugin';
import type { SettingsForm } from './useSettingsForm';

interface SettingFieldProps {
  setting: PluginSetting;
  form: SettingsForm;
}

const SettingField = ({ setting, form }: SettingFieldProps) => {
  const { t } = useTranslation();
  const { key, label, type, hint, secret, isSet, value } = setting;
  const hasSavedSecret = secret && isSet && !form.edits.has(key);
  return (
    <TextField
      label={label}
      value={form.edits.get(key) ?? value}
      placeholder={
        hasSavedSecret ? t('plugins.settings.secretSaved') : undefined
      }
      hint={[hint, secret && t('plugins.settings.secretHint')]
        .filter(Boolean)
        .join('\n')}
      error={
        form.invalidKey === key ? t(`plugins.settings.invalid.${type}`) : null
      }
      readOnly={form.isSaving}
      secureTextEntry={secret}
      inputMode={type === 'url' && !secret ? 'url' : 'text'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      leading={secret && <Icon icon={Lock} size={16} tone="secondary" />}
      trailing={
        hasSavedSecret && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              label={t('plugins.settings.clear', { setting: label })}
              tone="secondary"
              onPress={() => form.editSetting(setting, '')}
            />
          </View>
        )
      }
      onChangeText={text => form.editSetting(setting, text)}
    />
  );
};

const styles = StyleSheet.create({
  clearButton: { marginEnd: -SPACING.card },
});

export default SettingField;
