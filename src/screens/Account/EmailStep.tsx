import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import FailureNotice from './FailureNotice';
import type { SignInForm } from './useSignIn';

interface EmailStepProps {
  form: SignInForm;
}

/** The length that the API accepts. The server checks everything else about the address. */
const MAX_EMAIL_LENGTH = 320;
const EXAMPLE_EMAIL = 'name@example.com';

const EmailStep = ({ form }: EmailStepProps) => {
  const { t } = useTranslation();
  const isEmailInvalid = form.errorCode === 'invalidEmail';
  return (
    <>
      <Text tone="secondary" style={styles.message}>
        {t('account.signIn.message')}
      </Text>
      <TextField
        label={t('account.signIn.email')}
        error={isEmailInvalid ? t('account.errors.invalidEmail') : null}
        placeholder={EXAMPLE_EMAIL}
        defaultValue={form.email}
        maxLength={MAX_EMAIL_LENGTH}
        autoFocus
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onChangeText={form.changeEmail}
        onSubmitEditing={form.sendCode}
      />
      {form.failure && !isEmailInvalid && (
        <FailureNotice failure={form.failure} />
      )}
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={form.closeForm}
        />
        <Button
          label={t('account.signIn.sendCode')}
          isBusy={form.runningName === 'sendCode'}
          onPress={form.sendCode}
        />
      </ButtonRow>
    </>
  );
};

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
});

export default EmailStep;
