import { MAX_LABEL_LENGTH } from '../../constants/limits';
import type { Action, ActionSuggestion } from '../../types/action';
import { getValueRange } from '../../utils/actionUsage';
import { getActionIconName } from './actionKinds';
import { describeAction, type DescriptionContext } from './describeAction';

const TRAILING_ELLIPSIS = /(…|\.\.\.)$/;
const URL_PATH = /[/?#].*/;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

export function suggestControl(
  action: Action,
  context: DescriptionContext,
): ActionSuggestion {
  return {
    label: describeAction(action, context)
      .title.replace('url' in action.payload ? URL_PATH : TRAILING_ELLIPSIS, '')
      .slice(0, MAX_LABEL_LENGTH)
      .replace(TRAILING_HIGH_SURROGATE, ''),
    icon: getActionIconName(action, context.plugins),
    range: getValueRange(action, context.plugins),
  };
}
