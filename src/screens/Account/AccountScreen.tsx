import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SummaryLayout from '../../components/SummaryLayout';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectEntitlement,
  selectHasSession,
  selectIsProAccount,
} from '../../store/account/selectors';
import type { Slot } from '../../types/entitlement';
import AccountBar from './AccountBar';
import BenefitsSection from './BenefitsSection';
import DeviceLimitSheet from './DeviceLimitSheet';
import DevicesSection from './DevicesSection';
import IdentitySection from './IdentitySection';
import PlanCard from './PlanCard';
import PrivacySection from './PrivacySection';
import SignInSheet from './SignInSheet';
import { useAccountActions, type BillingOperation } from './useAccountActions';
import { useAccountNotice } from './useAccountNotice';
import { useConfirmation } from './useConfirmation';
import { useLiveSlots } from './useLiveSlots';
import { useSignIn } from './useSignIn';

const AccountScreen = () => {
  const { t } = useTranslation();
  const { refusal, slots } = useAppSelector(selectEntitlement);
  const hasSession = useAppSelector(selectHasSession);
  const isProAccount = useAppSelector(selectIsProAccount);
  const actions = useAccountActions();
  const notice = useAccountNotice(actions.failure);
  const { sheetProps, requestConfirmation } = useConfirmation();
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);
  const [operationAfterSignIn, setOperationAfterSignIn] =
    useState<BillingOperation>();
  const signInForm = useSignIn(() =>
    operationAfterSignIn
      ? actions.runBillingOperation(operationAfterSignIn)
      : actions.verifyNow(),
  );

  useLiveSlots();
  useEffect(() => setIsLimitSheetOpen(refusal === 'deviceLimit'), [refusal]);

  const startSignIn = (nextOperation?: BillingOperation) => {
    setOperationAfterSignIn(nextOperation);
    signInForm.openForm();
  };
  const confirmSignOut = () =>
    requestConfirmation({ kind: 'signOut', onConfirm: actions.signOut });
  const confirmDeletion = () =>
    requestConfirmation({ kind: 'delete', onConfirm: actions.deleteAccount });
  const confirmRelease = ({ deviceId, name }: Slot) =>
    requestConfirmation({
      kind: 'release',
      deviceName: name,
      onConfirm: () => actions.releaseDevice(deviceId),
    });

  return (
    <Screen
      title={t('account.title')}
      bottomBar={
        <AccountBar
          runningOperation={actions.runningOperation}
          onBillingOperation={
            hasSession ? actions.runBillingOperation : startSignIn
          }
          onSignIn={startSignIn}
          onRelease={() => setIsLimitSheetOpen(true)}
          onVerify={actions.verifyNow}
        />
      }
    >
      {/* Outside the scrolling content, so that a failure is visible at any scroll position. */}
      {notice && (
        <View style={styles.notice}>
          <Notice {...notice} />
        </View>
      )}
      <SummaryLayout summary={<PlanCard />}>
        {isProAccount ? (
          <DevicesSection
            runningOperation={actions.runningOperation}
            onReleaseThisDevice={confirmSignOut}
            onReleaseOtherDevice={confirmRelease}
          />
        ) : (
          <BenefitsSection />
        )}
        <IdentitySection
          isDeleting={actions.runningOperation === 'delete'}
          onSignIn={startSignIn}
          onSignOut={confirmSignOut}
          onDelete={confirmDeletion}
        />
        <PrivacySection />
      </SummaryLayout>
      <SignInSheet form={signInForm} />
      <ConfirmSheet {...sheetProps} />
      <DeviceLimitSheet
        isOpen={isLimitSheetOpen}
        slots={slots}
        onRelease={actions.releaseDevice}
        onClose={() => setIsLimitSheetOpen(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.small },
});

export default AccountScreen;
