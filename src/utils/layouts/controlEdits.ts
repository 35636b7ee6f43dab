import type { Action, ActionSuggestion } from '../../types/action';
import type { Control } from '../../types/layout';
import { getModifierStroke, type ActionUsage } from '../actions/actionUsage';
import { NO_RANGE } from './rangeForm';
import { storeToggleName } from '../deck/toggles';

/** Returns null for a widget, which has no action. */
export function getActionUsage({
  type,
  behavior,
}: Control): ActionUsage | null {
  if (type === 'widget') {
    return null;
  }
  return type === 'key' && behavior === 'hold' ? 'holdKey' : type;
}

/**
 * Gives `control` a new action with its suggested range. The label and icon follow the suggestion
 * too, unless the user has changed them from `previousSuggestion`, that of the replaced action.
 */
export function applyAction(
  control: Control,
  action: Action,
  suggestion: ActionSuggestion,
  previousSuggestion?: ActionSuggestion,
): Control {
  if (JSON.stringify(action) === JSON.stringify(control.action)) {
    return control;
  }
  const hasCustomLabel =
    control.label.trim() !== '' && control.label !== previousSuggestion?.label;
  const hasCustomIcon =
    control.icon !== undefined && control.icon !== previousSuggestion?.icon;
  return {
    ...(action.kind === 'macro' ? storeToggleName(control) : control),
    ...NO_RANGE,
    ...suggestion.range,
    // A modifier has an effect only while it is held.
    ...(getModifierStroke(action) && { behavior: 'hold' }),
    action,
    label: hasCustomLabel ? control.label : suggestion.label,
    icon: hasCustomIcon ? control.icon : suggestion.icon,
  };
}
