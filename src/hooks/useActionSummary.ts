import type { LucideIcon } from 'lucide-react-native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import {
  getActionIconName,
  KIND_APPEARANCES,
} from '../components/actions/actionKinds';
import {
  describeAction,
  type ActionDescription,
} from '../components/actions/describeAction';
import { useDescriptionContext } from '../components/actions/useDescriptionContext';
import { CONTROL_ICONS } from '../constants/controlIcons';
import type { Action } from '../types/action';
import type { ToneName } from '../utils/tokens';

interface ActionSummary extends ActionDescription {
  icon: LucideIcon;
  tone: ToneName;
}

/** Describes an action in the user's language. Without one, it asks the user to choose. */
export function useActionSummary(action: Action | undefined): ActionSummary {
  const context = useDescriptionContext();
  if (!action) {
    return {
      icon: CirclePlus,
      tone: 'accent',
      title: context.t('actions.choose'),
      detail: context.t('actions.none'),
    };
  }
  const description = describeAction(action, context);
  const { icon, tone } = KIND_APPEARANCES[action.kind];
  return {
    ...description,
    icon: CONTROL_ICONS[getActionIconName(action, context.plugins)] ?? icon,
    tone: description.isMissing ? 'warning' : tone,
  };
}
