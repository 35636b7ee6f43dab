import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import type { PluginSource } from '../../types/plugin';
import { parseWebAddress } from '../../utils/actions/webAddress';

interface LinkFormProps {
  onSelect(source: PluginSource): void;
}

const LinkForm = ({ onSelect }: LinkFormProps) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  const handleSubmit = () => {
    const url = parseWebAddress(text);
    if (url?.startsWith('https:')) {
      onSelect({ url });
    } else {
      setIsInvalid(true);
    }
  };

  return (
    <>
      <TextField
        label={t('plugins.install.link')}
        placeholder="https://…/plugin.json"
        hint={t('plugins.install.linkHint')}
        error={isInvalid ? t('plugins.install.invalidLink') : null}
        value={text}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={typed => {
          setText(typed);
          setIsInvalid(false);
        }}
        onSubmitEditing={handleSubmit}
      />
      <Button label={t('plugins.install.review')} onPress={handleSubmit} />
    </>
  );
};

export default LinkForm;
