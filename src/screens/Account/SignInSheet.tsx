import { useTranslation } from 'react-i18next';
import Sheet from '../../components/Sheet';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import type { SignInForm } from './useSignIn';

interface SignInSheetProps {
  form: SignInForm;
}

const SignInSheet = ({ form }: SignInSheetProps) => {
  const { t } = useTranslation();
  const isCodeStep = form.sentCodeCount > 0;
  return (
    <Sheet
      isOpen={form.isOpen}
      title={t(isCodeStep ? 'account.code.title' : 'account.signIn.title')}
      onBack={isCodeStep ? form.returnToEmail : undefined}
      onClose={form.closeForm}
    >
      {/* The key restarts the resend countdown for each new code. */}
      {isCodeStep ? (
        <CodeStep key={form.sentCodeCount} form={form} />
      ) : (
        <EmailStep form={form} />
      )}
    </Sheet>
  );
};

export default SignInSheet;
