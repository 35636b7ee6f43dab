import type { Action } from '../../../types/action';
import { filterByQuery, normalizeSearchText } from '../../../utils/text';
import { describeAction, type DescriptionContext } from '../describeAction';
import type { Choice } from './types';

interface SearchOptions {
  choices: readonly Choice[];
  context: DescriptionContext;
  parseEntry?(text: string): Action | null;
}

interface SearchOutcome {
  /** The matches, then the typed entry unless a match has exactly its name. */
  results: Choice[];
  /** The one action that the text identifies, which is selected without a tap. */
  bestAction: Action | null;
}

/** Makes "File > Export..." equal to the path that is displayed as "File › Export…". */
function normalizeName(text: string): string {
  return normalizeSearchText(text.replace(/->|[>›…]|\.\.\./g, ' '));
}

export function searchChoices(
  text: string,
  { choices, context, parseEntry }: SearchOptions,
): SearchOutcome {
  const query = normalizeName(text);
  const listNames = ({ action, subtitle }: Choice) => {
    const { title, detail } = describeAction(action, context);
    return [title, subtitle ?? detail];
  };
  const matches = filterByQuery(choices, query, choice =>
    listNames(choice).join(' '),
  );
  const exactMatches = matches.filter(choice =>
    listNames(choice).map(normalizeName).includes(query),
  );
  const typed = exactMatches.length === 0 && parseEntry?.(text.trim());
  const typedChoices = typed
    ? [{ action: typed, subtitle: context.t('actions.list.asTyped') }]
    : [];
  const candidates = [exactMatches, matches, typedChoices].find(
    group => group.length > 0,
  );
  return {
    results: [...matches, ...typedChoices],
    bestAction: candidates?.length === 1 ? candidates[0].action : null,
  };
}
