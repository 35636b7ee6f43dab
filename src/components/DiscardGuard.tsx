import { useState } from 'react';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import DiscardSheet from './DiscardSheet';

interface DiscardGuardProps {
  /** After a save, render with false before navigating away. */
  hasUnsavedChanges: boolean;
  onDiscard?(): void;
}

/** Asks before any navigation closes an editor that has unsaved changes. */
const DiscardGuard = ({ hasUnsavedChanges, onDiscard }: DiscardGuardProps) => {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setPendingAction(data.action),
  );

  const handleConfirm = () => {
    if (pendingAction) {
      setPendingAction(null);
      onDiscard?.();
      navigation.dispatch(pendingAction);
    }
  };

  return (
    <DiscardSheet
      isOpen={pendingAction !== null}
      onConfirm={handleConfirm}
      onCancel={() => setPendingAction(null)}
    />
  );
};

export default DiscardGuard;
