import { useState, type ReactNode } from 'react';
import type { Action } from '../../../types/action';
import type { ListSource } from '../ListStatus';
import SearchList from '../SearchList';
import { useDescriptionContext } from '../useDescriptionContext';
import ChoiceRow from './ChoiceRow';
import { isSameAction } from './isSameAction';
import { searchChoices } from './searchChoices';
import type { Choice, EditorProps } from './types';

interface ChoiceListProps extends Pick<EditorProps, 'draft' | 'onChange'> {
  placeholder: string;
  /** Everything that the search covers. */
  choices: Choice[];
  /** Shown while the search field is empty, instead of all of `choices`. */
  browseChoices?: Choice[];
  source?: ListSource;
  header?: ReactNode;
  /** Turns the trimmed search text into an action, for an entry that the list lacks. */
  parseEntry?(text: string): Action | null;
}

/** A searchable list of actions, whose search field also takes a typed entry. */
const ChoiceList = ({
  placeholder,
  choices,
  browseChoices = choices,
  source,
  header,
  draft,
  parseEntry,
  onChange,
}: ChoiceListProps) => {
  const context = useDescriptionContext();
  const [query, setQuery] = useState('');

  const searchText = (text: string) =>
    searchChoices(text, { choices, context, parseEntry });

  const handleQueryChange = (text: string) => {
    setQuery(text);
    onChange(text.trim() === '' ? null : searchText(text).bestAction);
  };

  const listUnfiltered = (): Choice[] =>
    draft && !choices.some(({ action }) => isSameAction(action, draft))
      ? [{ action: draft }, ...browseChoices]
      : browseChoices;

  return (
    <SearchList
      placeholder={placeholder}
      query={query}
      items={query.trim() === '' ? listUnfiltered() : searchText(query).results}
      source={source}
      header={header}
      renderItem={choice => (
        <ChoiceRow choice={choice} draft={draft} onChange={onChange} />
      )}
      onQueryChange={handleQueryChange}
    />
  );
};

export default ChoiceList;
