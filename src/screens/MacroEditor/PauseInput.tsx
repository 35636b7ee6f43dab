import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import TextField from '../../components/TextField';
import { MAX_PAUSE_MS } from '../../constants/limits';
import { useImmediateText } from '../../hooks/useImmediateText';
import { PauseDurationSchema } from '../../types/macro';
import { parsePauseDuration } from '../../utils/macros/pauseDuration';

export interface PauseInputProps {
  durationMs: number;
  /** Also receives a number that is out of range, so that validation marks the step. */
  onChange(durationMs: number): void;
}

const PauseInput = ({ durationMs, onChange }: PauseInputProps) => {
  const { t } = useTranslation();
  const [digits, setDigits] = useImmediateText(String(durationMs), newDigits =>
    onChange(Number(newDigits)),
  );
  // The text stays as it was typed until something else, such as a preset, changes the duration.
  const [entry, setEntry] = useState({ text: digits, digits });
  if (entry.digits !== digits) {
    setEntry({ text: digits, digits });
  }
  const isValid = v.is(PauseDurationSchema, parsePauseDuration(entry.text));

  const handleChangeText = (text: string) => {
    const newDigits = String(parsePauseDuration(text) ?? digits);
    setEntry({ text, digits: newDigits });
    if (newDigits !== digits) {
      setDigits(newDigits);
    }
  };

  return (
    <TextField
      label={t('macros.pause.label')}
      hint={t('macros.pause.hint')}
      error={
        isValid ? null : t('macros.pause.invalid', { limit: MAX_PAUSE_MS })
      }
      value={entry.text}
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={handleChangeText}
    />
  );
};

export default PauseInput;
