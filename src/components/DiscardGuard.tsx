import { useState } from 'react';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

interface DiscardGuardProps {
  /** After a save, render with false before navigating away. */
  hasUnsavedChanges: boolean;
  onDiscard?(): void;
}

/** Asks before any navigation closes an editor that has unsaved changes. */
const DiscardGuard = ({ hasUnsavedChanges, onDiscard }: DiscardGuardProps) => {
  const { t } = useTranslation();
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
    <ConfirmSheet
      isOpen={pendingAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={handleConfirm}
      onCancel={() => setPendingAction(null)}
    />
  );
};

export default DiscardGuard;
