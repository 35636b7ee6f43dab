import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import CodeField from '../../components/CodeField';
import Text from '../../components/Text';
import { CODE_LENGTH } from '../../constants/limits';

interface CodeEntryProps {
  isVerifying: boolean;
  isCodeWrong: boolean;
  onSubmit(code: string): void;
}

const CodeEntry = ({ isVerifying, isCodeWrong, onSubmit }: CodeEntryProps) => {
  const { t } = useTranslation();
  const [typedCode, setTypedCode] = useState('');
  // A refused code is cleared for the next attempt, and its error stays until the user types again.
  const isRefused = isCodeWrong && typedCode.length === CODE_LENGTH;

  const handleChange = (code: string) => {
    if (isVerifying) {
      return;
    }
    setTypedCode(code);
    if (code.length === CODE_LENGTH) {
      onSubmit(code);
    }
  };

  return (
    <>
      <Text
        aria-live="polite"
        tone={isRefused ? 'danger' : 'secondary'}
        style={styles.message}
      >
        {isRefused
          ? t('pairing.failure.wrongCode')
          : t(isVerifying ? 'pairing.code.verifying' : 'pairing.code.entering')}
      </Text>
      <CodeField
        label={t('pairing.code.label')}
        code={isRefused ? '' : typedCode}
        isInvalid={isRefused}
        onChange={handleChange}
      />
    </>
  );
};

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
});

export default CodeEntry;
