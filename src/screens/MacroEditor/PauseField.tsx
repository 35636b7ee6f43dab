import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import { PAUSE_PRESETS_MS } from '../../constants/macros';
import { describePause } from './describeStep';
import PauseInput, { type PauseInputProps } from './PauseInput';

const PauseField = ({ durationMs, onChange }: PauseInputProps) => {
  const { t } = useTranslation();
  return (
    <>
      <ChipGroup>
        {PAUSE_PRESETS_MS.map(presetMs => (
          <Chip
            key={presetMs}
            label={describePause(t, presetMs)}
            isSelected={presetMs === durationMs}
            onPress={() => onChange(presetMs)}
          />
        ))}
      </ChipGroup>
      <PauseInput durationMs={durationMs} onChange={onChange} />
    </>
  );
};

export default PauseField;
