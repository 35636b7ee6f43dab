import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import {
  selectEntitlement,
  selectIsProAccount,
} from '../../store/account/selectors';
import type { RootState } from '../../store/types';
import type { AccountOperation, BillingOperation } from './useAccountActions';

interface AccountBarProps {
  runningOperation: AccountOperation | null;
  onBillingOperation(name: BillingOperation): void;
  onSignIn(): void;
  onRelease(): void;
  onVerify(): void;
}

type MainAction = 'signIn' | 'release' | 'verify' | 'buy';

function selectMainAction(state: RootState): MainAction {
  const { email, refusal, unverifiedReceipt } = selectEntitlement(state);
  if (refusal === 'sessionEnded' || (unverifiedReceipt && email === null)) {
    return 'signIn';
  }
  if (refusal === 'deviceLimit') {
    return 'release';
  }
  return unverifiedReceipt || selectIsProAccount(state) ? 'verify' : 'buy';
}

const AccountBar = ({
  runningOperation,
  onBillingOperation,
  onSignIn,
  onRelease,
  onVerify,
}: AccountBarProps) => {
  const { t } = useTranslation();
  const { apiBaseUrl, billing } = useRuntime().services;
  const mainAction = useAppSelector(selectMainAction);
  const isBuying = runningOperation === 'buy';
  const isRestoring = runningOperation === 'restore';
  const isBillingDisabled =
    apiBaseUrl === null || !billing || isBuying || isRestoring;

  const mainButtonProps: Record<
    MainAction,
    Omit<ComponentProps<typeof Button>, 'label'>
  > = {
    signIn: { onPress: onSignIn },
    release: { onPress: onRelease },
    verify: {
      isBusy: runningOperation === 'verify' || isBuying,
      onPress: onVerify,
    },
    buy: {
      isBusy: isBuying,
      isDisabled: isBillingDisabled,
      onPress: () => onBillingOperation('buy'),
    },
  };

  return (
    <ButtonRow>
      <Button
        variant="outlined"
        label={t('account.actions.restore')}
        isBusy={isRestoring}
        isDisabled={isBillingDisabled}
        onPress={() => onBillingOperation('restore')}
      />
      <Button
        label={t(`account.actions.${mainAction}`)}
        {...mainButtonProps[mainAction]}
      />
    </ButtonRow>
  );
};

export default AccountBar;
