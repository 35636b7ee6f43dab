import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import Chip from '../../components/Chip';
import TextField from '../../components/TextField';
import { MAX_PAUSE_MS } from '../../constants/limits';
import { PAUSE_PRESETS_MS } from '../../constants/macros';
import { PauseDurationSchema } from '../../types/macro';
import { parsePauseDuration } from '../../utils/pauseDuration';
import ChipGroup from './ChipGroup';
import { describePause } from './describeStep';

interface PauseFieldProps {
  durationMs: number;
  onChange(durationMs: number): void;
}

const PauseField = ({ durationMs, onChange }: PauseFieldProps) => {
  const { t } = useTranslation();
  // The typed text is shown until something else, such as Undo, changes the duration.
  const [entry, setEntry] = useState({ text: String(durationMs), durationMs });
  const text =
    entry.durationMs === durationMs ? entry.text : String(durationMs);
  const isValid = v.is(PauseDurationSchema, parsePauseDuration(text));

  const handleChangeText = (newText: string) => {
    const parsedMs = parsePauseDuration(newText);
    setEntry({ text: newText, durationMs: parsedMs ?? durationMs });
    if (parsedMs !== null) {
      onChange(parsedMs);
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
