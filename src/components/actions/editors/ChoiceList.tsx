import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../types/action';
import { filterByQuery, normalizeSearchText } from '../../../utils/text';
import { describeAction } from '../describeAction';
import type { ListSource } from '../ListStatus';
import SearchList from '../SearchList';
import { useDescriptionContext } from '../useDescriptionContext';
import ChoiceRow from './ChoiceRow';
import { isSameAction } from './isSameAction';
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

/** Lets "File > Export..." find the item that the computer lists as "File › Export…". */
function removePathPunctuation(text: string): string {
  return text.replace(/->|[>›…]|\.\.\./g, ' ');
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
  const { t } = useTranslation();
  const context = useDescriptionContext();
  const [query, setQuery] = useState('');

  const searchChoices = (text: string): Choice[] => {
    const matches = filterByQuery(
      choices,
      removePathPunctuation(text),
      ({ action, subtitle }) => {
        const { title, detail } = describeAction(action, context);
        return `${title} ${subtitle ?? detail}`;
      },
    );
    const typed = matches.length === 0 && parseEntry?.(text.trim());
    return typed
      ? [{ action: typed, subtitle: t('actions.list.asTyped') }]
      : matches;
  };

  const handleQueryChange = (text: string) => {
    setQuery(text);
    // A single result needs no tap. Otherwise, no hidden row stays selected.
    const results = normalizeSearchText(text) === '' ? [] : searchChoices(text);
    onChange(results.length === 1 ? results[0].action : null);
  };

  const listUnfiltered = (): Choice[] =>
    draft && !choices.some(({ action }) => isSameAction(action, draft))
      ? [{ action: draft }, ...browseChoices]
      : browseChoices;

  return (
    <SearchList
      placeholder={placeholder}
      query={query}
      items={query.trim() === '' ? listUnfiltered() : searchChoices(query)}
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
