import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type ConfirmSheet from '../../components/ConfirmSheet';

interface Confirmation {
  kind: 'signOut' | 'delete' | 'release';
  deviceName?: string;
  onConfirm?(): void;
}

/** Drives one ConfirmSheet for all of the screen's questions. */
export function useConfirmation() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [{ kind, deviceName, onConfirm }, setConfirmation] =
    useState<Confirmation>({ kind: 'signOut' });

  const sheetProps: ComponentProps<typeof ConfirmSheet> = {
    isOpen,
    title: t(`account.confirm.${kind}.title`, {
      name: deviceName || t('account.devices.unnamed'),
    }),
    message: t(`account.confirm.${kind}.message`),
    confirmLabel: t(`account.confirm.${kind}.action`),
    onCancel: () => setIsOpen(false),
    onConfirm: () => {
      setIsOpen(false);
      onConfirm?.();
    },
  };

  function requestConfirmation(confirmation: Confirmation): void {
    setConfirmation(confirmation);
    setIsOpen(true);
  }

  return { sheetProps, requestConfirmation };
}
