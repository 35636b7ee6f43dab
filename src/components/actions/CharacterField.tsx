import { useTranslation } from 'react-i18next';
import { parseShortcut } from '../../utils/actions/shortcut';
import TextField from '../TextField';

interface CharacterFieldProps {
  keyName: string;
  onChange(keyName: string): void;
}

/** Takes a key that the on-screen keyboard lacks. Each typed character replaces the previous one. */
const CharacterField = ({ keyName, onChange }: CharacterFieldProps) => {
  const { t } = useTranslation();

  const handleChangeText = (text: string) => {
    const character = Array.from(text.normalize('NFC').trim()).pop() ?? '';
    onChange(parseShortcut(character)?.[0].key ?? '');
  };

  return (
    <TextField
      label={t('actions.recorder.character')}
      hint={t('actions.recorder.characterHint')}
      value={Array.from(keyName).length === 1 ? keyName : ''}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={handleChangeText}
    />
  );
};

export default CharacterField;
