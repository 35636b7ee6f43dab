import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import Section from '../../components/Section';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectKeyCommands } from '../../store/voice/selectors';
import type { Action } from '../../types/action';

interface KeySuggestionsProps {
  onSelect(action: Action): void;
}

/** The visible keys whose action a phrase can replace. A phrase cannot confirm, hold or toggle. */
const KeySuggestions = ({ onSelect }: KeySuggestionsProps) => {
  const { t } = useTranslation();
  const suggestions = useAppSelector(selectKeyCommands).flatMap(
    ({ name, control: { action, behavior = 'press' } }) =>
      name !== '' && action && (behavior === 'press' || behavior === 'repeat')
        ? [{ name, action }]
        : [],
  );
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Section label={t('voice.guide.suggestions')}>
      <ChipGroup>
        {suggestions.map(({ name, action }, index) => (
          <Chip key={index} label={name} onPress={() => onSelect(action)} />
        ))}
      </ChipGroup>
    </Section>
  );
};

export default KeySuggestions;
