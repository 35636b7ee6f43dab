import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import {
  buyPro,
  checkPendingPurchase,
  restorePro,
} from '../../store/account/purchases';
import {
  deleteAccount,
  releaseDevice,
  signOut,
} from '../../store/account/session';
import { verifyPro } from '../../store/account/verification';
import { useOperation } from './useOperation';

const BILLING_THUNKS = { buy: buyPro, restore: restorePro };

export type BillingOperation = keyof typeof BILLING_THUNKS;
export type AccountOperation =
  | BillingOperation
  | 'verify'
  | 'signOut'
  | 'delete'
  | `release:${string}`;

/** The screen's requests, with their progress and failure. It verifies Pro when the screen opens. */
export function useAccountActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { billing } = useRuntime().services;
  const { runningName, failure, runOperation } =
    useOperation<AccountOperation>();

  const verifyNow = useCallback(
    () =>
      runOperation('verify', async () => {
        await dispatch(checkPendingPurchase());
        await dispatch(verifyPro());
      }),
    [dispatch, runOperation],
  );

  useEffect(() => {
    verifyNow();
  }, [verifyNow]);

  return {
    runningOperation: runningName,
    failure,
    verifyNow,
    runBillingOperation: (name: BillingOperation) =>
      billing &&
      runOperation(name, async () => {
        const outcome = await dispatch(BILLING_THUNKS[name](billing));
        showToast(
          outcome === 'recorded'
            ? null
            : { message: t(`account.toasts.${outcome}`) },
        );
      }),
    releaseDevice: (deviceId: string) =>
      runOperation(`release:${deviceId}`, () =>
        dispatch(releaseDevice(deviceId)),
      ),
    signOut: () =>
      runOperation('signOut', async () => {
        const { isSlotStillHeld } = await dispatch(signOut());
        if (isSlotStillHeld) {
          showToast({ message: t('account.toasts.slotStillHeld') });
        }
      }),
    deleteAccount: () =>
      runOperation('delete', async () => {
        await dispatch(deleteAccount());
        showToast({ message: t('account.toasts.deleted') });
      }),
  };
}
