import type { ComponentProps } from 'react';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import type Notice from '../../components/Notice';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { dismissReceiptRefusal } from '../../store/account/entitlementSlice';
import {
  selectEntitlement,
  selectIsProAccount,
} from '../../store/account/selectors';
import { describeAccountError } from './describeAccountError';
import type { OperationFailure } from './useOperation';

/** Returns the most urgent message about the account, or null when there is none. */
export function useAccountNotice(
  failure: OperationFailure | null,
): ComponentProps<typeof Notice> | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { apiBaseUrl, billing } = useRuntime().services;
  const isProAccount = useAppSelector(selectIsProAccount);
  const { refusal, receiptRefusal, unverifiedReceipt, purchasePendingSince } =
    useAppSelector(selectEntitlement);

  if (apiBaseUrl === null) {
    return { tone: 'blue', icon: Info, message: t('account.notices.noServer') };
  }
  if (refusal === 'sessionEnded') {
    return { message: t('account.notices.sessionEnded') };
  }
  if (failure) {
    const reason = describeAccountError(t, failure.error);
    return {
      message: unverifiedReceipt
        ? t('account.notices.receiptKept', { reason })
        : reason,
      action: { label: t('common.retry'), onPress: failure.retry },
    };
  }
  if (receiptRefusal) {
    return {
      tone: 'danger',
      message: t(`account.notices.${receiptRefusal}`),
      action: {
        label: t('common.close'),
        onPress: () => dispatch(dismissReceiptRefusal()),
      },
    };
  }
  if (refusal === 'deviceLimit') {
    return { message: t('account.notices.deviceLimit') };
  }
  if (unverifiedReceipt || purchasePendingSince) {
    const state = unverifiedReceipt ? 'unverified' : 'pending';
    return {
      tone: 'blue',
      icon: Clock,
      message: t(`account.notices.${state}`),
    };
  }
  if (!billing && !isProAccount) {
    return {
      tone: 'blue',
      icon: Info,
      message: t('account.notices.noBilling'),
    };
  }
  return null;
}
