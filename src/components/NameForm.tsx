import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../constants/limits';
import Button from './Button';
import TextField from './TextField';

interface NameFormProps {
  initialName: string;
  /** Receives the trimmed name, which is never empty. */
  onSubmit(name: string): void;
}

const NameForm = ({ initialName, onSubmit }: NameFormProps) => {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = text.trim();

  const handleSubmit = () => {
    setIsSubmitted(true);
    if (name !== '') {
      onSubmit(name);
    }
  };

  return (
    <>
      <TextField
        label={t('common.name')}
        error={isSubmitted && name === '' ? t('common.nameRequired') : null}
        value={text}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button label={t('common.done')} onPress={handleSubmit} />
    </>
  );
};

export default NameForm;
