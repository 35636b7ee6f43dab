import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from './useToast';

/** Returns a function that shows `message` in a toast with an Undo button. */
export function useUndoToast(): (message: string, onUndo: () => void) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    (message, onUndo) =>
      showToast({
        message,
        action: { label: t('common.undo'), onPress: onUndo },
      }),
    [showToast, t],
  );
}
