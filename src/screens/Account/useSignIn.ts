import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH } from '../../constants/limits';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { requestSignInCode } from '../../services/api/account';
import { getApiErrorCode } from '../../services/api/ApiError';
import { selectEntitlement } from '../../store/account/selectors';
import { signIn } from '../../store/account/session';
import { useOperation } from './useOperation';

export type SignInForm = ReturnType<typeof useSignIn>;

/** The state of the sign-in form. It outlives the sheet, so closing the sheet loses nothing. */
export function useSignIn(onSignedIn: () => void) {
  const { language } = useTranslation().i18n;
  const dispatch = useAppDispatch();
  const { apiBaseUrl } = useRuntime().services;
  const storedEmail = useAppSelector(selectEntitlement).email;
  const [status, setStatus] = useState<'closed' | 'open' | 'completed'>(
    'closed',
  );
  const [email, setEmail] = useState(storedEmail ?? '');
  const [code, setCode] = useState('');
  const [sentCodeCount, setSentCodeCount] = useState(0);
  const { runningName, failure, runOperation, clearFailure } = useOperation<
    'sendCode' | 'verifyCode'
  >();
  const errorCode = getApiErrorCode(failure?.error);
  const isCodeRefused =
    errorCode === 'wrongCode' || errorCode === 'codeExpired';

  function changeEmail(text: string): void {
    setEmail(text);
    clearFailure();
  }

  function sendCode(): void {
    if (runningName !== null) {
      return;
    }
    runOperation('sendCode', async () => {
      await requestSignInCode(apiBaseUrl, { email, language });
      // The code belongs to this address, even if the field changed during the request.
      setEmail(email.trim());
      setCode('');
      setSentCodeCount(count => count + 1);
    });
  }

  function changeCode(digits: string): void {
    if (runningName !== null) {
      return;
    }
    setCode(digits);
    clearFailure();
    if (digits.length === CODE_LENGTH) {
      runOperation('verifyCode', async () => {
        await dispatch(signIn(email, digits));
        setStatus('completed');
        onSignedIn();
      });
    }
  }

  function returnToEmail(): void {
    setSentCodeCount(0);
    clearFailure();
  }

  function openForm(): void {
    if (status === 'completed') {
      returnToEmail();
    }
    setStatus('open');
  }

  return {
    isOpen: status === 'open',
    email,
    code: isCodeRefused ? '' : code,
    sentCodeCount,
    runningName,
    failure,
    errorCode,
    isCodeRefused,
    openForm,
    closeForm: () => setStatus('closed'),
    changeEmail,
    sendCode,
    changeCode,
    returnToEmail,
  };
}
