import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CodeField from '../../components/CodeField';
import Text from '../../components/Text';
import { CONTROL_HEIGHT } from '../../constants/design';
import { useCountdown } from '../../hooks/useCountdown';
import { describeAccountError } from './describeAccountError';
import FailureNotice from './FailureNotice';
import type { SignInForm } from './useSignIn';

interface CodeStepProps {
  form: SignInForm;
}

/** A new code invalidates the one that may still be on its way. */
const RESEND_DELAY_SECONDS = 30;

const CodeStep = ({ form }: CodeStepProps) => {
  const { t } = useTranslation();
  const { failure, isCodeRefused, runningName } = form;
  const secondsLeft = useCountdown(RESEND_DELAY_SECONDS);
  const canResend = secondsLeft === 0 || form.errorCode === 'codeExpired';

  return (
    <>
      <Text tone="secondary" style={styles.message}>
        {t(
          form.sentCodeCount > 1 ? 'account.code.resent' : 'account.code.sent',
          { email: form.email },
        )}
      </Text>
      <CodeField
        label={t('account.code.label')}
        code={form.code}
        isInvalid={isCodeRefused}
        onChange={form.changeCode}
      />
      {failure && isCodeRefused && (
        <Text role="alert" tone="danger" style={styles.message}>
          {describeAccountError(t, failure.error)}
        </Text>
      )}
      {failure && !isCodeRefused && <FailureNotice failure={failure} />}
      {canResend || runningName !== null ? (
        <Button
          variant="outlined"
          label={t(
            runningName === 'verifyCode'
              ? 'account.code.verifying'
              : 'account.code.resend',
          )}
          isBusy={runningName !== null}
          onPress={form.sendCode}
        />
      ) : (
        <View style={styles.countdown}>
          <Text tone="secondary" style={styles.message}>
            {t('account.code.resendIn', { seconds: secondsLeft })}
          </Text>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
  countdown: { minHeight: CONTROL_HEIGHT, justifyContent: 'center' },
});

export default CodeStep;
