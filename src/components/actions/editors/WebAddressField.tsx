import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { parseWebAddress } from '../../../utils/actions/webAddress';
import TextField from '../../TextField';
import type { EditorProps } from './types';

const WebAddressField = ({ draft, onChange }: EditorProps) => {
  const { t } = useTranslation();
  const [text, setText] = useState(
    draft && 'url' in draft.payload ? draft.payload.url : '',
  );
  const [hasBlurred, setHasBlurred] = useState(false);
  const isInvalid = text.trim() !== '' && parseWebAddress(text) === null;

  const handleChangeText = (typed: string) => {
    setText(typed);
    const url = parseWebAddress(typed);
    onChange(url ? { kind: 'launch', payload: { url } } : null);
  };

  return (
    <TextField
      label={t('actions.launch.address')}
      placeholder="example.com"
      value={text}
      hint={t(
        isInvalid
          ? 'actions.launch.invalidAddress'
          : 'actions.launch.addressHint',
      )}
      error={
        isInvalid && hasBlurred ? t('actions.launch.invalidAddress') : null
      }
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      style={styles.field}
      onBlur={() => setHasBlurred(true)}
      onChangeText={handleChangeText}
    />
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
});

export default WebAddressField;
