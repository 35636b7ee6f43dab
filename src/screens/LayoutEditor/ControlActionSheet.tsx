import ActionPickerSheet from '../../components/actions/ActionPickerSheet';
import { suggestControl } from '../../components/actions/suggestControl';
import { useDescriptionContext } from '../../components/actions/useDescriptionContext';
import type { Action, ActionSuggestion } from '../../types/action';
import { applyAction, getActionUsage } from '../../utils/layouts/controlEdits';
import { FALLBACK_PATTERN } from '../../utils/layouts/layoutSelection';
import { storeToggleName } from '../../utils/deck/toggles';
import type { ControlFieldProps } from './controlFieldProps';

const ControlActionSheet = ({ editor, control }: ControlFieldProps) => {
  const descriptionContext = useDescriptionContext();
  const usage = getActionUsage(control);
  const handleSelect = (action: Action, suggestion: ActionSuggestion) => {
    const previousSuggestion =
      control.action && suggestControl(control.action, descriptionContext);
    editor.editControl(
      control,
      applyAction(control, action, suggestion, previousSuggestion),
    );
  };
  return (
    usage && (
      <ActionPickerSheet
        isOpen={editor.isActionPickerOpen}
        usage={usage}
        action={control.action}
        bundleId={editor.layout.appBundleIds.find(
          pattern => pattern !== FALLBACK_PATTERN,
        )}
        toggleName={
          control.behavior === 'toggle'
            ? storeToggleName(control).toggleName
            : undefined
        }
        onSelect={handleSelect}
        onClose={() => editor.setIsActionPickerOpen(false)}
      />
    )
  );
};

export default ControlActionSheet;
