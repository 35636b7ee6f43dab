import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import TextField from '../../components/TextField';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useImmediateText } from '../../hooks/useImmediateText';
import { selectToggleNames } from '../../store/macros/selectors';
import { isSameToggle } from '../../utils/deck/toggles';

interface ToggleFieldProps {
  toggleName: string;
  onChange(toggleName: string): void;
}

const ToggleField = ({ toggleName, onChange }: ToggleFieldProps) => {
  const { t } = useTranslation();
  const knownNames = useAppSelector(selectToggleNames);
  const [text, setText] = useImmediateText(toggleName, onChange);
  const matchedName = knownNames.find(name => isSameToggle(name, text.trim()));
  const isUnknown = text.trim() !== '' && matchedName === undefined;
  return (
    <>
      {knownNames.length > 0 && (
        <ChipGroup>
          {knownNames.map(name => (
            <Chip
              key={name}
              label={name}
              isSelected={name === matchedName}
              onPress={() => setText(name)}
            />
          ))}
        </ChipGroup>
      )}
      <TextField
        label={t('macros.condition.toggle.label')}
        hint={t(`macros.condition.toggle.${isUnknown ? 'unknown' : 'hint'}`)}
        value={text}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        onChangeText={setText}
      />
    </>
  );
};

export default ToggleField;
