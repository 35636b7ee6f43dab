import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import TextField from '../../components/TextField';
import { MAX_PAUSE_MS } from '../../constants/limits';
import { PAUSE_PRESETS_MS } from '../../constants/macros';
import { useImmediateText } from '../../hooks/useImmediateText';
import { PauseDurationSchema } from '../../types/macro';
import { parsePauseDuration } from '../../utils/pauseDuration';
import { describePause } from './describeStep';

interface PauseFieldProps {
  durationMs: number;
  onChange(durationMs: number): void;
}

const PauseField = ({ durationMs, onChange }: PauseFieldProps) => {
  const { t } = useTranslation();
  const [digits, setDigits] = useImmediateText(String(durationMs), newDigits =>
    onChange(Number(newDigits)),
  );
  // The text stays as it was typed until something else, such as Undo, changes the duration.
  const [entry, setEntry] = useState({ text: digits, digits });
  const text = entry.digits === digits ? entry.text : digits;
  const isValid = v.is(PauseDurationSchema, parsePauseDuration(text));

  const handleChangeText = (newText: string) => {
    const newDigits = String(parsePauseDuration(newText) ?? digits);
    setEntry({ text: newText, digits: newDigits });
    if (newDigits !== digits) {
      setDigits(newDigits);
    }
  };

  return (
    <>
      <ChipGroup>
        {PAUSE_PRESETS_MS.map(presetMs => (
          <Chip
            key={presetMs}
            label={describePause(t, presetMs)}
            isSelected={presetMs === durationMs}
            onPress={() => handleChangeText(String(presetMs))}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('macros.pause.label')}
        hint={t('macros.pause.hint')}
        error={
          isValid ? null : t('macros.pause.invalid', { limit: MAX_PAUSE_MS })
        }
        value={text}
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={handleChangeText}
      />
    </>
  );
};

export default PauseField;
