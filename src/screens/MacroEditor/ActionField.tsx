import { useState } from 'react';
import ActionPickerSheet from '../../components/actions/ActionPickerSheet';
import ActionRow from '../../components/actions/ActionRow';
import type { Action } from '../../types/action';

interface ActionFieldProps {
  action: Action;
  onChange(action: Action): void;
}

const ActionField = ({ action, onChange }: ActionFieldProps) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ActionRow action={action} onPress={() => setIsPickerOpen(true)} />
      <ActionPickerSheet
        isOpen={isPickerOpen}
        usage="macroStep"
        action={action}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
};

export default ActionField;
