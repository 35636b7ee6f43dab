import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { describeFailure } from '../../i18n/describeFailure';
import type { PluginSetting } from '../../types/plugin';

export interface SettingsForm {
  /** The typed text of each changed setting, by key. */
  edits: ReadonlyMap<string, string>;
  /** The setting that the computer refused. */
  invalidKey: string | null;
  isSaving: boolean;
  editSetting(setting: PluginSetting, text: string): void;
  saveSettings(): Promise<void>;
}

/** The computer alone validates settings, and names the key at fault before a colon. */
export function useSettingsForm(
  pluginId: string,
  settings: readonly PluginSetting[],
): SettingsForm {
  const { t } = useTranslation();
  const { link } = useRuntime();
  const showToast = useToast();
  const [edits, setEdits] = useState(new Map<string, string>());
  const [invalidKey, setInvalidKey] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  const editSetting = (
    { key, value, secret, isSet }: PluginSetting,
    text: string,
  ) => {
    const changed = new Map(edits).set(key, text);
    if (text === value && !(secret && isSet)) {
      changed.delete(key);
    }
    setEdits(changed);
    setInvalidKey(null);
  };

  const saveSettings = async () => {
    setIsSaving(true);
    const result = await link.request({
      t: 'pluginSettings',
      pluginId,
      values: Object.fromEntries(edits),
    });
    setIsSaving(false);
    if (result.ok) {
      setEdits(new Map());
      showToast({ message: t('plugins.settings.saved') });
      return;
    }
    const refused = settings.find(({ key }) =>
      result.detail.startsWith(`${key}:`),
    );
    if (refused) {
      setInvalidKey(refused.key);
    } else {
      showToast({ message: describeFailure(t, result) });
    }
  };

  return { edits, invalidKey, isSaving, editSetting, saveSettings };
}
