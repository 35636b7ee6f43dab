import { MAX_LABEL_LENGTH } from '../../constants/limits';
import type { Action, ActionSuggestion } from '../../types/action';
import { getValueRange } from '../../utils/actions/actionUsage';
import { truncateText } from '../../utils/text';
import { getActionIconName } from './actionKinds';
import { describeAction, type DescriptionContext } from './describeAction';

const TRAILING_ELLIPSIS = /(…|\.\.\.)$/;
const URL_PATH = /[/?#].*/;

export function suggestControl(
  action: Action,
  context: DescriptionContext,
): ActionSuggestion {
  const { title } = describeAction(action, context);
  const suffixPattern = 'url' in action.payload ? URL_PATH : TRAILING_ELLIPSIS;
  return {
    label: truncateText(title.replace(suffixPattern, ''), MAX_LABEL_LENGTH),
    icon: getActionIconName(action, context.plugins),
    range: getValueRange(action, context.plugins),
  };
}
