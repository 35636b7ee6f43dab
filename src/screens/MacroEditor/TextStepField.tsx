import { useTranslation } from 'react-i18next';
import TextField from '../../components/TextField';
import { MAX_TEXT_STEP_LENGTH } from '../../constants/macros';
import { useImmediateText } from '../../hooks/useImmediateText';
import { removeUntypableCharacters } from '../../utils/macros/macroText';
import { describeProblem } from './describeStep';

interface TextStepFieldProps {
  value: string;
  onChange(value: string): void;
}

const TextStepField = ({ value, onChange }: TextStepFieldProps) => {
  const { t } = useTranslation();
  const [text, setText] = useImmediateText(value, onChange);
  return (
    <TextField
      label={t('macros.types.text.short')}
      hint={t('macros.text.length', {
        amount: text.length,
        limit: MAX_TEXT_STEP_LENGTH,
      })}
      error={
        text.length > MAX_TEXT_STEP_LENGTH
          ? describeProblem(t, 'textTooLong')
          : null
      }
      value={text}
      multiline
      autoFocus={text === ''}
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={newText => setText(removeUntypableCharacters(newText))}
    />
  );
};

export default TextStepField;
